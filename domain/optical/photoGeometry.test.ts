import {getGridCellIndex, toFramePoint, toPhotoPoint} from './photoGeometry';

const frameSize = {width: 1200, height: 1600};

test('the edge of a narrow preview lies inside the frame, whose sides are cropped', () => {
  const viewport = {x: 0, y: 0, width: 300, height: 800};

  expect(toFramePoint({x: 0, y: 0.25}, viewport, frameSize)).toEqual({
    x: 0.25,
    y: 0.25,
  });
});

test('the edge of a wide preview lies inside the frame, whose top and bottom are cropped', () => {
  const viewport = {x: 0, y: 0, width: 600, height: 400};

  expect(toFramePoint({x: 0.25, y: 1}, viewport, frameSize)).toEqual({
    x: 0.25,
    y: 0.75,
  });
});

test('a point outside the photo is clamped to its edge', () => {
  expect(
    toPhotoPoint({x: 5, y: 900}, {x: 10, y: 0, width: 300, height: 400}),
  ).toEqual({x: 0, y: 1});
});

test('the bottom right corner is in the last grid cell', () => {
  expect(getGridCellIndex({x: 1, y: 1})).toBe(8);
});
