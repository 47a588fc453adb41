import type {Random} from '../../random';
import {pickPlastic, scaleColor, type Color} from '../colors';
import {
  isInRectangle,
  isInRing,
  isOnSpoke,
  isOnStripe,
  isOnText,
} from '../patterns';
import {
  createDisc,
  mountOnCeiling,
  type ObjectFactory,
  type Paint,
} from '../solid';

type Mask = (x: number, y: number) => boolean;

/** The sounder and smoke openings on the front face. */
const pickFaceOpenings = (random: Random, radius: number): Mask => {
  const period = random.sampleUniform(0.07, 0.14);
  const spokeCount = random.sampleInteger(10, 44);
  const ringRadius = radius * random.sampleUniform(0.45, 0.8);
  const ringWidth = random.sampleUniform(0.05, 0.2);
  const centerX = random.sampleJitter(0.6) * radius;
  const centerY = random.sampleJitter(0.6) * radius;
  const patchRadius = radius * random.sampleUniform(0.22, 0.42);
  const isInPatch: Mask = (x, y) =>
    isInRing(x - centerX, y - centerY, 0, patchRadius);
  const isInBand: Mask = (x, y) =>
    isInRing(x, y, ringRadius, ringRadius + ringWidth);
  return random.pickItem<Mask>([
    (x, y) => isInBand(x, y) && isOnSpoke(x, y, spokeCount, 0.5),
    (x, y) => isInBand(x, y) && isOnSpoke(x, y, 6, 0.85),
    (x, y) => isInPatch(x, y) && isOnStripe(x + y / 2, period, 0.45),
    (x, y) =>
      isInPatch(x, y) &&
      isOnStripe(Math.hypot(x - centerX, y - centerY), period, 0.45),
    (x, y) =>
      isInPatch(x, y) &&
      isOnStripe(x, period, 0.5) &&
      isOnStripe(y, period, 0.5),
    (x, y) =>
      isInRing(x, y, ringRadius * 0.6, ringRadius + ringWidth) &&
      isOnStripe(Math.hypot(x, y), period, 0.4) &&
      isOnSpoke(x, y, 4, 0.7),
    () => false,
  ]);
};

const paintHousing = (
  random: Random,
  color: Color,
  radius: number,
  depth: number,
  hasSideSlots: boolean,
): Paint => {
  const openingColor = scaleColor(color, random.sampleUniform(0.08, 0.5));
  const isOpening = pickFaceOpenings(random, radius);
  const slotCount = random.pickItem([6, 8, 12, 20, 32, 48]);
  const slotDutyCycle = slotCount < 16 ? 0.85 : 0.55;
  const slotPeriod = depth * random.pickItem([1, 1, 0.25]);
  const slotStart = depth * random.sampleUniform(0.1, 0.4);
  const ledX = random.sampleJitter(0.7) * radius;
  const ledColor = random.pickItem<Color>([[0.9, 0.1, 0.1], openingColor]);
  const textY = random.sampleBoolean(0.6)
    ? random.sampleJitter(0.7) * radius
    : Infinity;
  return (x, y, z) => {
    if (z < depth * 0.85) {
      const isSlot =
        hasSideSlots &&
        z > slotStart &&
        z < slotStart + depth * 0.45 &&
        isOnStripe(z - slotStart, slotPeriod, 0.6) &&
        isOnSpoke(x, y, slotCount, slotDutyCycle);
      return isSlot ? openingColor : color;
    }
    if (isInRing(x - ledX, y - radius * 0.45, 0, 0.04)) {
      return ledColor;
    }
    if (isInRectangle(x, y - textY, 0.28, 0.08) && isOnText(x, y, 0.1)) {
      return scaleColor(color, 0.6);
    }
    return isOpening(x, y) ? openingColor : color;
  };
};

export const createSmokeDetector: ObjectFactory = random => {
  const color = pickPlastic(random, 0.96);
  const baseDepth = random.sampleUniform(0.1, 0.25);
  const bodyDepth = random.sampleUniform(0.25, 0.55);
  const bodyRadius = random.sampleUniform(0.9, 1.03);
  const hasChamber = random.sampleBoolean(0.45);
  const chamberRadius = random.sampleUniform(0.42, 0.7);
  const chamberDepth = hasChamber ? random.sampleUniform(0.15, 0.4) : 0;
  const hasSideSlots = !hasChamber && random.sampleBoolean(0.85);
  const solids = [
    createDisc(random.sampleUniform(0.9, 1.05), baseDepth, color),
    createDisc(
      bodyRadius,
      bodyDepth,
      paintHousing(random, color, 0.9, bodyDepth, hasSideSlots),
      {
        z: baseDepth - 0.01,
        edgeRadius: bodyDepth * random.sampleUniform(0.15, 0.5),
        taper: random.sampleUniform(0, 0.4),
      },
    ),
  ];
  const frontZ = baseDepth + bodyDepth - 0.03;
  if (hasChamber) {
    solids.push(
      createDisc(
        chamberRadius,
        chamberDepth,
        paintHousing(random, color, chamberRadius, chamberDepth, true),
        {z: frontZ, edgeRadius: 0.05, taper: random.sampleUniform(0, 0.35)},
      ),
    );
  }
  const buttonOffset = hasChamber ? 0 : 0.5;
  if (random.sampleBoolean(0.7)) {
    solids.push(
      createDisc(
        random.sampleUniform(0.1, 0.33),
        0.06,
        scaleColor(color, random.sampleUniform(0.75, 1)),
        {
          x: random.sampleJitter(buttonOffset),
          y: random.sampleJitter(buttonOffset),
          z: frontZ + chamberDepth,
        },
      ),
    );
  }
  return mountOnCeiling(random, solids);
};
