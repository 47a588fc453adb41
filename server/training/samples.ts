import {getArea, getIntersectionArea, getIou, type Box} from '../src/box';
import {computeRows} from '../src/model/computeRows';
import {getCropFeatures, getCropRegion} from '../src/model/cropStage';
import {TRAINED_LABELS} from '../src/labels';
import {
  encodeBoxDeltas,
  HEAD_OUTPUT_COUNT,
  type Prediction,
} from '../src/model/head';
import type {FeatureMaps, NanoDet} from '../src/model/nanoDet';
import {
  CELL_SIZE_PX,
  getCellAnchor,
  getCellFeatures,
} from '../src/model/proposalStage';
import {
  hasTrainedLabel,
  IGNORE_LABEL,
  type LabelledBox,
} from './photoDirectory';
import type {Random} from './random';
import type {Scene} from './scenes/backgrounds';

/** `target` has a head's output layout, with 0 or 1 for each logit. */
export type Sample = {features: Float32Array; target: number[]};

const TILE_SIDE_PX = 256;

/** The size at which the proposal stage sees a scene. */
export const TILE_SIZE = {width: TILE_SIDE_PX, height: TILE_SIDE_PX};

const CELL_SIDE = CELL_SIZE_PX / TILE_SIDE_PX;
const POSITIVE_CELLS_PER_OBJECT = 6;
const NEGATIVE_CELLS_PER_SCENE = 30;
const MIN_POSITIVE_IOU = 0.45;
const MAX_NEGATIVE_IOU = 0.25;

const BACKGROUND_TARGET = Array<number>(HEAD_OUTPUT_COUNT).fill(0);

const createTarget = (box: LabelledBox, anchor: Box): number[] => [
  ...TRAINED_LABELS.map(label => Number(label === box.label)),
  ...encodeBoxDeltas(box, anchor),
];

/** Whether the anchor's centre is in the central `fraction` of `box`, or within `minCells` of its centre. */
const isNearCenter = (
  anchor: Box,
  box: Box,
  fraction: number,
  minCells: number,
): boolean =>
  Math.abs(anchor.x + anchor.w / 2 - box.x - box.w / 2) <=
    Math.max((fraction * box.w) / 2, minCells * CELL_SIDE) &&
  Math.abs(anchor.y + anchor.h / 2 - box.y - box.h / 2) <=
    Math.max((fraction * box.h) / 2, minCells * CELL_SIDE);

const CELLS = Array.from({length: 1 / CELL_SIDE ** 2}, (_, cellIndex) => ({
  cellIndex,
  anchor: getCellAnchor(cellIndex, TILE_SIZE),
}));

/** With `predictions`, the negatives are the cells that score highest; without, random cells. */
export const sampleCells = (
  maps: FeatureMaps,
  boxes: LabelledBox[],
  predictions: Prediction[],
  random: Random,
): Sample[] => {
  const cells = random.shuffleItems(CELLS);
  const positives = boxes.filter(hasTrainedLabel).flatMap(box =>
    cells
      .filter(({anchor}) => isNearCenter(anchor, box, 0.4, 0.6))
      .slice(0, POSITIVE_CELLS_PER_OBJECT)
      .map(({cellIndex, anchor}) => ({
        cellIndex,
        target: createTarget(box, anchor),
      })),
  );
  const isBackground = (anchor: Box) =>
    boxes.every(box =>
      box.label === IGNORE_LABEL
        ? !isNearCenter(anchor, box, 1, 1.3)
        : !hasTrainedLabel(box) || !isNearCenter(anchor, box, 0.8, 1.3),
    );
  const getScore = ({cellIndex}: {cellIndex: number}) =>
    predictions[cellIndex]?.confidence ?? 0;
  const negatives = cells
    .filter(({anchor}) => isBackground(anchor))
    .sort((a, b) => getScore(b) - getScore(a))
    .slice(0, NEGATIVE_CELLS_PER_SCENE)
    .map(({cellIndex}) => ({cellIndex, target: BACKGROUND_TARGET}));

  const rows = computeRows(() => getCellFeatures(maps));
  return [...positives, ...negatives].map(({cellIndex, target}) => ({
    features: new Float32Array(rows[cellIndex] ?? []),
    target,
  }));
};

/** Whether most of `candidate` lies in an ignored region, or it matches one. */
export const isIgnored = (candidate: Box, boxes: LabelledBox[]): boolean =>
  boxes.some(
    box =>
      box.label === IGNORE_LABEL &&
      (getIou(box, candidate) > MAX_NEGATIVE_IOU ||
        getIntersectionArea(box, candidate) > getArea(candidate) / 2),
  );

/** Undefined for a candidate that is neither clearly an object nor background. */
const getCropTarget = (candidate: Box, region: Box, boxes: LabelledBox[]) => {
  const objects = boxes.filter(hasTrainedLabel);
  const match = objects.find(box => getIou(box, candidate) >= MIN_POSITIVE_IOU);
  if (match) {
    return createTarget(match, region);
  }
  const isAmbiguous =
    isIgnored(candidate, boxes) ||
    objects.some(box => getIou(box, candidate) > MAX_NEGATIVE_IOU);
  return isAmbiguous ? undefined : BACKGROUND_TARGET;
};

const perturbBox = (box: Box, random: Random): Box => {
  const w = box.w * Math.exp(random.sampleJitter(0.35));
  const h = box.h * Math.exp(random.sampleJitter(0.35));
  return {
    x: box.x + (box.w - w) / 2 + box.w * random.sampleJitter(0.18),
    y: box.y + (box.h - h) / 2 + box.h * random.sampleJitter(0.18),
    w,
    h,
  };
};

/** Crops of the proposal stage's candidates and of every labelled object. */
export const sampleCrops = async (
  nanoDet: NanoDet,
  {image, boxes}: Scene,
  proposals: Box[],
  random: Random,
): Promise<Sample[]> => {
  const candidates = [
    ...proposals,
    ...boxes.map(box => perturbBox(box, random)),
  ];
  const samples: Sample[] = [];
  for (const candidate of candidates) {
    const region = getCropRegion(candidate, image);
    const target = getCropTarget(candidate, region, boxes);
    if (target) {
      const features = await getCropFeatures(nanoDet, image, region);
      samples.push({features, target});
    }
  }
  return samples;
};
