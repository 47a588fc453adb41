import type {Scan} from '../../../domain/scans/scan';
import type {ScanResult} from '../../../domain/scans/scanResult';
import type {ResultDescription} from '../describeResult';

export const describeMagneticResult = (
  _scan: Scan,
  _result: ScanResult<'magnetic'>,
): ResultDescription => ({summary: '', blocks: [], findings: []});
