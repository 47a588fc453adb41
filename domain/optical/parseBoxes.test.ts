import {parseBoxes} from './parseBoxes';

const clock = {
  label: 'clock',
  confidence: 0.9,
  x: 0.25,
  y: 0.5,
  w: 0.5,
  h: 0.25,
};

const parseChangedBoxes = (...changes) =>
  parseBoxes(
    JSON.stringify({boxes: changes.map(change => ({...clock, ...change}))}),
  );

test('a box that crosses the edges keeps only its part inside the photo', () => {
  expect(parseChangedBoxes({x: -0.25, w: 0.5, y: 0.75, h: 0.5})).toMatchObject([
    {x: 0, w: 0.25, y: 0.75, h: 0.25},
  ]);
});

test('a box outside the photo is dropped', () => {
  expect(parseChangedBoxes({x: 1.5})).toEqual([]);
});

test('a confidence of 0.3 is kept and a lower one is dropped', () => {
  expect(
    parseChangedBoxes({confidence: 0.29}, {confidence: 0.3}),
  ).toMatchObject([{confidence: 0.3}]);
});

test('a confidence above 1 is clipped', () => {
  expect(parseChangedBoxes({confidence: 7})).toMatchObject([{confidence: 1}]);
});

test('a label is one line of at most 30 characters', () => {
  expect(
    parseChangedBoxes({label: `Wall\nclock\u202E${'s'.repeat(99)}`}),
  ).toMatchObject([{label: 'wall clockssssssssssssssssssss'}]);
});

test('a box with a blank label is kept as "object"', () => {
  expect(parseChangedBoxes({label: ' '})).toMatchObject([{label: 'object'}]);
});

test('of more than 20 boxes the most confident are kept', () => {
  const boxes = parseChangedBoxes(...Array(25).fill({}), {confidence: 0.99});

  expect(boxes).toHaveLength(20);
  expect(boxes[0].confidence).toBe(0.99);
});

test.each([
  ['a sign-in page', '<html>Welcome</html>'],
  ['null', 'null'],
  ['an object without boxes', '{}'],
  ['a null box', '{"boxes":[null]}'],
  ['a number as text', JSON.stringify({boxes: [{...clock, x: '0.1'}]})],
  [
    'an infinite number',
    JSON.stringify({boxes: [clock]}).replace('0.25', '1e999'),
  ],
])('%s is invalid, not empty', (_name, bodyText) => {
  expect(parseBoxes(bodyText)).toBeNull();
});
