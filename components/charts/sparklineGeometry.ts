export interface SparklinePoint {
  /** From 0 at the left edge to 1 at the right edge. */
  x: number;
  value: number;
}

export interface ValueRange {
  min: number;
  max: number;
}

/** Keeps the line's stroke inside the chart. */
const PADDING = 3;

/** Scales the chart so that it holds every point and the whole of `minRange`. */
export const layOutSparkline = (
  points: SparklinePoint[],
  minRange: ValueRange,
  {width, height}: {width: number; height: number},
) => {
  const values = points.map(({value}) => value);
  const min = Math.min(minRange.min, ...values);
  const max = Math.max(minRange.max, ...values);
  const getY = (value: number) =>
    PADDING + ((max - value) / (max - min)) * (height - 2 * PADDING);
  const getX = (x: number) => PADDING + x * (width - 2 * PADDING);
  const path = points
    .map(
      ({x, value}, index) =>
        `${index === 0 ? 'M' : 'L'}${getX(x).toFixed(1)} ${getY(value).toFixed(1)}`,
    )
    .join('');
  return {path, getY};
};
