import sharp, {type Sharp} from 'sharp';
import {clamp, clipBox, type Box} from '../box';

export type Size = {width: number; height: number};
export type RgbImage = Size & {pixels: Uint8Array};

/** NanoDet's channel means, so that padding is zero after standardisation. */
const PADDING_COLOR = {r: 124, g: 116, b: 104};

export const toRgbImage = async (pipeline: Sharp): Promise<RgbImage> => {
  const {data, info} = await pipeline
    .toColourspace('srgb')
    .removeAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  return {pixels: data, width: info.width, height: info.height};
};

export const toPipeline = ({pixels, width, height}: RgbImage): Sharp =>
  sharp(pixels, {raw: {width, height, channels: 3}});

/** Rounds a box inside 0–1 to a rectangle of at least one pixel. */
export const toPixelRectangle = (box: Box, size: Size) => {
  const left = clamp(Math.round(box.x * size.width), 0, size.width - 1);
  const top = clamp(Math.round(box.y * size.height), 0, size.height - 1);
  return {
    left,
    top,
    width: Math.max(1, Math.round((box.x + box.w) * size.width) - left),
    height: Math.max(1, Math.round((box.y + box.h) * size.height) - top),
  };
};

/** Expresses `box` in fractions of `region`. */
export const toRegionCoordinates = (box: Box, region: Box): Box => ({
  x: (box.x - region.x) / region.w,
  y: (box.y - region.y) / region.h,
  w: box.w / region.w,
  h: box.h / region.h,
});

/** The inverse of `toRegionCoordinates`. */
export const fromRegionCoordinates = (box: Box, region: Box): Box => ({
  x: region.x + box.x * region.w,
  y: region.y + box.y * region.h,
  w: box.w * region.w,
  h: box.h * region.h,
});

/** Resamples `region` to `size`, padding the part that lies outside the image. */
export const resampleRegion = (
  image: RgbImage,
  region: Box,
  size: Size,
): Promise<RgbImage> => {
  const visibleRegion = clipBox(region);
  const {left, top, width, height} = toPixelRectangle(
    toRegionCoordinates(visibleRegion, region),
    size,
  );
  return toRgbImage(
    toPipeline(image)
      .extract(toPixelRectangle(visibleRegion, image))
      .resize(width, height, {fit: 'fill', kernel: 'cubic'})
      .extend({
        left,
        top,
        right: size.width - left - width,
        bottom: size.height - top - height,
        background: PADDING_COLOR,
      }),
  );
};
