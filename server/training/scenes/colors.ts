import type {Random} from '../random';

/** Red, green and blue in 0–1. */
export type Color = [number, number, number];

export const BLACK: Color = [0.04, 0.04, 0.04];
export const STEEL: Color = [0.66, 0.66, 0.64];
export const BRASS: Color = [0.72, 0.57, 0.25];

export const scaleColor = ([r, g, b]: Color, factor: number): Color => [
  r * factor,
  g * factor,
  b * factor,
];

export const pickWhite = (random: Random): Color => {
  const warmth = random.sampleBoolean(0.25)
    ? random.sampleUniform(0.05, 0.22)
    : 0.01;
  return scaleColor(
    [1, 1 - warmth / 3, 1 - warmth],
    random.sampleUniform(0.85, 1),
  );
};

export const pickDark = (random: Random): Color =>
  scaleColor([1, 1, 1.05], random.sampleUniform(0.05, 0.22));

export const pickWood = (random: Random): Color =>
  scaleColor(
    [1, random.sampleUniform(0.5, 0.78), random.sampleUniform(0.25, 0.45)],
    random.sampleUniform(0.2, 0.85),
  );

export const pickSaturated = (random: Random): Color => [
  random.sampleUniform(0.05, 0.95),
  random.sampleUniform(0.05, 0.85),
  random.sampleUniform(0.05, 0.9),
];

export const pickAnyColor = (random: Random): Color =>
  random.pickItem([
    pickWhite(random),
    pickDark(random),
    pickWood(random),
    pickSaturated(random),
    random.pickItem([STEEL, BRASS]),
  ]);

export const pickPlastic = (random: Random, whiteProbability: number): Color =>
  random.sampleBoolean(whiteProbability)
    ? pickWhite(random)
    : random.pickItem([
        pickDark(random),
        pickDark(random),
        pickAnyColor(random),
      ]);
