import type {LuminanceImage} from '../domain/optical/luminanceImage';

type GetLuminance = (x: number, y: number) => number;

export const drawFrame = (
  getLuminance: GetLuminance,
  width = 480,
  height = 640,
): LuminanceImage => {
  const pixels = new Uint8ClampedArray(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      pixels[y * width + x] = getLuminance(x, y);
    }
  }
  return {width, height, pixels: new Uint8Array(pixels.buffer)};
};

/** A Gaussian spot of light on black. */
export const createSpot =
  (
    centerX: number,
    centerY: number,
    amplitude: number,
    sigmaPx = 1.5,
  ): GetLuminance =>
  (x, y) => {
    const exponent =
      ((x - centerX) ** 2 + (y - centerY) ** 2) / (2 * sigmaPx ** 2);
    return exponent > 10 ? 0 : amplitude * Math.exp(-exponent);
  };

/** A repeatable pseudo-random value from 0 to 1 for each integer position. */
export const getNoise: GetLuminance = (x, y) =>
  Math.abs(Math.sin(x * 12.9898 + y * 78.233) * 43758.5453) % 1;

/** Square tiles with luminances from 40 to 100, which give alignment detail. */
export const getTileLuminance: GetLuminance = (x, y) =>
  40 + 60 * getNoise(Math.floor(x / 40), Math.floor(y / 40));
