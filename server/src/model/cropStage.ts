import * as tf from '@tensorflow/tfjs-core';
import type {Box} from '../box';
import {COCO_CLASS_INDEXES} from '../labels';
import {computeVector} from './computeRows';
import {
  decodeHeadOutput,
  runHead,
  sigmoid,
  type Head,
  type Prediction,
} from './head';
import {
  COCO_CLASS_COUNT,
  createInput,
  extractFeatures,
  predictCoco,
  runHead8,
  type NanoDet,
} from './nanoDet';
import {resampleRegion, type RgbImage, type Size} from './rgbImage';

const CROP_SIZE = {width: 96, height: 96};

/** The crop's side over the candidate's side. */
const CONTEXT_RATIO = 1.6;

/** Limits how far the square crop distorts an elongated candidate. */
const MAX_STRETCH_RATIO = 1.5;

export const getCropRegion = (candidate: Box, size: Size): Box => {
  const aspectRatio = size.width / size.height;
  const w =
    CONTEXT_RATIO *
    Math.max(candidate.w, candidate.h / aspectRatio / MAX_STRETCH_RATIO);
  const h =
    CONTEXT_RATIO *
    Math.max(candidate.h, (candidate.w * aspectRatio) / MAX_STRETCH_RATIO);
  return {
    x: candidate.x + (candidate.w - w) / 2,
    y: candidate.y + (candidate.h - h) / 2,
    w,
    h,
  };
};

const poolToGrid = (map: tf.Tensor4D): tf.Tensor4D =>
  tf.avgPool(map, map.shape[1] / 3, map.shape[1] / 3, 'valid');

const sliceCenter = (map: tf.Tensor4D, marginCells: number): tf.Tensor4D => {
  const sideCells = map.shape[1] - 2 * marginCells;
  return tf.slice(
    map,
    [0, marginCells, marginCells, 0],
    [1, sideCells, sideCells, -1],
  );
};

/** The crop head's input: NanoDet's COCO logits and features of `region` at a fixed scale. */
export const getCropFeatures = async (
  nanoDet: NanoDet,
  image: RgbImage,
  region: Box,
): Promise<Float32Array> => {
  const crop = await resampleRegion(image, region, CROP_SIZE);
  return computeVector(() => {
    const maps = extractFeatures(nanoDet, createInput(crop));
    // NanoDet recognises an object of the crop's scale at stride 8. The extra
    // margin of one cell absorbs the convolution's padding.
    const head8 = sliceCenter(runHead8(nanoDet, sliceCenter(maps.neck8, 3)), 1);
    const cocoOutput = tf.max(predictCoco(nanoDet, 'head8', head8), [0, 1, 2]);
    const parts = [
      tf.slice(cocoOutput, 0, COCO_CLASS_COUNT),
      tf.avgPool(head8, 2, 2, 'valid'),
      poolToGrid(maps.backbone8),
      poolToGrid(maps.backbone16),
      tf.max(sliceCenter(maps.backbone8, 3), [1, 2]),
      tf.max(sliceCenter(maps.backbone16, 1), [1, 2]),
      tf.mean(sliceCenter(maps.head16, 2), [1, 2]),
      sliceCenter(maps.backbone32, 1),
      sliceCenter(maps.head32, 1),
    ];
    return tf.concat(parts.map(part => tf.reshape(part, [-1])));
  });
};

export const classifyCandidate = async (
  nanoDet: NanoDet,
  head: Head,
  image: RgbImage,
  candidate: Box,
): Promise<Prediction & {cocoClockScore: number}> => {
  const region = getCropRegion(candidate, image);
  const features = await getCropFeatures(nanoDet, image, region);
  const output = computeVector(() =>
    runHead(head, tf.tensor2d(features, [1, features.length])),
  );
  return {
    ...decodeHeadOutput(output, region),
    cocoClockScore: sigmoid(features[COCO_CLASS_INDEXES.clock] ?? -Infinity),
  };
};
