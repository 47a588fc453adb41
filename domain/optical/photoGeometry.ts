import type {ImageSize} from './annotations';

export interface Point {
  x: number;
  y: number;
}

export interface Rect extends Point, ImageSize {}

export const clamp = (value: number, min: number, max: number): number =>
  Math.max(min, Math.min(max, value));

const centerInRect = (image: ImageSize, area: Rect, scale: number): Rect => ({
  x: area.x + (area.width - image.width * scale) / 2,
  y: area.y + (area.height - image.height * scale) / 2,
  width: image.width * scale,
  height: image.height * scale,
});

/** Where an image lies when it fills `area` and is cropped, as the live preview is. */
export const getCoverRect = (image: ImageSize, area: Rect): Rect =>
  centerInRect(
    image,
    area,
    Math.max(area.width / image.width, area.height / image.height),
  );

/** Where an image lies when all of it is shown in `area`. */
export const getContainRect = (image: ImageSize, area: Rect): Rect =>
  centerInRect(
    image,
    area,
    Math.min(area.width / image.width, area.height / image.height),
  );

/** Converts a point of the view to fractions (0–1) of the photo that lies at `photoRect`. */
export const toPhotoPoint = (point: Point, photoRect: Rect): Point => ({
  x: clamp((point.x - photoRect.x) / photoRect.width, 0, 1),
  y: clamp((point.y - photoRect.y) / photoRect.height, 0, 1),
});

export const toViewPoint = (point: Point, photoRect: Rect): Point => ({
  x: photoRect.x + point.x * photoRect.width,
  y: photoRect.y + point.y * photoRect.height,
});

export const containsPoint = (rect: Rect, {x, y}: Point): boolean =>
  x >= rect.x &&
  x <= rect.x + rect.width &&
  y >= rect.y &&
  y <= rect.y + rect.height;

/** The overlap of two rectangles. Its width or height is 0 when they are disjoint. */
export const intersectRects = (a: Rect, b: Rect): Rect => {
  const x = Math.max(a.x, b.x);
  const y = Math.max(a.y, b.y);
  return {
    x,
    y,
    width: Math.max(0, Math.min(a.x + a.width, b.x + b.width) - x),
    height: Math.max(0, Math.min(a.y + a.height, b.y + b.height) - y),
  };
};

/** The index of the cell of a 3 × 3 grid, row by row, that holds a point of the photo. */
export const getGridCellIndex = ({x, y}: Point): number =>
  3 * Math.min(2, Math.floor(y * 3)) + Math.min(2, Math.floor(x * 3));

export const getGridCellCenter = (cellIndex: number): Point => ({
  x: ((cellIndex % 3) + 0.5) / 3,
  y: (Math.floor(cellIndex / 3) + 0.5) / 3,
});

/** Converts fractions of the live preview to fractions of the frame that it shows cropped. */
export const toFramePoint = (
  previewPoint: Point,
  viewport: Rect,
  frameSize: ImageSize,
): Point =>
  toPhotoPoint(
    toViewPoint(previewPoint, viewport),
    getCoverRect(frameSize, viewport),
  );
