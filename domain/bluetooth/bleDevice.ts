import {number, object, string, type InferType} from 'yup';

export const cameraKinds = [
  'camera',
  'actionCamera',
  'dashCamera',
  'bodyCamera',
  'cameraGlasses',
] as const;

export const bleDeviceKinds = [
  ...cameraKinds,
  'tracker',
  'beacon',
  'audio',
  'tv',
  'phone',
  'computer',
  'wearable',
  'lock',
  'smartHome',
  /** A remote control, gimbal, keyboard or similar. */
  'accessory',
  /** No known kind. */
  'other',
] as const;

export type BleDeviceKind = (typeof bleDeviceKinds)[number];

/** The advertised field that identified a camera. */
export const cameraEvidenceTypes = [
  'payload',
  'service',
  'name',
  'manufacturer',
] as const;

export type CameraEvidenceType = (typeof cameraEvidenceTypes)[number];

export const bleDeviceSchema = object({
  id: string().required(),
  name: string().nullable().defined(),
  rssi: number().integer().required(),
  /** The expected RSSI at 1 m. */
  txPower: number().integer().nullable().defined(),
  distanceM: number().min(0).required(),
  manufacturerId: number().integer().nullable().defined(),
  vendor: string().nullable().defined(),
  kind: string().oneOf(bleDeviceKinds).required(),
  flag: string()
    .oneOf(['camera_like', 'unknown'] as const)
    .nullable()
    .defined(),
  /** Null unless `flag` is `camera_like`. */
  evidence: string().oneOf(cameraEvidenceTypes).nullable().defined(),
});

export type BleDevice = InferType<typeof bleDeviceSchema>;
