import * as tf from '@tensorflow/tfjs-core';

/**
 * Runs `compute`, frees its tensors and returns one view per row of the last axis.
 * The values are read outside `tf.tidy`, which would visit every element of an array.
 */
export const computeRows = (compute: () => tf.Tensor): Float32Array[] => {
  const tensor = tf.tidy(compute);
  const values = tensor.dataSync<'float32'>();
  const rowLength = tensor.shape.at(-1) ?? 1;
  tensor.dispose();
  return Array.from({length: values.length / rowLength}, (_, row) =>
    values.subarray(row * rowLength, (row + 1) * rowLength),
  );
};

export const computeVector = (compute: () => tf.Tensor): Float32Array =>
  computeRows(() => tf.reshape(compute(), [-1]))[0] as Float32Array;
