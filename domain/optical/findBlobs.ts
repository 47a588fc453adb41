import {findPeaks} from './findPeaks';
import type {LuminanceImage} from './luminanceImage';
import {
  getCircleLuminance,
  getLuminance,
  listUnitVectors,
  type PixelPoint,
} from './pixelSampling';

/** A small, round area that is brighter than its surroundings. */
export interface Blob extends PixelPoint {
  radiusPx: number;
  /** The peak luminance minus that of the surroundings. */
  contrast: number;
  peakLuminance: number;
}

const MAX_RAY_LENGTH_PX = 12;
const SATURATED_LUMINANCE = 248;
/** A blob ends where the luminance has fallen by this share of its contrast. */
const OUTLINE_CONTRAST_SHARE = 0.4;
const MAX_ASPECT_RATIO = 2;
/** The smallest circle fits inside the dark glass around a pinhole's specular highlight. */
const BACKGROUND_RADII_PX = [3, 4, 5, 7, 11];
/**
 * Of the background radius. The top of a broad glare is a paraboloid, whose
 * outline is at √0.4 = 0.63 of any circle drawn on it.
 */
const MAX_RADIUS_SHARE = 0.58;
const RAY_DIRECTIONS = listUnitVectors(8);

/** The distance along `direction` at which the luminance falls below `level`. */
const measureRay = (
  image: LuminanceImage,
  {x, y}: PixelPoint,
  direction: PixelPoint,
  level: number,
) => {
  // Whole steps keep diagonal rays on pixel centres.
  const stepX = Math.round(direction.x);
  const stepY = Math.round(direction.y);
  const stepPx = Math.hypot(stepX, stepY);
  let previous = getLuminance(image, x, y);
  for (let step = 1; step * stepPx <= MAX_RAY_LENGTH_PX; step++) {
    const luminance = getLuminance(image, x + step * stepX, y + step * stepY);
    if (luminance < level) {
      return (
        (step -
          1 +
          Math.max(previous - level, 0) / Math.max(previous - luminance, 1)) *
        stepPx
      );
    }
    previous = luminance;
  }
  return Infinity;
};

/** The centre and extent of the area around `origin` that is above `level`. */
const measureOutline = (
  image: LuminanceImage,
  origin: PixelPoint,
  level: number,
) => {
  const center = {x: origin.x, y: origin.y};
  const radiiPx = RAY_DIRECTIONS.slice(0, RAY_DIRECTIONS.length / 2).map(
    direction => {
      const forwardPx = measureRay(image, origin, direction, level);
      const backwardPx = measureRay(
        image,
        origin,
        {x: -direction.x, y: -direction.y},
        level,
      );
      center.x += (direction.x * (forwardPx - backwardPx)) / 4;
      center.y += (direction.y * (forwardPx - backwardPx)) / 4;
      return (forwardPx + backwardPx) / 2;
    },
  );
  return {
    center,
    minRadiusPx: Math.min(...radiiPx),
    maxRadiusPx: Math.max(...radiiPx),
  };
};

const roundPoint = ({x, y}: PixelPoint) => ({
  x: Math.round(x),
  y: Math.round(y),
});

/** `findPeaks` meets a saturated blob at its top left edge. */
const centerOnPlateau = (image: LuminanceImage, peak: PixelPoint) => {
  if (getLuminance(image, peak.x, peak.y) < SATURATED_LUMINANCE) {
    return peak;
  }
  const {center, maxRadiusPx} = measureOutline(
    image,
    peak,
    SATURATED_LUMINANCE,
  );
  return maxRadiusPx === Infinity ? peak : roundPoint(center);
};

const measureBlob = (
  image: LuminanceImage,
  peak: PixelPoint,
  backgroundRadiusPx: number,
  minContrast: number,
): Blob | null => {
  const peakLuminance = getLuminance(image, peak.x, peak.y);
  const contrast =
    peakLuminance - getCircleLuminance(image, peak, backgroundRadiusPx);
  if (contrast < minContrast) {
    return null;
  }
  const level = peakLuminance - OUTLINE_CONTRAST_SHARE * contrast;
  // Noise moves the peak off the centre, so a second pass starts from there.
  const estimate = measureOutline(image, peak, level);
  if (estimate.maxRadiusPx === Infinity) {
    return null;
  }
  const origin = roundPoint(estimate.center);
  const {center, minRadiusPx, maxRadiusPx} = measureOutline(
    image,
    origin,
    level,
  );
  const isSmall = maxRadiusPx <= MAX_RADIUS_SHARE * backgroundRadiusPx;
  const isRound = maxRadiusPx <= MAX_ASPECT_RATIO * minRadiusPx;
  return isSmall && isRound
    ? {
        ...center,
        radiusPx: (minRadiusPx + maxRadiusPx) / 2,
        contrast,
        peakLuminance,
      }
    : null;
};

/** A blob is returned once for each peak and background radius that shows it. */
export const findBlobs = (image: LuminanceImage, minContrast: number): Blob[] =>
  findPeaks(image, minContrast)
    .map(peak => centerOnPlateau(image, peak))
    .flatMap(peak =>
      BACKGROUND_RADII_PX.flatMap(
        radiusPx => measureBlob(image, peak, radiusPx, minContrast) ?? [],
      ),
    );
