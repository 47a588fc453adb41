import {iso1A2Code} from '@rapideditor/country-coder';
import {findCountryCode} from './countryBoundaries';
import polygons from './countryBoundaries.generated.json';

test('findCountryCode returns the enclave, not the country around it', () => {
  expect(findCountryCode(polygons, {lat: -29.5, lon: 28.2})).toBe('LS');
});

test('findCountryCode agrees with country-coder on a worldwide grid', () => {
  const mismatches = [];
  for (let lat = -88.123; lat < 90; lat += 2) {
    for (let lon = -179.321; lon < 180; lon += 2) {
      const code = iso1A2Code([lon, lat], {level: 'territory'});
      // EA (Ceuta and Melilla) is a reserved code for a part of Spain.
      const expectedCode = code === 'EA' ? 'ES' : code;
      if (findCountryCode(polygons, {lat, lon}) !== expectedCode) {
        mismatches.push({lat, lon, expectedCode});
      }
    }
  }

  expect(mismatches).toEqual([]);
});
