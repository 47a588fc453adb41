import type {Scan} from '../../../domain/scans/scan';

interface AnnotatedPhotoProps {
  scan: Scan;
  /** Called when the photo has been drawn or has failed to load, so that it can be captured. */
  onLoadEnd?: () => void;
}

/** The saved photo with its markers or boxes, as wide as its parent. */
export const AnnotatedPhoto = (_props: AnnotatedPhotoProps) => null;
