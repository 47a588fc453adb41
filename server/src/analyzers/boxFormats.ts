import {clipBox, type Box} from '../box';
import type {Size} from '../model/rgbImage';

/** Vision models differ in the order and the scale of a box's coordinates. */
const BOX_FORMATS = {
  'xyxy-1000': {isYFirst: false, scale: 1000},
  'yxyx-1000': {isYFirst: true, scale: 1000},
  'xyxy-1': {isYFirst: false, scale: 1},
  'xyxy-pixels': {isYFirst: false, scale: undefined},
};

export type BoxFormatName = keyof typeof BOX_FORMATS;
export const BOX_FORMAT_NAMES = Object.keys(BOX_FORMATS) as BoxFormatName[];

export type Coordinates = [number, number, number, number];

const getExtent = (formatName: BoxFormatName, imageSize: Size): Size => {
  const {scale} = BOX_FORMATS[formatName];
  return {width: scale ?? imageSize.width, height: scale ?? imageSize.height};
};

export const describeBoxFormat = (
  formatName: BoxFormatName,
  imageSize: Size,
): string => {
  const {width, height} = getExtent(formatName, imageSize);
  const order = BOX_FORMATS[formatName].isYFirst
    ? '[top, left, bottom, right]'
    : '[left, top, right, bottom]';
  return `${order}, where the image spans 0 to ${width} horizontally and 0 to ${height} vertically`;
};

export const convertCoordinates = (
  [a, b, c, d]: Coordinates,
  formatName: BoxFormatName,
  imageSize: Size,
): Box => {
  const {width, height} = getExtent(formatName, imageSize);
  const [x1, y1, x2, y2] = BOX_FORMATS[formatName].isYFirst
    ? [b, a, d, c]
    : [a, b, c, d];
  return clipBox({
    x: Math.min(x1, x2) / width,
    y: Math.min(y1, y2) / height,
    w: Math.abs(x2 - x1) / width,
    h: Math.abs(y2 - y1) / height,
  });
};
