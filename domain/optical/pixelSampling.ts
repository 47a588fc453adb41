import type {LuminanceImage} from './luminanceImage';

/** A position in pixels, with (0, 0) at the centre of the first pixel. */
export interface PixelPoint {
  x: number;
  y: number;
}

export const listUnitVectors = (count: number): PixelPoint[] =>
  Array.from({length: count}, (_, index) => ({
    x: Math.cos((2 * Math.PI * index) / count),
    y: Math.sin((2 * Math.PI * index) / count),
  }));

const CIRCLE_DIRECTIONS = listUnitVectors(12);

/** The nearest pixel; positions outside the image read its edge. */
export const getLuminance = (
  {width, height, pixels}: LuminanceImage,
  x: number,
  y: number,
): number => {
  const column = Math.min(Math.max(Math.round(x), 0), width - 1);
  const row = Math.min(Math.max(Math.round(y), 0), height - 1);
  return pixels[row * width + column] ?? 0;
};

export const getSquareMean = (
  image: LuminanceImage,
  {x, y}: PixelPoint,
  radiusPx: number,
): number => {
  let sum = 0;
  for (let dy = -radiusPx; dy <= radiusPx; dy++) {
    for (let dx = -radiusPx; dx <= radiusPx; dx++) {
      sum += getLuminance(image, x + dx, y + dy);
    }
  }
  return sum / (2 * radiusPx + 1) ** 2;
};

/** Samples of a circle's circumference, from darkest to brightest. */
const sampleCircle = (
  image: LuminanceImage,
  {x, y}: PixelPoint,
  radiusPx: number,
) =>
  CIRCLE_DIRECTIONS.map(direction =>
    getLuminance(image, x + direction.x * radiusPx, y + direction.y * radiusPx),
  ).sort((a, b) => a - b);

/** The interquartile mean on a circle, so that a nearby object does not count. */
export const getCircleLuminance = (
  image: LuminanceImage,
  center: PixelPoint,
  radiusPx: number,
): number => {
  const quarterCount = CIRCLE_DIRECTIONS.length / 4;
  const samples = sampleCircle(image, center, radiusPx).slice(
    quarterCount,
    -quarterCount,
  );
  return samples.reduce((sum, sample) => sum + sample) / samples.length;
};

/** The brightest minus the darkest luminance on a circle. */
export const getCircleRange = (
  image: LuminanceImage,
  center: PixelPoint,
  radiusPx: number,
): number => {
  const samples = sampleCircle(image, center, radiusPx);
  return Math.max(...samples) - Math.min(...samples);
};
