import {reverseGeocode} from './reverseGeocode';

test('reverseGeocode names the neighbourhood, district, city and country', async () => {
  expect(await reverseGeocode({lat: 40.714, lon: -73.958})).toEqual({
    lat: 40.714,
    lon: -73.958,
    neighbourhood: 'Williamsburg',
    district: 'Brooklyn',
    city: 'New York City',
    country: 'United States',
    countryCode: 'US',
  });
});

test('reverseGeocode ignores a closer city across a border', async () => {
  expect(await reverseGeocode({lat: 48.575, lon: 7.808})).toMatchObject({
    city: 'Kehl',
    countryCode: 'DE',
  });
});

test('reverseGeocode keeps the name of a separate town beside a large city', async () => {
  expect(await reverseGeocode({lat: 34.014, lon: -118.494})).toMatchObject({
    city: 'Santa Monica',
  });
});

test.each([
  ['HK', 22.28, 114.16],
  ['PR', 18.457, -66.072],
  ['RE', -20.88, 55.45],
])(
  'reverseGeocode returns the territory code %s, not that of the sovereign state',
  async (countryCode, lat, lon) => {
    expect(await reverseGeocode({lat, lon})).toMatchObject({countryCode});
  },
);

test('reverseGeocode returns the code of the state for a region with a reserved code', async () => {
  expect(await reverseGeocode({lat: 28.139, lon: -15.435})).toMatchObject({
    country: 'Spain',
    countryCode: 'ES',
  });
});

test('reverseGeocode names the city in an area without a country code', async () => {
  expect(await reverseGeocode({lat: 35.337, lon: 33.318})).toMatchObject({
    city: 'Kyrenia',
    countryCode: null,
  });
});

test('reverseGeocode returns only the country far from any settlement', async () => {
  expect(await reverseGeocode({lat: -25, lon: 137})).toMatchObject({
    city: null,
    country: 'Australia',
  });
});

test('reverseGeocode returns no names on the open sea', async () => {
  expect(await reverseGeocode({lat: 35, lon: -45})).toEqual({
    lat: 35,
    lon: -45,
    neighbourhood: null,
    district: null,
    city: null,
    country: null,
    countryCode: null,
  });
});

test.each([90, -90])(
  'reverseGeocode returns no city at latitude %d',
  async lat => {
    expect(await reverseGeocode({lat, lon: 180})).toMatchObject({city: null});
  },
);
