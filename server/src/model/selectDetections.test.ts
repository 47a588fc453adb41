import assert from 'node:assert/strict';
import {test} from 'node:test';
import {selectDetections} from './selectDetections';

const selectVentConfidences = confidence =>
  selectDetections(
    {
      trained: [{label: 'vent', confidence, x: 0, y: 0, w: 0.2, h: 0.2}],
      coco: [],
    },
    {vent: 0.6},
  ).map(detection => detection.confidence);

test("a score at the label's cut-off is reported as 0.3", () => {
  assert.deepEqual(selectVentConfidences(0.6), [0.3]);
});

test('a score of 1 is reported as 1', () => {
  assert.deepEqual(selectVentConfidences(1), [1]);
});

test('a score below the cut-off is dropped', () => {
  assert.deepEqual(selectVentConfidences(0.59), []);
});
