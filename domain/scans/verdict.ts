import type {ScanLimitation} from './limitations';
import type {ScanSummary} from './scanSummary';

export type Verdict =
  'cameraEvidence' | 'unexplained' | 'inconclusive' | 'nothingFlagged';

const visibilityLimitations: ScanLimitation[] = [
  'fewDevices',
  'socketsBlocked',
  'noAdvertisements',
  'noTorch',
  'tooBright',
  'infraredUnconfirmed',
];

/** A scan that could not look must not read like one that found nothing. */
export const getVerdict = (scan: ScanSummary): Verdict => {
  if (scan.flagCount > 0) {
    return scan.hasCameraEvidence ? 'cameraEvidence' : 'unexplained';
  }
  const isIncomplete =
    scan.status === 'stopped' ||
    scan.limitations.some(limitation =>
      visibilityLimitations.includes(limitation),
    );
  return isIncomplete ? 'inconclusive' : 'nothingFlagged';
};
