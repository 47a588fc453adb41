import * as tf from '@tensorflow/tfjs-core';
// Registers the gradients, which the Node build of tfjs-core leaves out.
import '@tensorflow/tfjs-layers';
import {TRAINED_LABELS} from '../src/labels';
import {BOX_DELTA_COUNT} from '../src/model/head';

const HUBER_DELTA = 0.1;
const BOX_LOSS_WEIGHT = 0.5;

// The stock gradient of matMul passes transpose flags, for which the WASM backend
// has only a kernel about 20 times slower than an explicit transpose.
const getKernelGradient = (x: tf.Tensor, upstream: tf.Tensor) =>
  tf.transpose(tf.matMul(tf.transpose(upstream), x));

export const multiplyActivations = (x: tf.Tensor, kernel: tf.Tensor) =>
  tf.customGrad((_x, _kernel, save) => {
    (save as tf.GradSaveFunc)([x]);
    return {
      value: tf.matMul(x, kernel),
      gradFunc: (upstream, [savedX]) => [
        tf.matMul(upstream, tf.transpose(kernel)),
        getKernelGradient(savedX as tf.Tensor, upstream),
      ],
    };
  })(x, kernel);

/** Skips the gradient for `features`, which are frozen. */
export const multiplyFeatures = (features: tf.Tensor, kernel: tf.Tensor) =>
  tf.customGrad(() => ({
    value: tf.matMul(features, kernel),
    gradFunc: upstream => getKernelGradient(features, upstream),
  }))(kernel);

/** Focal loss on the labels, plus a Huber loss on the boxes of positive samples. */
export const computeLoss = (
  output: tf.Tensor,
  target: tf.Tensor,
): tf.Scalar => {
  const splitColumns = (matrix: tf.Tensor) =>
    tf.split(matrix, [TRAINED_LABELS.length, BOX_DELTA_COUNT], 1) as [
      tf.Tensor,
      tf.Tensor,
    ];
  const [logits, deltas] = splitColumns(output);
  const [targetLabels, targetDeltas] = splitColumns(target);
  const labelLoss = tf.mul(
    tf.squaredDifference(tf.sigmoid(logits), targetLabels),
    tf.sub(tf.softplus(logits), tf.mul(logits, targetLabels)),
  );
  const smoothError = tf.sqrt(
    tf.add(tf.squaredDifference(deltas, targetDeltas), HUBER_DELTA ** 2),
  );
  const boxLoss = tf.mul(
    tf.sub(smoothError, HUBER_DELTA),
    tf.mul(tf.sum(targetLabels, 1, true), BOX_LOSS_WEIGHT),
  );
  return tf.mean(tf.add(tf.sum(labelLoss, 1), tf.sum(boxLoss, 1)));
};
