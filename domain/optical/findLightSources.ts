import {downsampleImage} from './downsampleImage';
import {findBlobs, type Blob} from './findBlobs';
import type {LuminanceImage} from './luminanceImage';

/** In luminance levels, of 255. */
const MIN_CONTRAST = 40;
/** A hot pixel of the sensor has a radius of 0.5 to 0.7 px. */
const MIN_RADIUS_PX = 0.8;
/** A close LED blooms, and is small enough for a blob only in a reduced frame. */
const DOWNSAMPLE_FACTORS = [1, 4];

/** Finds the points of light in a dark frame. */
export const findLightSources = (image: LuminanceImage): Blob[] =>
  DOWNSAMPLE_FACTORS.flatMap(factor =>
    findBlobs(downsampleImage(image, factor), MIN_CONTRAST)
      .filter(({radiusPx}) => radiusPx >= MIN_RADIUS_PX)
      .map(blob => ({
        ...blob,
        x: (blob.x + 0.5) * factor - 0.5,
        y: (blob.y + 0.5) * factor - 0.5,
        radiusPx: blob.radiusPx * factor,
      })),
  );
