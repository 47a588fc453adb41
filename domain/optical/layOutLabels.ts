import type {ImageSize} from './annotations';
import {clamp, intersectRects, type Rect} from './photoGeometry';

const GAP_PT = 3;

const areOverlapping = (a: Rect, b: Rect): boolean => {
  const {width, height} = intersectRects(a, b);
  return width > 0 && height > 0;
};

/** In order of preference: above the box, below it, then inside it from the top. */
const listPositions = (box: Rect, label: ImageSize, bounds: Rect): Rect[] => {
  const rowHeight = label.height + GAP_PT;
  const maxY = bounds.y + bounds.height - label.height;
  const outsideYs = [box.y - rowHeight, box.y + box.height + GAP_PT].filter(
    y => y >= bounds.y && y <= maxY,
  );
  const insideYs = [0, 1, 2]
    .filter(rowIndex => rowIndex * rowHeight < box.height)
    .map(rowIndex =>
      clamp(box.y + GAP_PT + rowIndex * rowHeight, bounds.y, maxY),
    );
  const width = Math.min(label.width, bounds.width);
  const x = clamp(box.x, bounds.x, bounds.x + bounds.width - width);
  return [...outsideYs, ...insideYs].map(y => ({...label, x, y, width}));
};

/**
 * Positions one label per box inside `bounds`, clear of the earlier labels.
 * A label for which no position is free is null.
 */
export const layOutLabels = (
  items: {box: Rect; labelSize: ImageSize}[],
  bounds: Rect,
): (Rect | null)[] => {
  const labels: (Rect | null)[] = [];
  for (const {box, labelSize} of items) {
    const freePosition = listPositions(box, labelSize, bounds).find(position =>
      labels.every(label => label === null || !areOverlapping(label, position)),
    );
    labels.push(freePosition ?? null);
  }
  return labels;
};
