import {loadGraphModelSync} from '@tensorflow/tfjs-converter';
import * as tf from '@tensorflow/tfjs-core';
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {runHead} from './head';
import {
  createInput,
  extractFeatures,
  loadNanoDet,
  predictCoco,
  readNanoDetFile,
  runHead8,
} from './nanoDet';
import {getCellFeatures, runProposalHead} from './proposalStage';

const nanoDet = await loadNanoDet();

const getMaxDifference = (a, b) => tf.max(tf.abs(tf.sub(a, b))).arraySync();
const createNoise = shape => tf.randomNormal(shape, 0, 1, 'float32', 1);

test('createInput standardises a pixel in BGR order', () => {
  const input = createInput({
    width: 1,
    height: 1,
    pixels: Uint8Array.of(255, 0, 0),
  });
  assert.deepEqual(
    [...input.dataSync()].map(value => value.toFixed(2)),
    ['-1.80', '-2.04', '2.25'],
  );
});

test("the forward pass equals the published graph's", async () => {
  const graph = loadGraphModelSync([
    JSON.parse(await readNanoDetFile('json')),
    new Uint8Array(await readNanoDetFile('bin')).buffer,
  ]);
  const input = createNoise([1, 416, 416, 3]);
  const expected = graph.execute(tf.transpose(input, [0, 3, 1, 2]), [
    'PartitionedCall/Add_29',
    'PartitionedCall/Add_33',
    'PartitionedCall/Add_37',
  ]);
  const maps = extractFeatures(nanoDet, input);
  const stride8 = predictCoco(nanoDet, 'head8', runHead8(nanoDet, maps.neck8));
  const stride16 = predictCoco(nanoDet, 'head16', maps.head16);
  const stride32 = predictCoco(nanoDet, 'head32', maps.head32);
  assert.ok(getMaxDifference(stride8, expected[0]) < 0.001);
  assert.ok(getMaxDifference(stride16, expected[1]) < 0.001);
  assert.ok(getMaxDifference(stride32, expected[2]) < 0.001);
});

test('the proposal head gives the same output in serving as on the training features', () => {
  const maps = extractFeatures(nanoDet, createNoise([1, 64, 96, 3]));
  const head = [{kernel: createNoise([1152, 10]), bias: createNoise([10])}];
  const expected = runHead(head, getCellFeatures(maps));
  assert.ok(getMaxDifference(runProposalHead(head, maps), expected) < 0.001);
});
