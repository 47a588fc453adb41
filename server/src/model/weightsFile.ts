import * as tf from '@tensorflow/tfjs-core';
import {readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {TrainedLabel} from '../labels';
import type {Head} from './head';

export const WEIGHTS_DIRECTORY = path.join(
  import.meta.dirname,
  '../../weights',
);

export type HeadName = 'proposal' | 'crop';

/** Per label, the raw score that is reported as `MIN_CONFIDENCE`. */
export type Cutoffs = Record<TrainedLabel, number>;

export const writeHead = async (basePath: string, head: Head) => {
  const {data, specs} = await tf.io.encodeWeights(
    head.flatMap(({kernel, bias}, layerIndex) => [
      {name: `kernel${layerIndex}`, tensor: kernel},
      {name: `bias${layerIndex}`, tensor: bias},
    ]),
  );
  await writeFile(`${basePath}.bin`, new Uint8Array(data));
  await writeFile(`${basePath}.json`, JSON.stringify(specs));
};

export const readHead = async (basePath: string): Promise<Head> => {
  const specs = JSON.parse(await readFile(`${basePath}.json`, 'utf8'));
  const tensors = tf.io.decodeWeights(
    new Uint8Array(await readFile(`${basePath}.bin`)).buffer,
    specs,
  );
  return Array.from({length: specs.length / 2}, (_, layerIndex) => ({
    kernel: tensors[`kernel${layerIndex}`],
    bias: tensors[`bias${layerIndex}`],
  })) as Head;
};

export const writeCutoffs = (directory: string, cutoffs: Cutoffs) =>
  writeFile(path.join(directory, 'cutoffs.json'), JSON.stringify(cutoffs));

export const readCutoffs = async (directory: string): Promise<Cutoffs> =>
  JSON.parse(await readFile(path.join(directory, 'cutoffs.json'), 'utf8'));
