import assert from 'node:assert/strict';
import {test} from 'node:test';
import {countResults} from './scoring';

const VENT = {label: 'vent', confidence: 0.9, x: 0, y: 0, w: 0.2, h: 0.2};

for (const [description, boxes, detections, expected] of [
  [
    'a detection at IoU 0.5 is found',
    [VENT],
    [{...VENT, w: 0.1}],
    {found: 1, expected: 1, false: 0},
  ],
  [
    'a detection at IoU 0.3 is false',
    [VENT],
    [{...VENT, w: 0.06}],
    {found: 0, expected: 1, false: 1},
  ],
  [
    'a second detection of one object is false',
    [VENT],
    [VENT, VENT],
    {found: 1, expected: 1, false: 1},
  ],
  [
    'a detection with another label is false',
    [VENT],
    [{...VENT, label: 'clock'}],
    {found: 0, expected: 1, false: 1},
  ],
  [
    'a detection in an ignored region is not counted',
    [{...VENT, label: 'ignore'}],
    [VENT],
    {found: 0, expected: 0, false: 0},
  ],
]) {
  test(description, () => {
    assert.deepEqual(
      countResults([{boxes, detections}], ['vent', 'clock']),
      expected,
    );
  });
}
