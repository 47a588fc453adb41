import {array, boolean, number, object, string, type InferType} from 'yup';

export const deviceKinds = [
  'camera',
  'router',
  'computer',
  'phone',
  'tv',
  'speaker',
  'printer',
  'storage',
  'gameConsole',
  'smartHome',
  /** Has a name or a vendor, but no known kind. */
  'other',
  /** Alive, but says nothing about itself. */
  'unidentified',
] as const;

export type DeviceKind = (typeof deviceKinds)[number];

/** Why a device is flagged, strongest first. Each comment describes the `detail`. */
export const flagReasonTypes = [
  /** The model, or null. */
  'onvifReply',
  /** The UID prefix, or null. */
  'ppppReply',
  /** The model or device type in a vendor's discovery reply, or null. */
  'vendorDiscoveryReply',
  /** The mDNS service type or UPnP device type. */
  'cameraService',
  /** The HTTP or RTSP server name, realm or page title. */
  'cameraBanner',
  /** The host, instance or model name. */
  'cameraName',
  /** The camera maker. */
  'cameraVendor',
  /** The port, which answered RTSP. */
  'rtspServer',
  /** The port, which only cameras use. */
  'cameraPort',
  /** The port, which is open but did not answer RTSP. */
  'streamPort',
] as const;

export type FlagReasonType = (typeof flagReasonTypes)[number];

const optionalText = string().nullable().defined();

const flagReasonSchema = object({
  type: string().oneOf(flagReasonTypes).required(),
  detail: optionalText,
});

export type FlagReason = InferType<typeof flagReasonSchema>;

export const networkDeviceSchema = object({
  ip: string().required(),
  mac: optionalText,
  vendor: optionalText,
  hostname: optionalText,
  /** The name that the device announces for people, such as "Living room TV". */
  friendlyName: optionalText,
  model: optionalText,
  /** For a device with only `streamPort`, what its other evidence suggests. */
  kind: string().oneOf(deviceKinds).required(),
  openPorts: array(number().integer().required()).required(),
  cameraBrand: boolean().required(),
  streamPort: boolean().required(),
  cameraFingerprint: boolean().required(),
  /** Strongest first. Empty when the device is not flagged. */
  evidence: array(flagReasonSchema).required(),
});

export type NetworkDevice = InferType<typeof networkDeviceSchema>;

export const isDeviceFlagged = (device: NetworkDevice): boolean =>
  device.cameraBrand || device.streamPort || device.cameraFingerprint;
