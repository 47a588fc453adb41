/** `x, y` is the top-left corner. Values are fractions of the image's width and height. */
export type Box = {x: number; y: number; w: number; h: number};

export type Detection = Box & {label: string; confidence: number};

/** The app drops every box below this confidence. */
export const MIN_CONFIDENCE = 0.3;

export const clamp = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));

export const getArea = (box: Box): number => box.w * box.h;

export const getIntersectionArea = (a: Box, b: Box): number =>
  Math.max(0, Math.min(a.x + a.w, b.x + b.w) - Math.max(a.x, b.x)) *
  Math.max(0, Math.min(a.y + a.h, b.y + b.h) - Math.max(a.y, b.y));

export const getIou = (a: Box, b: Box): number => {
  const intersectionArea = getIntersectionArea(a, b);
  return intersectionArea / (getArea(a) + getArea(b) - intersectionArea);
};

/** Intersection over the smaller area: 1 when one box contains the other. */
export const getContainment = (a: Box, b: Box): number =>
  getIntersectionArea(a, b) / Math.min(getArea(a), getArea(b));

export const clipBox = (box: Box): Box => {
  const x = clamp(box.x, 0, 1);
  const y = clamp(box.y, 0, 1);
  return {
    x,
    y,
    w: clamp(box.x + box.w, x, 1) - x,
    h: clamp(box.y + box.h, y, 1) - y,
  };
};

/** Greedy non-maximum suppression. The result is sorted by descending confidence. */
export const suppressOverlaps = <ScoredBox extends Box & {confidence: number}>(
  boxes: ScoredBox[],
  isDuplicate: (kept: ScoredBox, candidate: ScoredBox) => boolean,
  maxCount: number,
): ScoredBox[] => {
  const keptBoxes: ScoredBox[] = [];
  for (const box of boxes.toSorted((a, b) => b.confidence - a.confidence)) {
    if (keptBoxes.length === maxCount) {
      break;
    }
    if (!keptBoxes.some(kept => isDuplicate(kept, box))) {
      keptBoxes.push(box);
    }
  }
  return keptBoxes;
};
