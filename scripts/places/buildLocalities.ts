import type {Locality} from '../../domain/location/placeTable';
import {
  findParentCities,
  getRadiusKm,
  listDivisionCodes,
} from './findParentCities';
import type {GeoName} from './geoNames';

/** A smaller seat is a part of its district, not a name for all of it. */
const MIN_SEAT_POPULATION = 100_000;

/** The code of the division of `entry` one level below that of its `city`. */
const getDistrictCode = (entry: GeoName, city: GeoName) => {
  const cityCodes = listDivisionCodes(city);
  const entryCodes = listDivisionCodes(entry);
  return entryCodes[cityCodes.length - 1] === cityCodes.at(-1)
    ? entryCodes[cityCodes.length]
    : undefined;
};

/** A district is known by the name of its seat: Brooklyn, not Kings County. */
const listSeatNames = (parents: Map<GeoName, GeoName>) =>
  new Map(
    [...parents].flatMap(([entry, city]) => {
      const level = listDivisionCodes(city).length;
      const districtCode = getDistrictCode(entry, city);
      return districtCode &&
        entry.featureCode === `PPLA${level}` &&
        entry.population >= MIN_SEAT_POPULATION
        ? [[districtCode, entry.name] as const]
        : [];
    }),
  );

export const buildLocalities = (
  entries: GeoName[],
  divisionNames: Map<string, string>,
): Locality[] => {
  const parents = findParentCities(entries);
  const districtNames = new Map([...divisionNames, ...listSeatNames(parents)]);
  return entries.map(entry => {
    const city = parents.get(entry);
    const districtCode = city && getDistrictCode(entry, city);
    const district = districtCode && districtNames.get(districtCode);
    return {
      name: entry.name,
      lat: entry.lat,
      lon: entry.lon,
      countryCode: entry.countryCode,
      radiusKm: getRadiusKm(entry),
      parentCity: city?.name ?? null,
      district: district && !district.includes(city.name) ? district : null,
    };
  });
};
