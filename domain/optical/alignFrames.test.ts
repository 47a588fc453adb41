import {drawFrame, getTileLuminance} from '../../test/drawFrame';
import {alignFrames} from './alignFrames';

const source = drawFrame(getTileLuminance);

test('alignFrames recovers a shift despite an exposure change', () => {
  const target = drawFrame((x, y) => 0.4 * getTileLuminance(x - 9, y + 13));

  const {x, y} = alignFrames(source, target)({x: 100, y: 100});

  expect(Math.hypot(x - 109, y - 87)).toBeLessThan(1);
});

test('alignFrames recovers a rotation of about one degree', () => {
  const target = drawFrame((x, y) =>
    getTileLuminance(x + 0.02 * (y - 320), y - 0.02 * (x - 240)),
  );

  const {x, y} = alignFrames(source, target)({x: 40, y: 20});

  expect(Math.hypot(x - 46, y - 16)).toBeLessThan(1);
});

test('alignFrames returns null for a black frame', () => {
  expect(
    alignFrames(
      source,
      drawFrame(() => 0),
    ),
  ).toBeNull();
});
