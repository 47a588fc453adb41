import {getValues} from './evidence';
import {
  isConclusive,
  matchFamilies,
  removeDomain,
  type FamilyMatch,
} from './families/matchFamilies';
import {getFlagReasons} from './flagReasons';
import {getOpenPorts, type Host} from './host';
import {findMacVendor, normalizeMac, type MacPrefixTable} from './macAddress';
import type {DeviceKind, FlagReasonType, NetworkDevice} from './networkDevice';

/** Defaults of Wi-Fi chips and bare identifiers, which a hidden camera has too. */
const PLACEHOLDER_NAME =
  /^(localhost|unknown.*|none.*|lwip\d?|wlan\d|linux(-\d+)?|espressif|(esp(32\w{0,2}|8266)?|bk\d{4}|rtthread|host)([-_][\da-f]+)?|[\da-f:-]{12,})$/i;

const streamReasonTypes: FlagReasonType[] = ['streamPort', 'rtspServer'];

const isCameraMatch = ({family}: FamilyMatch) => family.kind === 'camera';

const isDescriptiveHostname = (hostname: string) =>
  !PLACEHOLDER_NAME.test(removeDomain(hostname));

/** A Chromecast named "Camera da letto" is a television; an ONVIF device named "TV" is not. */
const selectCameraMatches = (matches: FamilyMatch[]): FamilyMatch[] => {
  const conclusiveMatches = matches.filter(isConclusive);
  const isRuledOut =
    conclusiveMatches.length > 0 && !conclusiveMatches.some(isCameraMatch);
  return isRuledOut ? [] : matches.filter(isCameraMatch);
};

/** A name beats a protocol, which rebrands share; a port is the weakest sign. */
const selectVendor = (
  matches: FamilyMatch[],
  manufacturer: string | undefined,
): string | null => {
  const findVendor = (isEligible: (match: FamilyMatch) => boolean) =>
    matches.find(match => match.family.vendor && isEligible(match))?.family
      .vendor;
  return (
    findVendor(match => isCameraMatch(match) && match.rule === 'brand') ??
    findVendor(isConclusive) ??
    manufacturer ??
    findVendor(({rule}) => rule !== 'ports') ??
    findVendor(({family}) => family.kind === matches[0]?.family.kind) ??
    null
  );
};

const selectKind = (
  matches: FamilyMatch[],
  {isGateway, hasIdentity}: {isGateway: boolean; hasIdentity: boolean},
): DeviceKind => {
  if (matches.some(isCameraMatch)) {
    return 'camera';
  }
  if (isGateway) {
    return 'router';
  }
  return matches[0]?.family.kind ?? (hasIdentity ? 'other' : 'unidentified');
};

const classifyHost = (
  host: Host,
  macPrefixTable: MacPrefixTable,
  gateway: string | null,
): NetworkDevice => {
  const {ip, evidence} = host;
  const openPorts = getOpenPorts(host);
  const mac =
    getValues(evidence, 'mac').map(normalizeMac).find(Boolean) ?? null;
  const macVendor = mac && findMacVendor(macPrefixTable, mac);
  const hostnames = getValues(evidence, 'hostname');
  const descriptiveHostname = hostnames.find(isDescriptiveHostname);
  const [friendlyName = null] = getValues(evidence, 'friendlyName');
  const [model = null] = getValues(evidence, 'model');
  const [manufacturer] = getValues(evidence, 'manufacturer');

  const allMatches = matchFamilies(evidence, openPorts, macVendor);
  const cameraMatches = selectCameraMatches(allMatches);
  // A camera's ports can suggest another kind, but that kind's vendor is not its own.
  const matches =
    cameraMatches.length > 0
      ? [
          ...cameraMatches,
          ...allMatches.filter(({family}) => family.kind === 'other'),
        ]
      : allMatches.filter(match => !isCameraMatch(match));
  const vendor = selectVendor(matches, manufacturer);
  const reasons = getFlagReasons(host, openPorts, cameraMatches);
  const types = reasons.map(({type}) => type);

  return {
    ip,
    mac,
    vendor,
    hostname: descriptiveHostname ?? hostnames[0] ?? null,
    friendlyName,
    model,
    kind: selectKind(matches, {
      isGateway: ip === gateway,
      hasIdentity: Boolean(
        vendor ?? descriptiveHostname ?? friendlyName ?? model,
      ),
    }),
    openPorts,
    cameraBrand: types.includes('cameraVendor'),
    streamPort: types.some(type => streamReasonTypes.includes(type)),
    cameraFingerprint: types.some(
      type => type !== 'cameraVendor' && !streamReasonTypes.includes(type),
    ),
    evidence: reasons,
  };
};

/** An unchanged host keeps its device object, so that its list row need not render again. */
export const createHostClassifier = (
  macPrefixTable: MacPrefixTable,
  gateway: string | null,
) => {
  const devicesByHost = new WeakMap<Host, NetworkDevice>();
  return (host: Host): NetworkDevice => {
    const device =
      devicesByHost.get(host) ?? classifyHost(host, macPrefixTable, gateway);
    devicesByHost.set(host, device);
    return device;
  };
};
