import {createSpot, drawFrame, getNoise} from '../../test/drawFrame';
import {findInfraredSources} from './findInfraredSources';

const drawDarkRoom = getLight =>
  drawFrame((x, y) => 5 + 30 * getNoise(x, y) + getLight(x, y));

const expectedCandidates = [
  {x: expect.closeTo(0.25, 2), y: expect.closeTo(0.75, 2)},
];

test('a faint point in a noisy dark frame is a candidate', () => {
  expect(findInfraredSources(drawDarkRoom(createSpot(120, 480, 80)))).toEqual({
    isTooBright: false,
    candidates: expectedCandidates,
  });
});

test('an LED that blooms is one candidate', () => {
  const frame = drawDarkRoom(createSpot(120, 480, 600, 9));

  expect(findInfraredSources(frame).candidates).toEqual(expectedCandidates);
});

test.each([
  ['sensor noise', () => 0],
  ['a hot pixel', (x, y) => (x === 120 && y === 480 ? 220 : 0)],
  ['a window', (x, y) => (x > 100 && x < 250 && y > 100 && y < 300 ? 150 : 0)],
  [
    'light under a door',
    (x, y) => (x > 100 && x < 300 && y > 500 && y < 504 ? 150 : 0),
  ],
])('%s is not a candidate', (_, getLight) => {
  expect(findInfraredSources(drawDarkRoom(getLight))).toEqual({
    isTooBright: false,
    candidates: [],
  });
});

test('a lit room is too bright and has no candidates', () => {
  const spot = createSpot(120, 480, 140);

  expect(findInfraredSources(drawFrame((x, y) => 110 + spot(x, y)))).toEqual({
    isTooBright: true,
    candidates: [],
  });
});
