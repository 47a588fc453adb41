import {around, distance} from 'geokdbush';
import type {Locality} from '../../domain/location/placeTable';
import {buildSpatialIndex, type GeoName} from './geoNames';

const getRadiusKm = ({population}: GeoName) =>
  Math.sqrt(Math.max(population, 2000) / (Math.PI * 4000));

export const buildLocalities = (
  entries: GeoName[],
  _d: Map<string, string>,
): Locality[] => {
  const index = buildSpatialIndex(entries);
  const parents = new Map<GeoName, GeoName>();
  const cities = entries
    .filter(entry => entry.population >= 50_000 && entry.featureCode !== 'PPLX')
    .sort((a, b) => b.population - a.population);
  for (const city of cities) {
    if (parents.has(city)) {
      continue;
    }
    const radiusKm = getRadiusKm(city);
    for (const id of around(index, city.lon, city.lat, Infinity, radiusKm)) {
      const entry = entries[id];
      if (
        entry &&
        !parents.has(entry) &&
        entry.countryCode === city.countryCode &&
        entry.population < city.population &&
        (entry.featureCode === 'PPLX' ||
          (distance(city.lon, city.lat, entry.lon, entry.lat) < radiusKm / 2 &&
            city.population > 3_000_000) ||
          city.adminCodes.every(
            (code, level) =>
              !code ||
              !entry.adminCodes[level] ||
              code === entry.adminCodes[level],
          ))
      ) {
        parents.set(entry, city);
      }
    }
  }
  return entries.map(entry => ({
    ...entry,
    radiusKm: getRadiusKm(entry),
    parentCity: parents.get(entry)?.name ?? null,
    district: null,
  }));
};
