import {array, string} from 'yup';
import {placeSchema} from '../location/place';
import {scanResultSchemas, type ScanResult} from './scanResult';
import {parseScanSummary, type ScanSummary} from './scanSummary';

export interface Scan extends ScanSummary {
  result: ScanResult;
  /** IP addresses or Bluetooth identifiers that the user marked as their own. */
  userOwnedDeviceIds: string[];
}

const userOwnedDeviceIdsSchema = array(string().required()).required();

const strict = {strict: true};

/** Throws when the stored record's summary or details are invalid. */
export const parseScan = (record: Record<string, unknown>): Scan => {
  const summary = parseScanSummary(record.summary);
  return {
    ...summary,
    place: placeSchema.nullable().validateSync(summary.place, strict),
    result: scanResultSchemas[summary.tool]
      .required()
      .validateSync(record.result, strict),
    userOwnedDeviceIds: userOwnedDeviceIdsSchema.validateSync(
      record.userOwnedDeviceIds,
      strict,
    ),
  };
};

export const isUserOwned = (scan: Scan, deviceId: string): boolean =>
  scan.userOwnedDeviceIds.includes(deviceId);
