import * as tf from '@tensorflow/tfjs-core';
import {completeHead, HEAD_OUTPUT_COUNT, type Head} from '../src/model/head';
import {computeLoss, multiplyActivations, multiplyFeatures} from './gradients';
import type {Random} from './random';
import type {Sample} from './samples';

export type FitOptions = {
  hiddenSizes: number[];
  epochCount: number;
  learningRate: number;
  weightDecay: number;
  dropoutRate: number;
};

const BATCH_SIZE = 256;
const WARMUP_STEP_COUNT = 100;
const STATISTICS_SAMPLE_COUNT = 4096;
const VARIANCE_FLOOR = 0.01;

/** Drawing a mask costs as much as a step, so steps share a few; their rows differ anyway. */
const DROPOUT_MASK_COUNT = 16;

class ScheduledAdam extends tf.AdamOptimizer {
  setLearningRate(learningRate: number) {
    this.learningRate = learningRate;
  }
}

const stackFeatures = (samples: Sample[]): tf.Tensor2D => {
  const featureCount = samples[0]?.features.length ?? 0;
  const values = new Float32Array(samples.length * featureCount);
  samples.forEach(({features}, row) =>
    values.set(features, row * featureCount),
  );
  return tf.tensor2d(values, [samples.length, featureCount]);
};

const drawUniform = (shape: number[], limit: number, random: Random) =>
  tf.randomUniform(
    shape,
    -limit,
    limit,
    'float32',
    random.sampleInteger(1, 2 ** 30),
  );

const createHead = (layerSizes: number[], random: Random) =>
  layerSizes.slice(1).map((outputSize, layerIndex) => {
    const inputSize = layerSizes[layerIndex] ?? 0;
    const limit = 1 / Math.sqrt(inputSize);
    return {
      kernel: tf.variable(drawUniform([inputSize, outputSize], limit, random)),
      bias: tf.variable(tf.zeros([outputSize])),
    };
  });

/** Moves the standardisation into the first layer, so that serving needs none. */
const foldStandardisation = (
  [{kernel, bias}, ...laterLayers]: Head,
  mean: tf.Tensor,
  scale: tf.Tensor,
): Head => {
  const scaledKernel = tf.mul<tf.Tensor2D>(kernel, tf.expandDims(scale, 1));
  const offset = tf.squeeze(tf.matMul(tf.expandDims(mean, 0), scaledKernel));
  return [{kernel: scaledKernel, bias: tf.sub(bias, offset)}, ...laterLayers];
};

/** AdamW with warm-up and cosine decay. */
export const fitHead = (
  samples: Sample[],
  options: FitOptions,
  random: Random,
  reportEpoch: (epochNumber: number, meanLoss: number) => void,
): Head => {
  const {mean, variance} = tf.moments(
    stackFeatures(
      random.shuffleItems(samples).slice(0, STATISTICS_SAMPLE_COUNT),
    ),
    0,
  );
  const scale = tf.rsqrt(tf.add(variance, VARIANCE_FLOOR));
  const scaledMasks = Array.from({length: DROPOUT_MASK_COUNT}, () =>
    tf.tidy(() =>
      tf.dropout(
        tf.tile(tf.expandDims(scale, 0), [BATCH_SIZE, 1]),
        options.dropoutRate,
        undefined,
        random.sampleInteger(1, 2 ** 30),
      ),
    ),
  );
  const layers = createHead(
    [mean.size, ...options.hiddenSizes, HEAD_OUTPUT_COUNT],
    random,
  );
  const head = layers as unknown as Head;
  const optimizer = new ScheduledAdam(options.learningRate, 0.9, 0.99);

  const runStep = (batch: Sample[], learningRate: number): number => {
    const features = tf.mul(
      tf.sub(stackFeatures(batch), mean),
      random.pickItem(scaledMasks),
    );
    const target = tf.tensor2d(batch.map(sample => sample.target));
    const {value, grads} = tf.variableGrads(
      () =>
        computeLoss(
          completeHead(
            head,
            multiplyFeatures(features, head[0].kernel),
            multiplyActivations,
          ),
          target,
        ),
      layers.flatMap(({kernel, bias}) => [kernel, bias]),
    );
    optimizer.setLearningRate(learningRate);
    optimizer.applyGradients(
      Object.entries(grads).map(([name, tensor]) => ({name, tensor})),
    );
    layers.forEach(({kernel}) =>
      kernel.assign(tf.mul(kernel, 1 - learningRate * options.weightDecay)),
    );
    return value.arraySync();
  };

  const batchCount = Math.floor(samples.length / BATCH_SIZE);
  for (let epoch = 0; epoch < options.epochCount; epoch++) {
    const shuffledSamples = random.shuffleItems(samples);
    let lossSum = 0;
    for (let batchIndex = 0; batchIndex < batchCount; batchIndex++) {
      const step = epoch * batchCount + batchIndex;
      const progress = step / (options.epochCount * batchCount);
      const learningRate =
        options.learningRate *
        Math.min(1, (step + 1) / WARMUP_STEP_COUNT) *
        (0.5 + Math.cos(Math.PI * progress) / 2);
      const start = batchIndex * BATCH_SIZE;
      lossSum += tf.tidy(() =>
        runStep(shuffledSamples.slice(start, start + BATCH_SIZE), learningRate),
      );
    }
    reportEpoch(epoch + 1, lossSum / batchCount);
  }
  optimizer.dispose();
  tf.dispose(scaledMasks);
  return foldStandardisation(head, mean, scale);
};
