import {number, object, string, type InferType} from 'yup';

export const bleDeviceSchema = object({
  id: string().required(),
  name: string().nullable().defined(),
  rssi: number().integer().required(),
  /** The expected RSSI at 1 m. */
  txPower: number().integer().nullable().defined(),
  distanceM: number().min(0).required(),
  manufacturerId: number().integer().nullable().defined(),
  flag: string()
    .oneOf(['camera_like', 'unknown'] as const)
    .nullable()
    .defined(),
});

export type BleDevice = InferType<typeof bleDeviceSchema>;
