import * as tf from '@tensorflow/tfjs-core';
import type {Box} from '../box';
import {TRAINED_LABELS} from '../labels';

export const BOX_DELTA_COUNT = 4;

/** Both heads output one logit per trained label, then the box deltas. */
export const HEAD_OUTPUT_COUNT = TRAINED_LABELS.length + BOX_DELTA_COUNT;

export type DenseLayer = {kernel: tf.Tensor2D; bias: tf.Tensor1D};

/** A multilayer perceptron with a ReLU between layers. */
export type Head = [DenseLayer, ...DenseLayer[]];

export const sigmoid = (logit: number): number => 1 / (1 + Math.exp(-logit));

/** `firstProduct` is the features times the first layer's kernel. */
export const completeHead = (
  [firstLayer, ...laterLayers]: Head,
  firstProduct: tf.Tensor,
  multiply: (a: tf.Tensor, b: tf.Tensor) => tf.Tensor = tf.matMul,
): tf.Tensor =>
  laterLayers.reduce(
    (x, {kernel, bias}) => tf.add(multiply(tf.relu(x), kernel), bias),
    tf.add(firstProduct, firstLayer.bias),
  );

export const runHead = (head: Head, features: tf.Tensor): tf.Tensor =>
  completeHead(head, tf.matMul(features, head[0].kernel));

/** The centre's offset in units of `box`, then the log of its size relative to `anchor`. */
export const encodeBoxDeltas = (box: Box, anchor: Box): number[] => [
  (box.x + box.w / 2 - anchor.x - anchor.w / 2) / box.w,
  (box.y + box.h / 2 - anchor.y - anchor.h / 2) / box.h,
  Math.log(box.w / anchor.w),
  Math.log(box.h / anchor.h),
];

export type Prediction = Box & {
  /** One probability per entry of `TRAINED_LABELS`. */
  scores: number[];
  confidence: number;
};

export const decodeHeadOutput = (
  output: Float32Array,
  anchor: Box,
): Prediction => {
  const scores = TRAINED_LABELS.map((_, index) => sigmoid(output[index] ?? 0));
  const [offsetX = 0, offsetY = 0, logWidth = 0, logHeight = 0] =
    output.subarray(TRAINED_LABELS.length);
  const w = anchor.w * Math.exp(logWidth);
  const h = anchor.h * Math.exp(logHeight);
  return {
    x: anchor.x + anchor.w / 2 + (offsetX - 0.5) * w,
    y: anchor.y + anchor.h / 2 + (offsetY - 0.5) * h,
    w,
    h,
    scores,
    confidence: Math.max(...scores),
  };
};
