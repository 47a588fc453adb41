import {panBy, zoomBy} from './zoomTransform';

const bounds = {
  viewport: {width: 300, height: 600},
  photo: {width: 300, height: 400},
};
const identity = {x: 0, y: 0, scale: 1};

test('zooming keeps the point under the fingers in position', () => {
  expect(zoomBy(identity, 2, {x: 250, y: 250}, bounds)).toEqual({
    x: -100,
    y: 50,
    scale: 2,
  });
});

test('the scale does not exceed 6', () => {
  expect(zoomBy(identity, 50, {x: 150, y: 300}, bounds).scale).toBe(6);
});

test('zooming out fully centres the photo', () => {
  expect(
    zoomBy({x: 150, y: 100, scale: 2}, 0.1, {x: 300, y: 600}, bounds),
  ).toEqual(identity);
});

test('panning stops at the edge of the photo', () => {
  expect(panBy({x: 0, y: 0, scale: 2}, {x: 999, y: -999}, bounds)).toEqual({
    x: 150,
    y: -100,
    scale: 2,
  });
});
