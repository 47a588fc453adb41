import type {RgbImage} from '../../src/model/rgbImage';
import type {Random} from '../random';
import type {Color} from './colors';

/** Object space: x right, y down, z out of the wall. Objects span about ±1. */
export type Vector = [number, number, number];

/** The colour at a point, relative to the centre of its solid's back face. */
export type Paint = (x: number, y: number, z: number) => Color;

/** A rounded rectangle extruded along z from `z` to `z + depth`. */
export type Solid = {
  x: number;
  y: number;
  z: number;
  halfWidth: number;
  halfHeight: number;
  depth: number;
  cornerRadius: number;
  edgeRadius: number;
  /** Inset of the outline per unit of depth. */
  taper: number;
  /** Subtracts from the solids before it. */
  isCutout: boolean;
  isEmissive: boolean;
  paint: Paint;
};

export type ObjectModel = {
  solids: Solid[];
  /** A wall or ceiling behind the object, or a table below it. */
  support: 'wall' | 'table';
  yawRad: number;
  pitchRad: number;
  rollRad: number;
};

/** `picture` supplies the content of frames and screens. */
export type ObjectFactory = (random: Random, picture: RgbImage) => ObjectModel;

export const createSlab = (
  [halfWidth, halfHeight, depth]: Vector,
  paint: Paint | Color,
  options: Partial<Solid> = {},
): Solid => ({
  x: 0,
  y: 0,
  z: 0,
  halfWidth,
  halfHeight,
  depth,
  cornerRadius: 0.02,
  edgeRadius: Math.min(0.02, depth / 2),
  taper: 0,
  isCutout: false,
  isEmissive: false,
  paint: typeof paint === 'function' ? paint : () => paint,
  ...options,
});

export const createDisc = (
  radius: number,
  depth: number,
  paint: Paint | Color,
  options: Partial<Solid> = {},
): Solid =>
  createSlab([radius, radius, depth], paint, {
    cornerRadius: radius,
    ...options,
  });

export const mountOnWall = (random: Random, solids: Solid[]): ObjectModel => ({
  solids,
  support: 'wall',
  yawRad: random.sampleJitter(1.25),
  pitchRad: random.sampleJitter(0.45),
  rollRad: random.sampleJitter(0.1),
});

export const mountOnCeiling = (
  random: Random,
  solids: Solid[],
): ObjectModel => ({
  solids,
  support: 'wall',
  yawRad: random.sampleJitter(0.6),
  pitchRad: random.sampleUniform(-0.1, 1.25),
  rollRad: random.sampleJitter(0.4),
});

export const standOnTable = (random: Random, solids: Solid[]): ObjectModel => ({
  solids,
  support: 'table',
  yawRad: random.sampleJitter(0.9),
  pitchRad: random.sampleUniform(0, 0.55),
  rollRad: random.sampleJitter(0.08),
});

// Math.hypot is several times slower, and this runs millions of times a sprite.
const getBoxDistance = (a: number, b: number): number =>
  a > 0 && b > 0 ? Math.sqrt(a * a + b * b) : Math.max(a, b);

export const getSignedDistance = (
  solid: Solid,
  x: number,
  y: number,
  z: number,
): number => {
  const {cornerRadius, edgeRadius, depth} = solid;
  const outlineDistance =
    getBoxDistance(
      Math.abs(x - solid.x) - solid.halfWidth + cornerRadius,
      Math.abs(y - solid.y) - solid.halfHeight + cornerRadius,
    ) -
    cornerRadius +
    solid.taper * Math.min(z - solid.z, depth);
  const depthDistance = Math.abs(z - solid.z - depth / 2) - depth / 2;
  return (
    getBoxDistance(outlineDistance + edgeRadius, depthDistance + edgeRadius) -
    edgeRadius
  );
};
