import type {Random} from '../../random';
import {BLACK, pickPlastic, scaleColor, STEEL, type Color} from '../colors';
import {isInRectangle, isInRing, isOnStripe} from '../patterns';
import {
  createDisc,
  createSlab,
  mountOnCeiling,
  mountOnWall,
  type ObjectFactory,
  type Paint,
  type Solid,
} from '../solid';

export const createVent: ObjectFactory = random => {
  const color = random.sampleBoolean(0.15) ? STEEL : pickPlastic(random, 0.85);
  const gapColor = scaleColor(color, random.sampleUniform(0.05, 0.55));
  const isRound = random.sampleBoolean(0.12);
  const halfHeight = isRound ? 1 : random.sampleUniform(0.28, 1);
  const border = random.sampleUniform(0.07, 0.2);
  const period = random.sampleUniform(0.06, 0.18);
  const dutyCycle = random.sampleUniform(0.35, 0.7);
  const dividerPeriod = (2 - 2 * border) / random.pickItem([1, 1, 2, 3, 4]);
  const isOpen = (value: number) => isOnStripe(value, period, dutyCycle);
  const isGap = random.pickItem<(x: number, y: number) => boolean>([
    (x, y) => isOpen(y) && isOnStripe(x + 1 - border, dividerPeriod, 0.93),
    (_, y) => isOpen(y),
    x => isOpen(x),
    (x, y) => isOpen(y) && isOnStripe(x, period, 0.75),
    (x, y) =>
      isOpen(
        isRound
          ? Math.hypot(x, y)
          : Math.max(Math.abs(x), Math.abs(y) + 1 - halfHeight),
      ),
  ]);
  const paint: Paint = (x, y) => {
    const isInside = isRound
      ? isInRing(x, y, 0, 1 - border)
      : isInRectangle(x, y, 1 - border, halfHeight - border);
    return isInside && isGap(x, y) ? gapColor : color;
  };
  const mount = random.pickItem([mountOnWall, mountOnWall, mountOnCeiling]);
  return mount(random, [
    createSlab([1, halfHeight, random.sampleUniform(0.04, 0.12)], paint, {
      cornerRadius: isRound ? 1 : 0.03,
      taper: 0.4,
    }),
  ]);
};

type InsertFactory = (x: number, color: Color, holeColor: Color) => Solid[];

const PLATE_DEPTH = 0.09;

const paintBladeHoles =
  (color: Color, holeColor: Color, centerYs: number[]): Paint =>
  (x, y) =>
    centerYs.some(
      centerY =>
        isInRectangle(Math.abs(x) - 0.11, y - centerY + 0.06, 0.025, 0.075) ||
        isInRing(x, y - centerY - 0.14, 0, 0.05),
    )
      ? holeColor
      : color;

const createRocker: InsertFactory = (x, color) => [
  createSlab([0.32, 0.6, PLATE_DEPTH + 0.005], scaleColor(color, 0.6), {x}),
  createSlab([0.29, 0.57, 0.16], color, {x}),
];

const NORTH_AMERICAN_INSERTS: InsertFactory[] = [
  (x, color, holeColor) =>
    [-0.35, 0.35].map(y =>
      createSlab([0.3, 0.25, 0.13], paintBladeHoles(color, holeColor, [0]), {
        x,
        y,
        cornerRadius: 0.2,
      }),
    ),
  (x, color, holeColor) => [
    createSlab(
      [0.3, 0.6, 0.14],
      paintBladeHoles(color, holeColor, [-0.33, 0.33]),
      {x},
    ),
  ],
  (x, color, holeColor) => [
    createSlab([0.09, 0.21, PLATE_DEPTH + 0.005], holeColor, {x}),
    createSlab([0.07, 0.09, 0.35], color, {x, y: -0.07}),
  ],
  createRocker,
];

const SQUARE_PLATE_INSERTS: InsertFactory[] = [
  (centerX, color, holeColor) => [
    createDisc(
      0.48,
      0.3,
      (x, y) => (isInRing(Math.abs(x) - 0.23, y, 0, 0.07) ? holeColor : color),
      {x: centerX, z: 0.025, isCutout: true},
    ),
  ],
  (centerX, color, holeColor) => [
    createSlab(
      [0.45, 0.5, PLATE_DEPTH + 0.005],
      (x, y) =>
        isInRectangle(Math.abs(x) - 0.26, y - 0.3, 0.09, 0.05) ||
        isInRectangle(x, y + 0.18, 0.05, 0.1)
          ? holeColor
          : color,
      {x: centerX},
    ),
    createSlab([0.11, 0.19, 0.19], color, {x: centerX + 0.42, y: -0.5}),
  ],
  createRocker,
];

const pickPlateLayout = (random: Random) =>
  random.sampleBoolean(0.62)
    ? {inserts: NORTH_AMERICAN_INSERTS, pitch: 0.8, margin: 0.22}
    : {
        inserts: [random.pickItem(SQUARE_PLATE_INSERTS)],
        pitch: 1.45,
        margin: 0.25,
      };

/** Sockets and switch plates. */
export const createSocket: ObjectFactory = random => {
  const color = random.sampleBoolean(0.08) ? STEEL : pickPlastic(random, 0.92);
  const insertColor = random.sampleBoolean(0.1)
    ? pickPlastic(random, 0.6)
    : scaleColor(color, random.sampleUniform(0.85, 1));
  const holeColor = random.pickItem([BLACK, scaleColor(color, 0.35)]);
  const {inserts, pitch, margin} = pickPlateLayout(random);
  const gangCount = random.pickItem([1, 1, 1, 1, 2, 2, 3]);
  return mountOnWall(random, [
    createSlab([(gangCount * pitch) / 2 + margin, 1, PLATE_DEPTH], color, {
      cornerRadius: random.sampleUniform(0.04, 0.18),
      edgeRadius: 0.04,
    }),
    ...Array.from({length: gangCount}, (_, gangIndex) =>
      random.pickItem(inserts)(
        (gangIndex - (gangCount - 1) / 2) * pitch,
        insertColor,
        holeColor,
      ),
    ).flat(),
  ]);
};
