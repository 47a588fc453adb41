import {clamp} from '../../src/box';
import type {RgbImage} from '../../src/model/rgbImage';
import type {Color} from './colors';
import type {Paint} from './solid';

/** True on the fraction `dutyCycle` of each `period`. */
export const isOnStripe = (value: number, period: number, dutyCycle: number) =>
  value / period - Math.floor(value / period) < dutyCycle;

export const isInRectangle = (
  x: number,
  y: number,
  halfWidth: number,
  halfHeight: number,
) => Math.abs(x) < halfWidth && Math.abs(y) < halfHeight;

export const isInRing = (
  x: number,
  y: number,
  innerRadius: number,
  outerRadius: number,
) => x * x + y * y >= innerRadius ** 2 && x * x + y * y < outerRadius ** 2;

export const isOnSpoke = (
  x: number,
  y: number,
  spokeCount: number,
  dutyCycle: number,
) => isOnStripe(Math.atan2(y, x), (2 * Math.PI) / spokeCount, dutyCycle);

/** Deterministic noise in 0–1 that is constant within each unit square. */
export const getCellNoise = (x: number, y: number): number =>
  Math.abs(Math.sin(Math.floor(x) * 127.1 + Math.floor(y) * 311.7) * 43758.5) %
  1;

/** Rows of glyph-like marks. */
export const isOnText = (x: number, y: number, lineHeight: number) =>
  isOnStripe(y, lineHeight, 0.6) &&
  isOnStripe(x, lineHeight * 0.6, 0.75) &&
  getCellNoise((x * 6.67) / lineHeight, (y * 6.67) / lineHeight) > 0.4;

export const paintPicture =
  ({pixels, width, height}: RgbImage, halfSize: number): Paint =>
  (x, y) => {
    const column = Math.floor(clamp(x / halfSize / 2 + 0.5, 0, 0.999) * width);
    const row = Math.floor(clamp(y / halfSize / 2 + 0.5, 0, 0.999) * height);
    const offset = (row * width + column) * 3;
    return [0, 1, 2].map(
      channel => (pixels[offset + channel] ?? 0) / 255,
    ) as Color;
  };
