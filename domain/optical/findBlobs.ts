import type {LuminanceImage} from './luminanceImage';
import {
  getCircleLuminance,
  getLuminance,
  listUnitVectors,
  type PixelPoint,
} from './pixelSampling';

/** A small, round area that is brighter than its surroundings. */
export interface Blob extends PixelPoint {
  /** Where the luminance has fallen by half of `contrast`. */
  radiusPx: number;
  /** The peak luminance minus that of the surroundings. */
  contrast: number;
  peakLuminance: number;
}

const MAX_RAY_LENGTH_PX = 12;
const MAX_ASPECT_RATIO = 2;
/** The smallest circle fits inside the dark glass around a pinhole's glint. */
const BACKGROUND_RADII_PX = [3, 4, 6, 10];
/** The top of a broad glare is as wide as any circle drawn on it. */
const MAX_RADIUS_SHARE = 0.7;
const PEAK_TEST_DISTANCES_PX = [3, 5, 9];
/** Bounds the time on frames full of texture. */
const MAX_PEAK_COUNT = 600;
const RAY_DIRECTIONS = listUnitVectors(8);

/** How far the pixel at `index` is above the second brightest of four around it. */
const getProminence = (
  {width, pixels}: LuminanceImage,
  index: number,
  distancePx: number,
) => {
  const luminance = pixels[index] ?? 0;
  const left = pixels[index - distancePx] ?? 0;
  const right = pixels[index + distancePx] ?? 0;
  const above = pixels[index - distancePx * width] ?? 0;
  const below = pixels[index + distancePx * width] ?? 0;
  return (
    luminance -
    Math.max(
      Math.min(left, right),
      Math.min(above, below),
      Math.min(Math.max(left, right), Math.max(above, below)),
    )
  );
};

/** The only pass over every pixel; most fail its first or second comparison. */
const findPeaks = (image: LuminanceImage, minContrast: number) => {
  const {width, height, pixels} = image;
  const peaks: (PixelPoint & {prominence: number})[] = [];
  for (let y = 1; y < height - 1; y++) {
    for (let x = 1, index = y * width + 1; x < width - 1; x++, index++) {
      const luminance = pixels[index] ?? 0;
      if (
        luminance >= minContrast &&
        luminance > (pixels[index - 1] ?? 0) &&
        luminance >= (pixels[index + 1] ?? 0) &&
        luminance > (pixels[index - width] ?? 0) &&
        luminance >= (pixels[index + width] ?? 0)
      ) {
        let prominence = 0;
        for (const distancePx of PEAK_TEST_DISTANCES_PX) {
          prominence = Math.max(
            prominence,
            getProminence(image, index, distancePx),
          );
        }
        if (prominence >= minContrast) {
          peaks.push({x, y, prominence});
        }
      }
    }
  }
  return peaks
    .sort((a, b) => b.prominence - a.prominence)
    .slice(0, MAX_PEAK_COUNT);
};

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
  const level = peakLuminance - contrast / 2;
  // The peak of a saturated blob is on its edge, so its centre is found first.
  const estimate = measureOutline(image, peak, level);
  if (estimate.maxRadiusPx === Infinity) {
    return null;
  }
  const origin = {
    x: Math.round(estimate.center.x),
    y: Math.round(estimate.center.y),
  };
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
  findPeaks(image, minContrast).flatMap(peak =>
    BACKGROUND_RADII_PX.flatMap(
      radiusPx => measureBlob(image, peak, radiusPx, minContrast) ?? [],
    ),
  );
