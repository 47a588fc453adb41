import {findParentCities} from './findParentCities';

const KM_PER_DEGREE = 111.2;

const createEntry = (name, distanceKm, fields = {}) => ({
  name,
  lat: distanceKm / KM_PER_DEGREE,
  lon: 0,
  countryCode: 'XX',
  featureCode: 'PPL',
  adminCodes: ['1', 'A'],
  population: 20_000,
  ...fields,
});

// The radius of this city is 8.9 km.
const city = createEntry('City', 0, {population: 1_000_000});

const findParentName = (entry, otherEntries = [city]) =>
  findParentCities([entry, ...otherEntries]).get(entry)?.name;

test('a town of the same division within the radius is a borough', () => {
  expect(findParentName(createEntry('Town', 8))).toBe('City');
});

test('a town beyond the radius is separate', () => {
  expect(findParentName(createEntry('Town', 10))).toBeUndefined();
});

test('a town of another division is separate', () => {
  expect(
    findParentName(createEntry('Town', 3, {adminCodes: ['1', 'B']})),
  ).toBeUndefined();
});

test('a town of another country is separate', () => {
  expect(
    findParentName(createEntry('Town', 3, {countryCode: 'YY'})),
  ).toBeUndefined();
});

test('a town of similar size is separate', () => {
  expect(
    findParentName(createEntry('Town', 3, {population: 600_000})),
  ).toBeUndefined();
});

test('a town of another division is a borough of a city-state', () => {
  const town = createEntry('Town', 10, {adminCodes: ['2', 'B']});

  expect(findParentName(town, [{...city, featureCode: 'PPLC'}])).toBe('City');
});

test('a section of a borough belongs to the city', () => {
  const section = createEntry('Section', 8.1, {
    featureCode: 'PPLX',
    population: 0,
  });

  expect(findParentName(section, [city, createEntry('Borough', 8)])).toBe(
    'City',
  );
});
