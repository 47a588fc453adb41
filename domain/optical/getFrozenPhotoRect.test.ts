import {getFrozenPhotoRect} from './getFrozenPhotoRect';

const getRect = requiredPoints =>
  getFrozenPhotoRect(
    {width: 1200, height: 1600},
    {
      viewport: {x: 0, y: 0, width: 400, height: 800},
      uncoveredArea: {x: 0, y: 0, width: 400, height: 400},
    },
    requiredPoints,
  );

test('a frame whose points are visible stays where the preview was', () => {
  expect(getRect([{x: 0.5, y: 0.25}])).toEqual({
    x: -100,
    y: 0,
    width: 600,
    height: 800,
  });
});

test('a frame moves up when the controls would cover a point', () => {
  expect(getRect([{x: 0.5, y: 0.625}])).toEqual({
    x: -100,
    y: -300,
    width: 600,
    height: 800,
  });
});

test('a frame shrinks to fit when the crop would hide a point', () => {
  expect(getRect([{x: 0.05, y: 0.25}])).toEqual({
    x: 50,
    y: 0,
    width: 300,
    height: 400,
  });
});

test('a frame moves up no further than to its bottom edge', () => {
  expect(getRect([{x: 0.5, y: 0.9}]).y).toBe(-400);
});
