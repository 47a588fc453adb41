import {
  BLACK,
  BRASS,
  pickAnyColor,
  pickDark,
  pickPlastic,
  pickWhite,
  pickWood,
  scaleColor,
  STEEL,
} from '../colors';
import {isInRectangle, isInRing, isOnText, paintPicture} from '../patterns';
import {
  createDisc,
  createSlab,
  mountOnCeiling,
  mountOnWall,
  standOnTable,
  type ObjectFactory,
} from '../solid';

const createCeilingLight: ObjectFactory = random => {
  const domeDepth = random.pickItem([0.1, random.sampleUniform(0.4, 1.2)]);
  return mountOnCeiling(random, [
    createDisc(1, 0.1, random.pickItem([pickWhite(random), STEEL, BRASS])),
    createDisc(
      random.sampleUniform(0.6, 0.95),
      domeDepth,
      scaleColor(pickWhite(random), 1.3),
      {z: 0.08 - domeDepth / 2, edgeRadius: domeDepth / 2, isEmissive: true},
    ),
  ]);
};

const createDish: ObjectFactory = random => {
  const color = pickPlastic(random, 0.6);
  const rimColor = random.pickItem([color, pickAnyColor(random)]);
  const depth = random.sampleLogUniform(0.15, 1.6);
  return {
    ...mountOnCeiling(random, [
      createDisc(1, depth, (x, y) =>
        isInRing(x, y, 0.85, 0.95) ? rimColor : color,
      ),
      createDisc(random.sampleUniform(0.6, 0.9), 3, color, {
        z: 0.05,
        edgeRadius: 0.3,
        isCutout: true,
      }),
    ]),
    pitchRad: -random.sampleUniform(0, 1.2),
  };
};

const createKnob: ObjectFactory = random => {
  const color = random.pickItem([STEEL, BRASS, pickWood(random), BLACK]);
  return mountOnWall(random, [
    createDisc(0.8, 0.12, color),
    createDisc(0.3, 0.8, color),
    createSlab([random.pickItem([0.7, 1.6]), 0.5, 0.6], color, {
      z: 0.6,
      cornerRadius: 0.5,
      edgeRadius: 0.28,
    }),
  ]);
};

const createScreen: ObjectFactory = (random, picture) => {
  const glare = paintPicture(picture, 3);
  const brightness = random.sampleUniform(0.03, 0.3);
  return mountOnWall(random, [
    createSlab([1, 0.6, 0.08], pickDark(random)),
    createSlab([0.96, 0.55, 0.09], (x, y, z) =>
      scaleColor(glare(x, y, z), brightness),
    ),
    createSlab([random.pickItem([0.05, 0.3]), 0.08, 0.1], BLACK, {y: 0.64}),
  ]);
};

const createPanelDoor: ObjectFactory = random => {
  const color = random.pickItem([pickWood(random), pickWhite(random)]);
  const halfWidth = random.sampleUniform(0.5, 1);
  return mountOnWall(random, [
    createSlab([halfWidth, 1, 0.08], color),
    createSlab([halfWidth - 0.18, 0.82, 1], color, {z: 0.04, isCutout: true}),
    createSlab([0.03, random.pickItem([0.03, 0.2]), 0.2], STEEL, {
      x: halfWidth - 0.09,
    }),
  ]);
};

const createPackage: ObjectFactory = random => {
  const [color, inkColor] = [pickAnyColor(random), pickAnyColor(random)];
  const lineHeight = random.sampleUniform(0.12, 0.4);
  const halfWidth = random.sampleUniform(0.35, 1);
  const depth = random.sampleLogUniform(0.05, 1.2);
  return standOnTable(random, [
    createSlab([halfWidth, 1, depth], (x, y) =>
      isInRectangle(x, y, halfWidth * 0.8, 0.7) && isOnText(x, y, lineHeight)
        ? inkColor
        : color,
    ),
  ]);
};

/** Arbitrary shapes, so that the renderer's look alone does not predict a label. */
const createAssembly: ObjectFactory = random => {
  const colors = [pickAnyColor(random), pickPlastic(random, 0.6)];
  const solids = Array.from({length: random.sampleInteger(2, 5)}, () => {
    const halfWidth = random.sampleLogUniform(0.08, 1);
    const halfHeight = random.sampleLogUniform(0.08, 1);
    const depth = random.sampleLogUniform(0.15, 1.2);
    const cornerRadius =
      Math.min(halfWidth, halfHeight) * random.pickItem([0.1, 1, 1]);
    return createSlab([halfWidth, halfHeight, depth], random.pickItem(colors), {
      x: random.sampleJitter(0.6),
      y: random.sampleJitter(0.6),
      cornerRadius,
      edgeRadius: Math.min(cornerRadius, depth / 2),
    });
  });
  return random.pickItem([mountOnWall, standOnTable])(random, solids);
};

/** Objects that resemble a hiding place and must get no box. */
export const DISTRACTOR_FACTORIES = [
  createCeilingLight,
  createDish,
  createKnob,
  createScreen,
  createPanelDoor,
  createPackage,
  createAssembly,
  createAssembly,
];
