import {distance} from 'geokdbush';
import type {Coordinates} from '../../services/Geolocation';
import type {Place} from './place';
import type {Locality} from './placeTable';

export const MAX_CITY_DISTANCE_KM = 25;
const MAX_DISTRICT_DISTANCE_KM = 3;
const MAX_NEIGHBOURHOOD_DISTANCE_KM = 1.5;

type PlaceNames = Pick<Place, 'neighbourhood' | 'district' | 'city'>;

const getCityName = ({name, parentCity}: Locality) => parentCity ?? name;

/**
 * The city is that of the locality with the least distance relative to its
 * radius, so a city's outskirts are not named after the next village.
 */
export const selectPlaceNames = (
  {lat, lon}: Coordinates,
  localities: Locality[],
): PlaceNames => {
  const matches = localities
    .map(locality => ({
      locality,
      distanceKm: distance(lon, lat, locality.lon, locality.lat),
    }))
    .filter(({distanceKm}) => distanceKm <= MAX_CITY_DISTANCE_KM);
  const [bestMatch] = matches.sort(
    (a, b) =>
      a.distanceKm / a.locality.radiusKm - b.distanceKm / b.locality.radiusKm,
  );
  if (bestMatch === undefined) {
    return {neighbourhood: null, district: null, city: null};
  }

  const city = getCityName(bestMatch.locality);
  const sections = matches
    .filter(({locality}) => locality.parentCity === city)
    .sort((a, b) => a.distanceKm - b.distanceKm);
  const district = sections.find(
    ({locality, distanceKm}) =>
      locality.district !== null && distanceKm <= MAX_DISTRICT_DISTANCE_KM,
  )?.locality.district;
  const neighbourhood = sections.find(
    ({locality, distanceKm}) =>
      locality.name !== locality.district &&
      distanceKm <= MAX_NEIGHBOURHOOD_DISTANCE_KM,
  )?.locality.name;
  return {
    neighbourhood: neighbourhood ?? null,
    district: district ?? null,
    city,
  };
};
