import type {ScanSummary} from '../domain/scans/scanSummary';
import {selectOpenScan} from '../store/scans';
import {useAppSelector} from '../store/store';
import {useServices} from './services';

export const createJpegUri = (jpegBase64: string): string =>
  `data:image/jpeg;base64,${jpegBase64}`;

/** The scan's photo, also while its file has not been written yet; null without a photo. */
export const useScanImageUri = (scan: ScanSummary): string | null => {
  const {imageStorage} = useServices();
  const unsavedImageBase64 = useAppSelector(
    state => selectOpenScan(state, scan.id)?.unsavedImageBase64,
  );
  if (unsavedImageBase64) {
    return createJpegUri(unsavedImageBase64);
  }
  return scan.imagePath && imageStorage.getImageUri(scan.imagePath);
};
