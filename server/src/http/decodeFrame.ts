import sharp from 'sharp';
import {HttpError} from '../httpError';
import {toRgbImage, type RgbImage} from '../model/rgbImage';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const MAX_SIDE_PX = 4096;

/** The size that the app sends; a larger frame is reduced to it. */
export const ANALYSIS_SIDE_PX = 1024;

// libvips would otherwise keep recent frames in memory.
sharp.cache(false);

const throwCorruptError = (): never => {
  throw new HttpError(400, 'The JPEG is corrupt or truncated.');
};

/** Returns the frame upright, as 8-bit sRGB. */
export const decodeFrame = async (body: unknown): Promise<RgbImage> => {
  if (
    !Buffer.isBuffer(body) ||
    !body.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)
  ) {
    throw new HttpError(415, 'The request body must be a JPEG.');
  }
  // sharp's own pixel limit is off so that an oversized header gives 413, not 400.
  const pipeline = sharp(body, {limitInputPixels: false});
  const {width, height} = await pipeline.metadata().catch(throwCorruptError);
  if (Math.max(width, height) > MAX_SIDE_PX) {
    throw new HttpError(
      413,
      `The JPEG is ${width} × ${height} px; the limit is ${MAX_SIDE_PX} px a side.`,
    );
  }
  return toRgbImage(
    pipeline.autoOrient().resize(ANALYSIS_SIDE_PX, ANALYSIS_SIDE_PX, {
      fit: 'inside',
      withoutEnlargement: true,
    }),
  ).catch(throwCorruptError);
};
