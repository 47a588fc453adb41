import type {Random} from '../../random';
import {
  BLACK,
  BRASS,
  pickPlastic,
  scaleColor,
  STEEL,
  type Color,
} from '../colors';
import {isInRectangle, isOnText} from '../patterns';
import {
  createDisc,
  createSlab,
  type ObjectFactory,
  type Paint,
  type Solid,
  type Vector,
} from '../solid';

const paintBody = (random: Random, color: Color, size: Vector): Paint => {
  const [halfWidth, halfHeight, depth] = size;
  const portYs = random.pickItem([
    [0],
    [0],
    [-0.22, 0.22],
    [halfHeight / 2],
    [],
  ]);
  const portHalfHeight = random.pickItem([0.11, 0.11, 0.06]);
  const tongueColor = random.pickItem<Color>([STEEL, [0.1, 0.25, 0.8], color]);
  const faceColor = random.sampleBoolean(0.25)
    ? pickPlastic(random, 0.3)
    : color;
  const textColor: Color = color[0] > 0.5 ? scaleColor(color, 0.55) : STEEL;
  const hasLabel = random.sampleBoolean(0.55);
  const lineHeight = random.sampleUniform(0.1, 0.22);
  return (x, y, z) => {
    if (z > depth - 0.03) {
      const portY = portYs.find(centerY =>
        isInRectangle(x, y - centerY, 0.27, portHalfHeight),
      );
      if (portY === undefined) {
        return faceColor;
      }
      return isInRectangle(x, y - portY + 0.03, 0.21, 0.03)
        ? tongueColor
        : BLACK;
    }
    const across = Math.abs(x) > halfWidth - 0.03 ? y : x;
    const isText =
      hasLabel &&
      isInRectangle(across, z - depth / 2, 0.3, depth * 0.28) &&
      isOnText(z, across, lineHeight);
    const isSeam = Math.abs(z - depth * 0.12) < 0.012;
    return isText || isSeam ? textColor : color;
  };
};

/** North American blades, European pins or British pins, behind the body. */
const createProngs = (random: Random, color: Color): Solid[] => {
  const metal = random.pickItem([STEEL, STEEL, BRASS]);
  const sides = [-1, 1];
  return random.pickItem([
    sides.map(side =>
      createSlab([0.035, 0.13, 0.7], metal, {x: side * 0.26, z: -0.7}),
    ),
    [
      createSlab([0.55, 0.26, 0.6], color, {z: -0.58, cornerRadius: 0.22}),
      ...sides.map(side =>
        createDisc(0.07, 0.65, metal, {x: side * 0.33, z: -1.2}),
      ),
    ],
    sides.map(side => createDisc(0.08, 0.7, metal, {x: side * 0.33, z: -0.7})),
    [
      createSlab([0.07, 0.13, 0.7], metal, {y: -0.32, z: -0.7}),
      ...sides.map(side =>
        createSlab([0.11, 0.06, 0.6], metal, {
          x: side * 0.35,
          y: 0.25,
          z: -0.6,
        }),
      ),
    ],
  ]);
};

export const createCharger: ObjectFactory = random => {
  const color = pickPlastic(random, 0.5);
  const size: Vector = [
    random.sampleUniform(0.5, 0.8),
    random.sampleUniform(0.38, 1),
    random.sampleUniform(0.9, 1.8),
  ];
  const solids = [
    createSlab(size, paintBody(random, color, size), {
      cornerRadius: random.sampleUniform(0.1, 0.36),
      edgeRadius: random.sampleUniform(0.03, 0.14),
      taper: random.pickItem([0, 0, 0.06]),
    }),
  ];
  if (random.sampleBoolean(0.35)) {
    solids.push(
      createSlab([0.28, 0.14, 0.55], color, {z: size[2], cornerRadius: 0.1}),
    );
  }
  if (random.sampleBoolean(0.35)) {
    return {
      solids,
      support: 'wall',
      yawRad: random.sampleJitter(1.4),
      pitchRad: random.sampleJitter(0.8),
      rollRad: random.sampleJitter(0.15),
    };
  }
  return {
    solids: [...solids, ...createProngs(random, color)],
    support: 'table',
    yawRad: random.pickItem([-1, 1]) * random.sampleUniform(0.3, 2.8),
    pitchRad: random.sampleUniform(0.15, 1.3),
    rollRad: random.sampleJitter(random.pickItem([0.2, 2])),
  };
};
