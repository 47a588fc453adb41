import type {Random} from '../../random';
import {
  BLACK,
  pickAnyColor,
  pickDark,
  pickPlastic,
  pickWhite,
  type Color,
} from '../colors';
import {isInRectangle, isInRing, isOnSpoke, isOnText} from '../patterns';
import {
  createDisc,
  createSlab,
  mountOnWall,
  standOnTable,
  type ObjectFactory,
  type Paint,
} from '../solid';

const paintDial = (random: Random, radius: number): Paint => {
  const [faceColor, inkColor] = random.sampleBoolean(0.82)
    ? [pickWhite(random), BLACK]
    : [pickDark(random), pickWhite(random)];
  const hands = [0.25, 0.38].map(halfLength => ({
    angleRad: random.sampleUniform(0, 2 * Math.PI),
    halfLength: halfLength * radius,
  }));
  const handHalfWidth = random.sampleUniform(0.018, 0.04);
  const hasNumerals = random.sampleBoolean(0.7);
  return (x, y) => {
    const isHand = hands.some(({angleRad, halfLength}) =>
      isInRectangle(
        x * Math.cos(angleRad) + y * Math.sin(angleRad) - halfLength * 0.8,
        y * Math.cos(angleRad) - x * Math.sin(angleRad),
        halfLength,
        handHalfWidth,
      ),
    );
    const isHourMark =
      isInRing(x, y, radius * 0.66, radius * 0.87) &&
      isOnSpoke(x, y, 12, hasNumerals ? 0.45 : 0.12) &&
      (!hasNumerals || isOnText(x, y, 0.14));
    const isMinuteMark =
      isInRing(x, y, radius * 0.9, radius * 0.95) && isOnSpoke(x, y, 60, 0.3);
    return isHand || isHourMark || isMinuteMark ? inkColor : faceColor;
  };
};

export const createAnalogClock: ObjectFactory = random => {
  const color = pickAnyColor(random);
  const dialRadius = random.sampleUniform(0.74, 0.95);
  const isAlarmClock = random.sampleBoolean(0.3);
  const depth = isAlarmClock ? 0.6 : 0.18;
  const cornerRadius = random.pickItem([1, 1, 1, 1, 0.2]);
  const solids = [
    createSlab([1, 1, depth], color, {cornerRadius, edgeRadius: 0.07}),
    createDisc(dialRadius, 1, paintDial(random, dialRadius), {
      z: depth - 0.07,
      isCutout: true,
    }),
  ];
  if (!isAlarmClock) {
    return mountOnWall(random, solids);
  }
  const bellsAndFeet = [-0.62, 0.62].flatMap(x => [
    createDisc(0.36, 0.6, color, {x, y: -1.05, edgeRadius: 0.25}),
    createSlab([0.06, 0.2, 0.12], color, {x, y: 0.95, z: 0.3}),
  ]);
  return standOnTable(
    random,
    cornerRadius === 1 ? [...solids, ...bellsAndFeet] : solids,
  );
};

/** Seven-segment geometry: centre and half-size in a digit of ±1 by ±1. */
const SEGMENTS = [
  [0, -0.9, 0.7, 0.1],
  [0.8, -0.45, 0.2, 0.4],
  [0.8, 0.45, 0.2, 0.4],
  [0, 0.9, 0.7, 0.1],
  [-0.8, 0.45, 0.2, 0.4],
  [-0.8, -0.45, 0.2, 0.4],
  [0, 0, 0.7, 0.1],
] as const;
const DIGIT_SEGMENT_MASKS = [63, 6, 91, 79, 102, 109, 125, 7, 127, 111];

export const createDigitalClock: ObjectFactory = random => {
  const halfHeight = random.sampleUniform(0.36, 0.6);
  const [panelColor, digitColor] = random.pickItem<[Color, Color]>([
    [BLACK, [1, 0.15, 0.1]],
    [BLACK, [0.3, 1, 0.4]],
    [BLACK, [0.4, 0.7, 1]],
    [BLACK, [1, 1, 1]],
    [[0.6, 0.66, 0.58], BLACK],
  ]);
  const scale = random.sampleUniform(0.65, 1.05);
  const digits = [-0.56, -0.22, 0.22, 0.56].map((centerX, digitIndex) => ({
    centerX,
    mask: random.pickItem(digitIndex === 0 ? [0, 6, 63] : DIGIT_SEGMENT_MASKS),
  }));
  const isLit = (x: number, y: number) =>
    isInRectangle(x, Math.abs(y) - 0.09, 0.025, 0.025) ||
    digits.some(({centerX, mask}) =>
      SEGMENTS.some(
        ([segmentX, segmentY, segmentHalfWidth, segmentHalfHeight], bit) =>
          mask & (1 << bit) &&
          isInRectangle(
            (x - centerX) / 0.13 - segmentX,
            y / 0.25 - segmentY,
            segmentHalfWidth,
            segmentHalfHeight,
          ),
      ),
    );
  const depth = random.sampleUniform(0.4, 1.1);
  return standOnTable(random, [
    createSlab([1, halfHeight, depth], pickPlastic(random, 0.35), {
      cornerRadius: random.sampleUniform(0.08, 0.3),
      edgeRadius: 0.06,
    }),
    createSlab(
      [0.86, halfHeight - 0.08, 0.04],
      (x, y) => (isLit(x / scale, y / scale) ? digitColor : panelColor),
      {z: depth - 0.02, isEmissive: true},
    ),
  ]);
};
