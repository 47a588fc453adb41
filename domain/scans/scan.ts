import {array, boolean, number, object, string, type InferType} from 'yup';
import {placeSchema} from '../location/place';
import {scanLimitations} from './limitations';
import {scanResultSchemas, scanTools, type ScanResult} from './scanResult';

/** What History lists. It is validated without the result, which can be large. */
const scanSummarySchema = object({
  id: string().required(),
  tool: string().oneOf(scanTools).required(),
  title: string().required(),
  isRenamed: boolean().required(),
  startedAt: string().datetime().required(),
  /** Of the time zone in which the scan was made. */
  utcOffsetMinutes: number().min(-1440).max(1440).required(),
  durationSec: number().min(0).required(),
  networkName: string().nullable().defined(),
  place: placeSchema.nullable().defined(),
  flagCount: number().integer().min(0).required(),
  /** Whether a flag points to a camera, as opposed to something merely unexplained. */
  hasCameraEvidence: boolean().required(),
  /** A file name in `ImageStorage`. */
  imagePath: string().nullable().defined(),
  status: string()
    .oneOf(['complete', 'stopped'] as const)
    .required(),
  limitations: array(string().oneOf(scanLimitations).required()).required(),
  roomCheckId: string().nullable().defined(),
}).required();

export type ScanSummary = InferType<typeof scanSummarySchema>;

export interface Scan extends ScanSummary {
  result: ScanResult;
  /** IP addresses or Bluetooth identifiers that the user marked as their own. */
  userOwnedDeviceIds: string[];
}

const userOwnedDeviceIdsSchema = array(string().required()).required();

const strict = {strict: true};

/** Throws a `ValidationError` when `value` is not a summary. */
export const parseScanSummary = (value: unknown): ScanSummary =>
  scanSummarySchema.validateSync(value, strict);

/** Throws a `ValidationError` when the summary or the details are invalid. */
export const parseScan = (stored: {
  summary: unknown;
  result: unknown;
  userOwnedDeviceIds: unknown;
}): Scan => {
  const summary = parseScanSummary(stored.summary);
  return {
    ...summary,
    result: scanResultSchemas[summary.tool]
      .required()
      .validateSync(stored.result, strict),
    userOwnedDeviceIds: userOwnedDeviceIdsSchema.validateSync(
      stored.userOwnedDeviceIds,
      strict,
    ),
  };
};

export const isUserOwned = (scan: Scan, deviceId: string): boolean =>
  scan.userOwnedDeviceIds.includes(deviceId);
