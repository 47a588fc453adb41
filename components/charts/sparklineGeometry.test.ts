import {layOutSparkline} from './sparklineGeometry';

const size = {width: 106, height: 106};

test('points inside the minimum range keep its scale', () => {
  const points = [
    {x: 0, value: 49},
    {x: 1, value: 51},
  ];

  expect(layOutSparkline(points, {min: 0, max: 100}, size).path).toBe(
    'M3.0 54.0L103.0 52.0',
  );
});

test('a point beyond the minimum range is drawn at the edge', () => {
  expect(
    layOutSparkline([{x: 1, value: 900}], {min: 0, max: 100}, size).path,
  ).toBe('M103.0 3.0');
});
