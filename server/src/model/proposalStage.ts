import * as tf from '@tensorflow/tfjs-core';
import {getIou, suppressOverlaps, type Box} from '../box';
import {computeRows} from './computeRows';
import {
  completeHead,
  decodeHeadOutput,
  type Head,
  type Prediction,
} from './head';
import type {FeatureMaps} from './nanoDet';
import type {Size} from './rgbImage';

export const CELL_SIZE_PX = 8;
const ANCHOR_SIZE_PX = 48;
const MAX_CANDIDATE_IOU = 0.35;

/** The anchor of the cell at `cellIndex`, counted row by row. */
export const getCellAnchor = (cellIndex: number, size: Size): Box => {
  const columnCount = size.width / CELL_SIZE_PX;
  const centerXPx = ((cellIndex % columnCount) + 0.5) * CELL_SIZE_PX;
  const centerYPx = (Math.floor(cellIndex / columnCount) + 0.5) * CELL_SIZE_PX;
  return {
    x: (centerXPx - ANCHOR_SIZE_PX / 2) / size.width,
    y: (centerYPx - ANCHOR_SIZE_PX / 2) / size.height,
    w: ANCHOR_SIZE_PX / size.width,
    h: ANCHOR_SIZE_PX / size.height,
  };
};

const getLevels = (maps: FeatureMaps): tf.Tensor4D[] => [
  maps.backbone8,
  tf.concat([maps.backbone16, maps.head16], 3),
  tf.concat([maps.backbone32, maps.head32], 3),
];

const resizeToCells = (level: tf.Tensor4D, maps: FeatureMaps): tf.Tensor => {
  const [, rowCount, columnCount] = maps.backbone8.shape;
  return tf.reshape(
    tf.image.resizeBilinear(level, [rowCount, columnCount], false, true),
    [rowCount * columnCount, -1],
  );
};

/** The proposal head's input, one row per cell. */
export const getCellFeatures = (maps: FeatureMaps): tf.Tensor =>
  tf.concat(
    getLevels(maps).map(level => resizeToCells(level, maps)),
    1,
  );

/**
 * Equals `runHead(head, getCellFeatures(maps))`. The first layer and the resize
 * are both linear, so the layer runs at each level's own, lower resolution.
 */
export const runProposalHead = (head: Head, maps: FeatureMaps): tf.Tensor => {
  const levels = getLevels(maps);
  const kernels = tf.split(
    head[0].kernel,
    levels.map(level => level.shape[3]),
  );
  const products = levels.map((level, levelIndex) => {
    const [, rowCount, columnCount, channelCount] = level.shape;
    const product = tf.matMul(
      tf.reshape(level, [-1, channelCount]),
      kernels[levelIndex] as tf.Tensor,
    );
    return resizeToCells(
      tf.reshape<tf.Rank.R4>(product, [1, rowCount, columnCount, -1]),
      maps,
    );
  });
  return completeHead(head, tf.addN(products));
};

/** One prediction per cell, in cell order. */
export const predictCells = (
  head: Head,
  maps: FeatureMaps,
  size: Size,
): Prediction[] =>
  computeRows(() => runProposalHead(head, maps)).map((output, cellIndex) =>
    decodeHeadOutput(output, getCellAnchor(cellIndex, size)),
  );

export const selectCandidates = (
  predictions: Prediction[],
  {maxCount, minConfidence}: {maxCount: number; minConfidence: number},
): Prediction[] =>
  suppressOverlaps(
    predictions.filter(
      ({confidence, x, y, w, h}) =>
        confidence >= minConfidence &&
        [x + w / 2, y + h / 2].every(center => center > 0 && center < 1),
    ),
    (kept, candidate) => getIou(kept, candidate) > MAX_CANDIDATE_IOU,
    maxCount,
  );
