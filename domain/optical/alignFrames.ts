import type {LuminanceImage} from './luminanceImage';
import {matchBlocks, type Correspondence} from './matchBlocks';
import type {PixelPoint} from './pixelSampling';

/** Maps a position in one frame to the same scene point in the other. */
export type Alignment = (point: PixelPoint) => PixelPoint;

const MAX_INLIER_ERROR_PX = 2;
const MIN_INLIER_COUNT = 4;

const getCentroid = (points: PixelPoint[]) => ({
  x: points.reduce((sum, {x}) => sum + x, 0) / points.length,
  y: points.reduce((sum, {y}) => sum + y, 0) / points.length,
});

/** The least-squares shift, rotation and scale of two or more correspondences. */
const fitSimilarity = (correspondences: Correspondence[]): Alignment => {
  const from = getCentroid(correspondences.map(({source}) => source));
  const to = getCentroid(correspondences.map(({target}) => target));
  let dotSum = 0;
  let crossSum = 0;
  let squareSum = 0;
  for (const {source, target} of correspondences) {
    const x = source.x - from.x;
    const y = source.y - from.y;
    dotSum += x * (target.x - to.x) + y * (target.y - to.y);
    crossSum += x * (target.y - to.y) - y * (target.x - to.x);
    squareSum += x * x + y * y;
  }
  const cos = dotSum / squareSum;
  const sin = crossSum / squareSum;
  return ({x, y}) => ({
    x: to.x + cos * (x - from.x) - sin * (y - from.y),
    y: to.y + sin * (x - from.x) + cos * (y - from.y),
  });
};

const selectInliers = (
  correspondences: Correspondence[],
  alignment: Alignment,
) =>
  correspondences.filter(({source, target}) => {
    const {x, y} = alignment(source);
    return Math.hypot(x - target.x, y - target.y) <= MAX_INLIER_ERROR_PX;
  });

/**
 * Estimates the camera movement from `source` to `target`. Returns null if
 * the frames share too little detail, as when one of them is black.
 */
export const alignFrames = (
  source: LuminanceImage,
  target: LuminanceImage,
): Alignment | null => {
  const correspondences = matchBlocks(source, target);
  // RANSAC, with so few pairs that all of them can be tried.
  const [inliers = []] = correspondences
    .flatMap((first, index) =>
      correspondences
        .slice(index + 1)
        .map(second =>
          selectInliers(correspondences, fitSimilarity([first, second])),
        ),
    )
    .sort((a, b) => b.length - a.length);
  return inliers.length >= MIN_INLIER_COUNT ? fitSimilarity(inliers) : null;
};
