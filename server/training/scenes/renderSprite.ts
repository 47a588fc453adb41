import {clamp, type Box} from '../../src/box';
import type {Random} from '../random';
import {
  advancePoint,
  getDotProduct,
  findHit,
  findNearestSolid,
  getAmbientVisibility,
  getLightVisibility,
  getNormal,
  normalizeVector,
} from './rayMarcher';
import type {ObjectModel, Solid, Vector} from './solid';

export const SPRITE_SIZE_PX = 192;

/** The sprite's side over the object's, which leaves room for the shadow. */
const SHADOW_MARGIN_RATIO = 1.3;

/** A square RGBA image in which the cast shadow is translucent black. */
export type Sprite = {pixels: Uint8Array; box: Box};

const getCameraAxes = ({yawRad, pitchRad, rollRad}: ObjectModel) => {
  const [sinYaw, cosYaw] = [Math.sin(yawRad), Math.cos(yawRad)];
  const [sinPitch, cosPitch] = [Math.sin(pitchRad), Math.cos(pitchRad)];
  const level: Vector = [cosYaw, 0, -sinYaw];
  const vertical: Vector = [sinYaw * sinPitch, cosPitch, cosYaw * sinPitch];
  return {
    right: normalizeVector(advancePoint(level, vertical, Math.tan(rollRad))),
    down: normalizeVector(advancePoint(vertical, level, -Math.tan(rollRad))),
    back: [sinYaw * cosPitch, -sinPitch, cosYaw * cosPitch] as Vector,
  };
};

const getCorners = (solid: Solid): Vector[] =>
  [-1, 1].flatMap(signX =>
    [-1, 1].flatMap(signY =>
      [solid.z, solid.z + solid.depth].map((z): Vector => [
        solid.x + signX * solid.halfWidth,
        solid.y + signY * solid.halfHeight,
        z,
      ]),
    ),
  );

const getRange = (points: Vector[], axis: Vector) => {
  const values = points.map(point => getDotProduct(point, axis));
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return {min, center: (min + max) / 2, length: max - min};
};

/** A perspective camera that frames `corners`. */
const createCamera = (
  model: ObjectModel,
  corners: Vector[],
  random: Random,
) => {
  const {right, down, back} = getCameraAxes(model);
  const target = [right, down, back].reduce<Vector>(
    (point, axis) => advancePoint(point, axis, getRange(corners, axis).center),
    [0, 0, 0],
  );
  const span =
    SHADOW_MARGIN_RATIO *
    Math.max(getRange(corners, right).length, getRange(corners, down).length);
  const distance = span * random.sampleUniform(2, 6);
  const origin = advancePoint(target, back, distance);
  const getRayDirection = (u: number, v: number) =>
    normalizeVector(
      advancePoint(
        advancePoint(advancePoint([0, 0, 0], back, -distance), right, u * span),
        down,
        v * span,
      ),
    );
  return {origin, back, getRayDirection, maxDistance: distance + span};
};

const createLight = (random: Random, back: Vector, supportNormal: Vector) => {
  const direction = normalizeVector(
    advancePoint(
      advancePoint(
        [random.sampleJitter(1.5), random.sampleJitter(1.2), 0],
        back,
        0.7,
      ),
      supportNormal,
      0.6,
    ),
  );
  return {
    direction,
    halfway: normalizeVector(advancePoint(direction, back, 1)),
    strength: random.sampleUniform(0.2, 0.65),
    sharpness: random.sampleUniform(0.8, 4),
    gloss: random.sampleUniform(0, 0.3),
  };
};

export const renderSprite = (model: ObjectModel, random: Random): Sprite => {
  const {solids} = model;
  const corners = solids.filter(solid => !solid.isCutout).flatMap(getCorners);
  const camera = createCamera(model, corners, random);
  const supportNormal: Vector =
    model.support === 'wall' ? [0, 0, 1] : [0, -1, 0];
  const supportOffset =
    model.support === 'wall' ? 0 : getRange(corners, supportNormal).min;
  const light = createLight(random, camera.back, supportNormal);

  const getIllumination = (point: Vector, normal: Vector, diffuse: number) =>
    (1 - light.strength) * getAmbientVisibility(solids, point, normal) +
    light.strength *
      diffuse *
      getLightVisibility(solids, point, light.direction, light.sharpness);

  const shadeObject = (point: Vector): number[] => {
    const {paint, isEmissive, x, y, z} = findNearestSolid(solids, point);
    const normal = getNormal(solids, point);
    const diffuse = 1.15 * Math.max(0, getDotProduct(normal, light.direction));
    const illumination = isEmissive
      ? 1
      : getIllumination(advancePoint(point, normal, 0.02), normal, diffuse);
    const specular =
      light.gloss * Math.max(0, getDotProduct(normal, light.halfway)) ** 24;
    return paint(point[0] - x, point[1] - y, point[2] - z).map(
      albedo => 255 * (albedo * illumination + specular),
    );
  };

  const pixels = new Uint8ClampedArray(SPRITE_SIZE_PX ** 2 * 4);
  let [left, top, right, bottom] = [1, 1, 0, 0];
  for (let index = 0; index < SPRITE_SIZE_PX ** 2; index++) {
    const x = ((index % SPRITE_SIZE_PX) + 0.5) / SPRITE_SIZE_PX;
    const y = (Math.floor(index / SPRITE_SIZE_PX) + 0.5) / SPRITE_SIZE_PX;
    const direction = camera.getRayDirection(x - 0.5, y - 0.5);
    const hit = findHit(solids, camera.origin, direction, camera.maxDistance);
    if (hit) {
      pixels.set(shadeObject(hit), index * 4);
      pixels[index * 4 + 3] = 255;
      [left, right] = [Math.min(left, x), Math.max(right, x)];
      [top, bottom] = [Math.min(top, y), Math.max(bottom, y)];
      continue;
    }
    const supportDistance =
      (supportOffset - getDotProduct(camera.origin, supportNormal)) /
      getDotProduct(direction, supportNormal);
    if (supportDistance > 0) {
      const point = advancePoint(camera.origin, direction, supportDistance);
      const edgeFade = clamp(10 * Math.min(x, y, 1 - x, 1 - y), 0, 1);
      pixels[index * 4 + 3] =
        220 * edgeFade * (1 - getIllumination(point, supportNormal, 1));
    }
  }
  return {
    pixels: new Uint8Array(pixels.buffer),
    box: {x: left, y: top, w: right - left, h: bottom - top},
  };
};
