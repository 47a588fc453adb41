import type {Coordinates} from '../../services/Geolocation';
import {findCountryCode} from './countryBoundaries';
import polygons from './countryBoundaries.generated.json';
import {countryNames} from './countryNames';
import type {Place} from './place';
import {readLocalities} from './placeTable';
import table from './placeTable.generated.json';
import {MAX_CITY_DISTANCE_KM, selectPlaceNames} from './selectPlaceNames';

/** Importing this module loads the tables; call `reverseGeocode` instead. */
export const findPlace = (coordinates: Coordinates): Place => {
  const countryCode = findCountryCode(polygons, coordinates);
  // Some inhabited areas, such as Northern Cyprus, have no country code.
  const localities = readLocalities(
    table,
    coordinates,
    MAX_CITY_DISTANCE_KM,
  ).filter(
    locality => countryCode === null || locality.countryCode === countryCode,
  );
  return {
    lat: coordinates.lat,
    lon: coordinates.lon,
    ...selectPlaceNames(coordinates, localities),
    country: countryCode && (countryNames[countryCode] ?? null),
    countryCode,
  };
};
