import type {Scan} from '../../../domain/scans/scan';
import type {ScanResult} from '../../../domain/scans/scanResult';
import type {ResultDescription} from '../describeResult';

export const describeBluetoothResult = (
  _scan: Scan,
  _result: ScanResult<'bluetooth'>,
): ResultDescription => ({summary: '', blocks: [], findings: []});
