import {searchCountries} from './searchCountries';

test.each([
  [' JAPAN ', 'JP'],
  ['reunion', 'RE'],
  ['england', 'GB'],
])('searchCountries(%j) finds %s', (query, expectedCode) => {
  expect(searchCountries(query).map(({countryCode}) => countryCode)).toEqual([
    expectedCode,
  ]);
});
