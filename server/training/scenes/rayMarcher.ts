import {clamp} from '../../src/box';
import {getSignedDistance, type Solid, type Vector} from './solid';

const HIT_DISTANCE = 0.003;
const MAX_STEP_COUNT = 64;

export const getDotProduct = (a: Vector, b: Vector): number =>
  a[0] * b[0] + a[1] * b[1] + a[2] * b[2];

/** Returns `origin + direction × distance`. */
export const advancePoint = (
  origin: Vector,
  direction: Vector,
  distance: number,
): Vector => [
  origin[0] + direction[0] * distance,
  origin[1] + direction[1] * distance,
  origin[2] + direction[2] * distance,
];

export const normalizeVector = (vector: Vector): Vector =>
  advancePoint([0, 0, 0], vector, 1 / Math.sqrt(getDotProduct(vector, vector)));

const getDistanceAlong = (
  solids: Solid[],
  origin: Vector,
  direction: Vector,
  offset: number,
): number => {
  const x = origin[0] + direction[0] * offset;
  const y = origin[1] + direction[1] * offset;
  const z = origin[2] + direction[2] * offset;
  let distance = Infinity;
  for (const solid of solids) {
    const solidDistance = getSignedDistance(solid, x, y, z);
    distance = solid.isCutout
      ? Math.max(distance, -solidDistance)
      : Math.min(distance, solidDistance);
  }
  return distance;
};

/** The first surface point within `maxDistance` of `origin`. */
export const findHit = (
  solids: Solid[],
  origin: Vector,
  direction: Vector,
  maxDistance: number,
): Vector | undefined => {
  let offset = 0;
  for (let step = 0; step < MAX_STEP_COUNT && offset < maxDistance; step++) {
    const distance = getDistanceAlong(solids, origin, direction, offset);
    if (distance < HIT_DISTANCE) {
      return advancePoint(origin, direction, offset);
    }
    offset += distance * 0.9;
  }
  return undefined;
};

export const findNearestSolid = (solids: Solid[], point: Vector): Solid => {
  const getGap = (solid: Solid) =>
    Math.abs(getSignedDistance(solid, point[0], point[1], point[2]));
  return solids.reduce((nearest, solid) =>
    getGap(solid) < getGap(nearest) ? solid : nearest,
  );
};

const AXES: Vector[] = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
];

export const getNormal = (solids: Solid[], point: Vector): Vector => {
  const distance = getDistanceAlong(solids, point, point, 0);
  return normalizeVector(
    AXES.map(
      axis => getDistanceAlong(solids, point, axis, 0.004) - distance + 1e-9,
    ) as Vector,
  );
};

/** The unblocked fraction of a soft light: 0 in full shadow. */
export const getLightVisibility = (
  solids: Solid[],
  point: Vector,
  lightDirection: Vector,
  sharpness: number,
): number => {
  let visibility = 1;
  for (let offset = 0.04; offset < 2 && visibility > 0; offset *= 1.6) {
    const distance = getDistanceAlong(solids, point, lightDirection, offset);
    visibility = Math.min(visibility, 0.5 + (sharpness * distance) / offset);
  }
  return clamp(visibility, 0, 1);
};

/** The unblocked fraction of ambient light. */
export const getAmbientVisibility = (
  solids: Solid[],
  point: Vector,
  normal: Vector,
): number => {
  const getClearance = (offset: number) =>
    clamp(getDistanceAlong(solids, point, normal, offset) / offset, 0, 1);
  return 0.4 + 0.3 * getClearance(0.05) + 0.3 * getClearance(0.2);
};
