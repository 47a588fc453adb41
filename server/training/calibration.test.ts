import assert from 'node:assert/strict';
import {test} from 'node:test';
import {chooseCutoffs} from './calibration';

const BOX = {label: 'socket', x: 0, y: 0, w: 0.1, h: 0.1};

/** 100 photos, each with one socket detection, scored 1.00 down to 0.01. */
const createResults = boxes =>
  Array.from({length: 100}, (_, index) => ({
    boxes,
    detections: {
      trained: [{...BOX, confidence: (100 - index) / 100}],
      coco: [],
    },
  }));

test('the socket cut-off admits 9 false boxes in 100 photos', () => {
  assert.equal(chooseCutoffs(createResults([])).socket, 0.92);
});

test('a label without false boxes gets the minimum cut-off', () => {
  assert.equal(chooseCutoffs(createResults([BOX])).socket, 0.35);
});
