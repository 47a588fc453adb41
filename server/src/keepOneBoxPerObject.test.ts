import assert from 'node:assert/strict';
import {test} from 'node:test';
import {keepOneBoxPerObject} from './keepOneBoxPerObject';

const OUTER = {x: 0.1, y: 0.1, w: 0.4, h: 0.4, confidence: 0.9};
const INNER = {x: 0.2, y: 0.2, w: 0.1, h: 0.1, confidence: 0.5};

const getKeptLabels = (...detections) =>
  keepOneBoxPerObject(detections).map(({label}) => label);

test('of two labels on one object, the more confident stays', () => {
  assert.deepEqual(
    getKeptLabels(
      {...OUTER, label: 'clock', confidence: 0.5},
      {...OUTER, label: 'smoke detector'},
    ),
    ['smoke detector'],
  );
});

test('a part of an object gets no box of its own', () => {
  assert.deepEqual(
    getKeptLabels(
      {...OUTER, label: 'smoke detector'},
      {...INNER, label: 'vent'},
    ),
    ['smoke detector'],
  );
});

test('a charger in a socket keeps its box', () => {
  assert.deepEqual(
    getKeptLabels({...OUTER, label: 'socket'}, {...INNER, label: 'charger'}),
    ['socket', 'charger'],
  );
});

test('separate objects of one label each keep a box', () => {
  assert.deepEqual(
    getKeptLabels({...OUTER, label: 'vent'}, {...OUTER, label: 'vent', x: 0.5}),
    ['vent', 'vent'],
  );
});
