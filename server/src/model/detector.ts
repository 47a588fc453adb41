import * as tf from '@tensorflow/tfjs-core';
import path from 'node:path';
import {clipBox, type Detection} from '../box';
import {detectCocoObjects} from './cocoObjects';
import {classifyCandidate} from './cropStage';
import {TRAINED_LABELS, type TrainedLabel} from '../labels';
import {type Head, type Prediction} from './head';
import {
  createInput,
  extractFeatures,
  loadNanoDet,
  MAX_STRIDE_PX,
  type NanoDet,
} from './nanoDet';
import {predictCells, selectCandidates} from './proposalStage';
import {fromRegionCoordinates, resampleRegion, type RgbImage} from './rgbImage';
import {readHead} from './weightsFile';

export type Networks = {nanoDet: NanoDet; proposalHead: Head; cropHead: Head};

/** Uncalibrated results, before non-maximum suppression. */
export type RawDetections = {
  trained: (Detection & {label: TrainedLabel})[];
  coco: Detection[];
};

/** The first pass finds small objects, and the second those that fill the frame. */
const PASS_LONG_SIDES_PX = [512, 256];

/** Each candidate costs a NanoDet pass on its crop, so this bounds the latency. */
const CANDIDATE_LIMITS = {maxCount: 12, minConfidence: 0.1};

/** The proposal stage's share in the geometric mean of both stages' scores. */
const PROPOSAL_SCORE_WEIGHT = 1 / 3;

export const loadNetworks = async (directory: string): Promise<Networks> => ({
  nanoDet: await loadNanoDet(),
  proposalHead: await readHead(path.join(directory, 'proposal')),
  cropHead: await readHead(path.join(directory, 'crop')),
});

const runPass = async (
  {nanoDet, proposalHead}: Networks,
  image: RgbImage,
  longSidePx: number,
) => {
  const scale = longSidePx / Math.max(image.width, image.height);
  const getPaddedSide = (sidePx: number) =>
    Math.ceil(Math.max(1, Math.round(sidePx * scale)) / MAX_STRIDE_PX) *
    MAX_STRIDE_PX;
  const size = {
    width: getPaddedSide(image.width),
    height: getPaddedSide(image.height),
  };
  const region = {
    x: 0,
    y: 0,
    w: size.width / (image.width * scale),
    h: size.height / (image.height * scale),
  };
  const input = await resampleRegion(image, region, size);
  const maps = tf.tidy(() => extractFeatures(nanoDet, createInput(input)));
  const predictions = predictCells(proposalHead, maps, size);
  const cocoDetections = detectCocoObjects(nanoDet, maps);
  tf.dispose(maps);
  return {
    predictions: predictions.map(prediction => ({
      ...prediction,
      ...fromRegionCoordinates(prediction, region),
    })),
    cocoDetections: cocoDetections.map(detection => ({
      ...detection,
      ...clipBox(fromRegionCoordinates(detection, region)),
    })),
  };
};

const combineStages = (candidate: Prediction, refined: Prediction) => ({
  ...clipBox(refined),
  label: TRAINED_LABELS[
    refined.scores.indexOf(refined.confidence)
  ] as TrainedLabel,
  confidence:
    candidate.confidence ** PROPOSAL_SCORE_WEIGHT *
    refined.confidence ** (1 - PROPOSAL_SCORE_WEIGHT),
});

export const detectObjects = async (
  networks: Networks,
  image: RgbImage,
): Promise<RawDetections> => {
  // Concurrent, so that sharp resamples the next input while this thread runs NanoDet.
  const passes = await Promise.all(
    PASS_LONG_SIDES_PX.map(longSidePx => runPass(networks, image, longSidePx)),
  );
  const candidates = selectCandidates(
    passes.flatMap(pass => pass.predictions),
    CANDIDATE_LIMITS,
  );
  const {nanoDet, cropHead} = networks;
  const crops = await Promise.all(
    candidates.map(async candidate => ({
      candidate,
      refined: await classifyCandidate(nanoDet, cropHead, image, candidate),
    })),
  );
  // The passes omit the NanoDet head that finds small clocks; the crops run it.
  const smallClocks = crops.map(({refined}) => ({
    ...clipBox(refined),
    label: 'clock',
    confidence: refined.cocoClockScore,
  }));
  return {
    trained: crops.map(({candidate, refined}) =>
      combineStages(candidate, refined),
    ),
    coco: [...passes.flatMap(pass => pass.cocoDetections), ...smallClocks],
  };
};
