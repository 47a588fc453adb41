import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createWallScene} from '../../training/scenes/createWallScene';
import {getIou} from '../box';
import {createBuiltInAnalyzer} from './builtInAnalyzer';

const analyzer = await createBuiltInAnalyzer(1);
after(analyzer.close);

// Training seeds its scenes with shard names, so it never saw these.
for (const label of [
  'smoke detector',
  'charger',
  'vent',
  'picture frame',
  'socket',
  'clock',
]) {
  test(`a generated ${label} gets exactly one box, on the object`, async () => {
    const {image, boxes} = await createWallScene(label, `test ${label}`);
    const detections = await analyzer.analyze(image);
    assert.deepEqual(
      detections.map(detection => detection.label),
      [label],
    );
    assert.ok(getIou(detections[0], boxes[0]) > 0.5);
  });
}

for (const [width, height] of [
  [320, 240],
  [1, 1],
  [1024, 1],
  [1, 1024],
]) {
  test(`a blank frame of ${width} × ${height} px gets no box`, async () => {
    const pixels = new Uint8Array(width * height * 3).fill(200);
    assert.deepEqual(await analyzer.analyze({width, height, pixels}), []);
  });
}
