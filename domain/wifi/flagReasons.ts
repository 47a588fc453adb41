import {isConclusive, type FamilyMatch} from './families/matchFamilies';
import type {Host} from './host';
import {
  flagReasonTypes,
  type FlagReason,
  type FlagReasonType,
} from './networkDevice';
import {streamPorts} from './ports';

const typesByProtocol: Partial<Record<string, FlagReasonType>> = {
  onvif: 'onvifReply',
  pppp: 'ppppReply',
};

const typesByField: Partial<Record<FamilyMatch['field'], FlagReasonType>> = {
  service: 'cameraService',
  banner: 'cameraBanner',
  port: 'cameraPort',
};

const getMatchReason = ({
  family,
  rule,
  field,
  value,
}: FamilyMatch): FlagReason => {
  if (rule === 'brand' || rule === 'macOwner') {
    return {type: 'cameraVendor', detail: family.vendor ?? value};
  }
  if (field === 'reply') {
    const [protocol = '', ...detailParts] = value.split(':');
    return {
      type: typesByProtocol[protocol] ?? 'vendorDiscoveryReply',
      detail: detailParts.join(':') || null,
    };
  }
  return {type: typesByField[field] ?? 'cameraName', detail: value};
};

/** A camera maker's own protocol or model name also establishes the brand. */
const getImpliedBrandReasons = (cameraMatches: FamilyMatch[]): FlagReason[] =>
  cameraMatches
    .filter(isConclusive)
    .flatMap(({family: {brand, vendor}}) =>
      brand && vendor ? {type: 'cameraVendor', detail: vendor} : [],
    );

const getStreamReasons = (host: Host, openPorts: number[]): FlagReason[] =>
  openPorts
    .filter(port => streamPorts.includes(port))
    .map(port => ({
      type: host.protocolsByPort[port] === 'rtsp' ? 'rtspServer' : 'streamPort',
      detail: String(port),
    }));

/** Strongest first, one of each type: three names that say "camera" are one reason. */
export const getFlagReasons = (
  host: Host,
  openPorts: number[],
  cameraMatches: FamilyMatch[],
): FlagReason[] => {
  const reasons = [
    ...cameraMatches.map(getMatchReason),
    ...getImpliedBrandReasons(cameraMatches),
    ...getStreamReasons(host, openPorts),
  ];
  return flagReasonTypes.flatMap(
    type => reasons.find(reason => reason.type === type) ?? [],
  );
};
