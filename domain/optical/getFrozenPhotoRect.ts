import type {ImageSize} from './annotations';
import {
  clamp,
  containsPoint,
  getContainRect,
  getCoverRect,
  toViewPoint,
  type Point,
  type Rect,
} from './photoGeometry';

export interface ViewfinderLayout {
  viewport: Rect;
  /** The part of `viewport` that no control covers. */
  uncoveredArea: Rect;
}

/** Room for the ring or the box around a point. */
const MARGIN_PT = 24;

const insetRect = ({x, y, width, height}: Rect): Rect => ({
  x: x + MARGIN_PT,
  y: y + MARGIN_PT,
  width: width - 2 * MARGIN_PT,
  height: height - 2 * MARGIN_PT,
});

/** Moves `photoRect` up to centre the points in `area`, as far as it still fills `area`. */
const raiseRect = (photoRect: Rect, points: Point[], area: Rect): Rect => {
  const ys = points.map(point => toViewPoint(point, photoRect).y);
  const centerY = (Math.min(...ys) + Math.max(...ys)) / 2;
  const maxDistance = photoRect.y + photoRect.height - (area.y + area.height);
  const distance = clamp(centerY - (area.y + area.height / 2), 0, maxDistance);
  return {...photoRect, y: photoRect.y - distance};
};

/**
 * A frozen frame stays where the live preview was, unless the crop or a control
 * would hide one of `requiredPoints` (fractions of the photo). It then moves
 * up or, if that is not enough, shrinks to fit.
 */
export const getFrozenPhotoRect = (
  image: ImageSize,
  {viewport, uncoveredArea}: ViewfinderLayout,
  requiredPoints: Point[],
): Rect => {
  const showsAllPoints = (photoRect: Rect) =>
    requiredPoints.every(point =>
      containsPoint(insetRect(uncoveredArea), toViewPoint(point, photoRect)),
    );
  const coverRect = getCoverRect(image, viewport);
  if (showsAllPoints(coverRect)) {
    return coverRect;
  }
  const raisedRect = raiseRect(coverRect, requiredPoints, uncoveredArea);
  return showsAllPoints(raisedRect)
    ? raisedRect
    : getContainRect(image, uncoveredArea);
};
