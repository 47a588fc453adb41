import {encodePlaceTable, readLocalities} from './placeTable';

const locality = {
  name: 'Gion',
  lat: 35.0037,
  lon: 135.7751,
  countryCode: 'JP',
  radiusKm: 1,
  parentCity: 'Kyoto',
  district: 'Higashiyama',
};

test('readLocalities returns the fields that encodePlaceTable stored', () => {
  expect(readLocalities(encodePlaceTable([locality]), locality, 1)).toEqual([
    {
      ...locality,
      lat: expect.closeTo(35.0037, 3),
      lon: expect.closeTo(135.7751, 3),
      radiusKm: expect.closeTo(1, 1),
    },
  ]);
});

test('a name with separators and non-ASCII characters survives encoding', () => {
  const table = encodePlaceTable([{...locality, name: 'Kadıköy; #1 | 5%'}]);

  expect(readLocalities(table, locality, 1)[0].name).toBe('Kadıköy; #1 | 5%');
});

test('encodePlaceTable writes only ASCII', () => {
  expect(encodePlaceTable([{...locality, name: '祇園'}]).join('')).toMatch(
    /^[ -~]+$/,
  );
});

test('readLocalities reads across the antimeridian', () => {
  const table = encodePlaceTable([{...locality, lat: -16.8, lon: 179.99}]);

  expect(readLocalities(table, {lat: -16.8, lon: -179.99}, 5)).toHaveLength(1);
});

test('readLocalities skips cells that are out of range', () => {
  expect(
    readLocalities(encodePlaceTable([locality]), {lat: 35, lon: 137}, 25),
  ).toEqual([]);
});
