import {formatRadarPoint} from './radarGeometry';

/** A clockwise arc around the origin. Turns are measured from the top. */
export const createArcPath = (
  startTurns: number,
  lengthTurns: number,
  radius: number,
): string => {
  // One SVG arc cannot be a full circle, so it is drawn in two halves.
  const createHalf = (endTurns: number) =>
    `A${radius} ${radius} 0 0 1 ${formatRadarPoint(endTurns, radius)}`;
  return [
    `M${formatRadarPoint(startTurns, radius)}`,
    createHalf(startTurns + lengthTurns / 2),
    createHalf(startTurns + lengthTurns),
  ].join('');
};
