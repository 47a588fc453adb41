import type {Scan} from '../../../domain/scans/scan';
import type {ScanResult} from '../../../domain/scans/scanResult';
import type {ResultDescription} from '../describeResult';

export const describePhotoResult = (
  _scan: Scan,
  _result: ScanResult<'lens' | 'ir' | 'ai'>,
): ResultDescription => ({summary: '', blocks: [], findings: []});
