import {sanitizeText} from '../sanitizeText';

export type EvidenceField =
  | 'hostname'
  /** A name meant for people, such as "Living room TV". */
  | 'friendlyName'
  /** Any other name that the device announces, such as an mDNS instance. */
  | 'alias'
  | 'model'
  | 'manufacturer'
  | 'mac'
  /** An mDNS service type, a UPnP or WS-Discovery type, or a HomeKit category. */
  | 'service'
  /** An HTTP, RTSP or SSDP server name, a realm or a page title. */
  | 'banner'
  /** A discovery reply, as `protocol` or `protocol:detail`. */
  | 'reply';

/** One thing that a host said about itself. */
export interface Evidence {
  field: EvidenceField;
  value: string;
}

/**
 * The only way in for text from devices. A field takes one value or an array;
 * anything that is not a non-empty string is dropped.
 */
export const createEvidence = (
  valuesByField: Partial<Record<EvidenceField, unknown>>,
): Evidence[] =>
  (Object.keys(valuesByField) as EvidenceField[]).flatMap(field =>
    [valuesByField[field]]
      .flat()
      .filter(value => typeof value === 'string')
      .map(value => ({field, value: sanitizeText(value)}))
      .filter(({value}) => value !== ''),
  );

export const getValues = (
  evidence: Evidence[],
  ...fields: EvidenceField[]
): string[] =>
  fields.flatMap(field =>
    evidence.filter(item => item.field === field).map(item => item.value),
  );

export const formatReply = (protocol: string, detail: unknown): string =>
  typeof detail === 'string' && detail !== ''
    ? `${protocol}:${detail}`
    : protocol;
