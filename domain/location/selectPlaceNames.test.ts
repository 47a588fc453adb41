import {selectPlaceNames} from './selectPlaceNames';

const KM_PER_DEGREE = 111.2;
const origin = {lat: 0, lon: 0};

const createLocality = (name, distanceKm, fields = {}) => ({
  name,
  lat: distanceKm / KM_PER_DEGREE,
  lon: 0,
  countryCode: 'XX',
  radiusKm: 0.5,
  parentCity: null,
  district: null,
  ...fields,
});

const sectionFields = {parentCity: 'City', district: 'District'};

test('selectPlaceNames prefers a large city to a closer village on its outskirts', () => {
  const localities = [
    createLocality('Village', 1),
    createLocality('City', 6, {radiusKm: 10}),
  ];

  expect(selectPlaceNames(origin, localities).city).toBe('City');
});

test('selectPlaceNames prefers a village at its centre', () => {
  const localities = [
    createLocality('Village', 0.1),
    createLocality('City', 6, {radiusKm: 10}),
  ];

  expect(selectPlaceNames(origin, localities).city).toBe('Village');
});

test('selectPlaceNames returns no city beyond 25 km', () => {
  expect(
    selectPlaceNames(origin, [createLocality('Village', 26)]).city,
  ).toBeNull();
});

test.each([
  [0.9, 'Section', 'District'],
  [1.1, null, 'District'],
  [2.1, null, null],
])(
  'a section %d km away gives neighbourhood %s and district %s',
  (distanceKm, neighbourhood, district) => {
    const localities = [createLocality('Section', distanceKm, sectionFields)];

    expect(selectPlaceNames(origin, localities)).toEqual({
      neighbourhood,
      district,
      city: 'City',
    });
  },
);

test('selectPlaceNames does not repeat the district as the neighbourhood', () => {
  const localities = [createLocality('District', 0.1, sectionFields)];

  expect(selectPlaceNames(origin, localities).neighbourhood).toBeNull();
});
