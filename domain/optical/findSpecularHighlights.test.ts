import {createSpot, drawFrame, getTileLuminance} from '../../test/drawFrame';
import {findSpecularHighlights} from './findSpecularHighlights';

const getZero = () => 0;

/** The torch-off frame is shifted by (9, -12) px, as by hand shake. */
const drawPair = ({
  reflection = getZero,
  lightSource = getZero,
  surface = getTileLuminance,
  roomLight = 0.5,
}) => ({
  torchOn: drawFrame(
    (x, y) => surface(x, y) + lightSource(x, y) + reflection(x, y),
  ),
  torchOff: drawFrame(
    (x, y) => roomLight * surface(x + 9, y - 12) + lightSource(x + 9, y - 12),
  ),
});

const spot = createSpot(140, 420, 150);
const spotCandidate = {
  x: expect.closeTo(0.293, 2),
  y: expect.closeTo(0.657, 2),
};

describe.each([
  ['a lit room', 0.5],
  ['a dark room', 0],
])('in %s', (_, roomLight) => {
  test('a highlight is returned in torch-on coordinates', () => {
    expect(
      findSpecularHighlights(drawPair({roomLight, reflection: spot})),
    ).toEqual([spotCandidate]);
  });

  test('an LED is not a candidate', () => {
    expect(
      findSpecularHighlights(drawPair({roomLight, lightSource: spot})),
    ).toEqual([]);
  });

  test('broad glare is not a candidate', () => {
    const reflection = createSpot(140, 420, 150, 15);

    expect(findSpecularHighlights(drawPair({roomLight, reflection}))).toEqual(
      [],
    );
  });

  test('a streak is not a candidate', () => {
    const getReflection = (x, y) => spot(140 + (x - 140) / 6, y);

    expect(
      findSpecularHighlights(drawPair({roomLight, reflection: getReflection})),
    ).toEqual([]);
  });
});

test('a matt white dot is not a candidate in a dim room', () => {
  const getSurface = (x, y) => getTileLuminance(x, y) + spot(x, y);

  expect(
    findSpecularHighlights(drawPair({surface: getSurface, roomLight: 0.2})),
  ).toEqual([]);
});

test('a highlight beside an LED is a candidate', () => {
  const pair = drawPair({
    reflection: spot,
    lightSource: createSpot(152, 420, 150),
  });

  expect(findSpecularHighlights(pair)).toEqual([spotCandidate]);
});

test('only the five strongest highlights are returned, strongest first', () => {
  const spots = [80, 180, 100, 160, 120, 140].map((amplitude, index) =>
    createSpot(48 * (index + 1), 320, amplitude),
  );
  const getReflection = (x, y) =>
    spots.reduce((sum, getSpot) => sum + getSpot(x, y), 0);

  const candidates = findSpecularHighlights(
    drawPair({reflection: getReflection, surface: () => 50}),
  );

  expect(candidates.map(({x}) => x.toFixed(1))).toEqual([
    '0.2',
    '0.4',
    '0.6',
    '0.5',
    '0.3',
  ]);
});

test('a highlight is found in frames of twice the analysis size', () => {
  const frames = {
    torchOff: drawFrame(() => 20, 960, 1280),
    torchOn: drawFrame((x, y) => 50 + spot(x / 2, y / 2), 960, 1280),
  };

  expect(findSpecularHighlights(frames)).toEqual([spotCandidate]);
});

test('frames smaller than an alignment block give no candidates', () => {
  const frame = drawFrame(getZero, 2, 2);

  expect(findSpecularHighlights({torchOff: frame, torchOn: frame})).toEqual([]);
});

test('frames of different sizes are rejected', () => {
  const frames = {
    torchOff: drawFrame(getZero, 40, 30),
    torchOn: drawFrame(getZero, 30, 40),
  };

  expect(() => findSpecularHighlights(frames)).toThrow(
    'torchOff (40 × 30) and torchOn (30 × 40) must have the same size.',
  );
});
