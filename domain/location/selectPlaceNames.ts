import {distance} from 'geokdbush';
import type {Coordinates} from '../../services/Geolocation';
import type {Place} from './place';
import type {Locality} from './placeTable';

export const MAX_CITY_DISTANCE_KM = 25;
const MAX_DISTRICT_DISTANCE_KM = 2;
const MAX_NEIGHBOURHOOD_DISTANCE_KM = 1;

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
  const [section] = matches
    .filter(
      ({locality, distanceKm}) =>
        locality.parentCity === city && distanceKm <= MAX_DISTRICT_DISTANCE_KM,
    )
    .sort((a, b) => a.distanceKm - b.distanceKm);
  if (section === undefined) {
    return {neighbourhood: null, district: null, city};
  }

  const {name, district} = section.locality;
  const isNeighbourhood =
    section.distanceKm <= MAX_NEIGHBOURHOOD_DISTANCE_KM &&
    name !== district &&
    name !== city;
  return {neighbourhood: isNeighbourhood ? name : null, district, city};
};
