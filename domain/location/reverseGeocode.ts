import type {Coordinates} from '../../services/Geolocation';
import {countryNames} from './countryNames';
import type {Place} from './place';
import {readLocalities} from './placeTable';
import {MAX_CITY_DISTANCE_KM, selectPlaceNames} from './selectPlaceNames';

const findCountryCode = async ({lat, lon}: Coordinates) => {
  const {featuresContaining} = await import('@rapideditor/country-coder');
  // Features come smallest first, so a territory precedes its sovereign state.
  const feature = featuresContaining([lon, lat]).find(
    ({properties: {iso1A2}}) => iso1A2 && iso1A2 in countryNames,
  );
  return feature?.properties.iso1A2 ?? null;
};

/** Names a position offline. The data loads on the first call. */
export const reverseGeocode = async (
  coordinates: Coordinates,
): Promise<Place> => {
  const countryCode = await findCountryCode(coordinates);
  const {default: table} = await import('./placeTable.generated.json');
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
