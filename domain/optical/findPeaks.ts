import type {LuminanceImage} from './luminanceImage';
import type {PixelPoint} from './pixelSampling';

const PEAK_TEST_DISTANCES_PX = [3, 5, 9];
/** Bounds the time on frames full of texture. */
const MAX_PEAK_COUNT = 600;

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

/**
 * Local maxima, the brightest and most prominent first. This loop visits every
 * pixel, so most must fail one of its first comparisons.
 */
export const findPeaks = (image: LuminanceImage, minContrast: number) => {
  const {width, height, pixels} = image;
  const peaks: (PixelPoint & {priority: number})[] = [];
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
          peaks.push({x, y, priority: prominence + luminance});
        }
      }
    }
  }
  return peaks.sort((a, b) => b.priority - a.priority).slice(0, MAX_PEAK_COUNT);
};
