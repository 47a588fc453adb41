import type {Candidate} from './candidate';
import type {LuminanceImage} from './luminanceImage';
import type {PixelPoint} from './pixelSampling';

export interface Detection extends PixelPoint {
  score: number;
}

const MAX_CANDIDATE_COUNT = 5;
/** Closer detections would be drawn as overlapping circles. */
const MIN_SEPARATION_PX = 12;

/** The strongest separate detections, as fractions of the image size. */
export const selectCandidates = (
  detections: Detection[],
  {width, height}: LuminanceImage,
): Candidate[] => {
  const selected: Detection[] = [];
  for (const detection of [...detections].sort((a, b) => b.score - a.score)) {
    const isSeparate = selected.every(
      ({x, y}) =>
        Math.hypot(x - detection.x, y - detection.y) >= MIN_SEPARATION_PX,
    );
    if (isSeparate && selected.length < MAX_CANDIDATE_COUNT) {
      selected.push(detection);
    }
  }
  return selected.map(({x, y}) => ({
    x: (x + 0.5) / width,
    y: (y + 0.5) / height,
  }));
};
