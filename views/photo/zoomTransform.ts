import type {ImageSize} from '../../domain/optical/annotations';
import type {Point} from '../../domain/optical/photoGeometry';

const MAX_SCALE = 6;

/** `x` and `y` are the offset of the photo's centre from the viewport's centre, in points. */
export interface ZoomTransform extends Point {
  scale: number;
}

export interface ZoomBounds {
  viewport: ImageSize;
  /** At a scale of 1. */
  photo: ImageSize;
}

const limitOffset = (offset: number, overflow: number): number => {
  'worklet';
  const maxOffset = Math.max(0, overflow / 2);
  return Math.max(-maxOffset, Math.min(maxOffset, offset));
};

/** Moves the photo, but no further than to its edge. */
export const panBy = (
  {x, y, scale}: ZoomTransform,
  change: Point,
  {viewport, photo}: ZoomBounds,
): ZoomTransform => {
  'worklet';
  return {
    scale,
    x: limitOffset(x + change.x, photo.width * scale - viewport.width),
    y: limitOffset(y + change.y, photo.height * scale - viewport.height),
  };
};

/** Scales the photo and keeps the point under `focus`, a point of the viewport, where it is. */
export const zoomBy = (
  transform: ZoomTransform,
  factor: number,
  focus: Point,
  bounds: ZoomBounds,
): ZoomTransform => {
  'worklet';
  const scale = Math.max(1, Math.min(MAX_SCALE, transform.scale * factor));
  const growth = scale / transform.scale - 1;
  const change = {
    x: (transform.x - focus.x + bounds.viewport.width / 2) * growth,
    y: (transform.y - focus.y + bounds.viewport.height / 2) * growth,
  };
  return panBy({...transform, scale}, change, bounds);
};
