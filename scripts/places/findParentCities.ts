import {around, distance} from 'geokdbush';
import {buildSpatialIndex, type GeoName} from './geoNames';

const PEOPLE_PER_SQUARE_KM = 4000;
/** Also stands in for an unknown population. */
const MIN_POPULATION = 2000;
/** Smaller towns have no boroughs, only sections. */
const MIN_CITY_POPULATION = 50_000;
const MEGACITY_POPULATION = 3_000_000;

/** Distances from a city's centre, as multiples of its radius. */
const CORE_RANGE = 0.5;
const METROPOLITAN_RANGE = 1.5;
const SECTION_RANGE = 2;

/** The share of a division's entries that makes the division one city. */
const MIN_METROPOLITAN_SHARE = 0.9;
const MIN_REGION_ENTRY_COUNT = 10;
const MAX_BOROUGH_POPULATION_SHARE = 0.5;
const MAX_SECTION_DISTANCE_KM = 40;

export const getRadiusKm = ({population}: GeoName): number =>
  Math.sqrt(
    Math.max(population, MIN_POPULATION) / (Math.PI * PEOPLE_PER_SQUARE_KM),
  );

const getRelativeDistance = (entry: GeoName, city: GeoName) =>
  distance(entry.lon, entry.lat, city.lon, city.lat) / getRadiusKm(city);

/** Codes from the country down, such as US, US.NY and US.NY.047. */
export const listDivisionCodes = ({
  countryCode,
  adminCodes,
}: GeoName): string[] => {
  const codes = [countryCode, ...adminCodes, ''];
  return codes
    .slice(0, codes.indexOf(''))
    .map((_, level) => codes.slice(0, level + 1).join('.'));
};

/** Most entries without a feature code are recently added sections. */
const isSection = ({featureCode}: GeoName) =>
  featureCode === 'PPLX' || featureCode === null;

const isCapital = ({featureCode}: GeoName) =>
  featureCode === 'PPLC' || featureCode === 'PPLA';

const hasCompatibleDivisions = (entry: GeoName, city: GeoName) =>
  city.adminCodes.every(
    (code, level) =>
      !code || !entry.adminCodes[level] || code === entry.adminCodes[level],
  );

const countDivisionEntries = (entries: GeoName[]) => {
  const counts = new Map<string, number>();
  for (const code of entries.flatMap(listDivisionCodes)) {
    counts.set(code, (counts.get(code) ?? 0) + 1);
  }
  return counts;
};

const selectBoroughs = (
  city: GeoName,
  neighbours: GeoName[],
  divisionSizes: Map<string, number>,
) => {
  // A city-state or a capital region, such as Singapore or Brussels.
  const neighbourCounts = countDivisionEntries(neighbours);
  const metropolitanCode =
    isCapital(city) &&
    listDivisionCodes(city).find(
      code =>
        (neighbourCounts.get(code) ?? 0) >=
        MIN_METROPOLITAN_SHARE * (divisionSizes.get(code) ?? 0),
    );
  // Codes that almost no other entry shares cannot identify the boroughs.
  const [, regionCode = ''] = listDivisionCodes(city);
  const hasIsolatedCodes =
    city.population >= MEGACITY_POPULATION &&
    (divisionSizes.get(regionCode) ?? 0) < MIN_REGION_ENTRY_COUNT;
  return neighbours.filter(entry => {
    const relativeDistance = getRelativeDistance(entry, city);
    return (
      (metropolitanCode &&
        listDivisionCodes(entry).includes(metropolitanCode)) ||
      (relativeDistance <= 1 && hasCompatibleDivisions(entry, city)) ||
      (relativeDistance <= CORE_RANGE && hasIsolatedCodes && !isCapital(entry))
    );
  });
};

/** Prefers a settlement of the section's own division to a closer one. */
const selectHost = (section: GeoName, neighbours: GeoName[]) => {
  const hosts = neighbours
    .filter(
      entry =>
        !isSection(entry) &&
        entry.population > section.population &&
        getRelativeDistance(section, entry) <= SECTION_RANGE,
    )
    .sort(
      (a, b) =>
        getRelativeDistance(section, a) - getRelativeDistance(section, b),
    );
  return hosts.find(host => hasCompatibleDivisions(section, host)) ?? hosts[0];
};

/** Maps each borough and section to its city. See docs/place-lookup.md. */
export const findParentCities = (entries: GeoName[]): Map<GeoName, GeoName> => {
  const index = buildSpatialIndex(entries);
  const findNeighbours = ({lon, lat, countryCode}: GeoName, rangeKm: number) =>
    around(index, lon, lat, Infinity, rangeKm)
      .flatMap(id => entries[id] ?? [])
      .filter(entry => entry.countryCode === countryCode);
  const divisionSizes = countDivisionEntries(entries);
  const parents = new Map<GeoName, GeoName>();

  const cities = entries
    .filter(entry => !isSection(entry))
    .filter(
      entry =>
        entry.population >= MIN_CITY_POPULATION || entry.featureCode === 'PPLC',
    )
    .sort((a, b) => b.population - a.population);
  for (const city of cities) {
    if (parents.has(city)) {
      continue;
    }
    const neighbours = findNeighbours(
      city,
      METROPOLITAN_RANGE * getRadiusKm(city),
    );
    selectBoroughs(city, neighbours, divisionSizes)
      .filter(
        entry =>
          !parents.has(entry) &&
          !isSection(entry) &&
          entry.featureCode !== 'PPLC' &&
          entry.population < MAX_BOROUGH_POPULATION_SHARE * city.population,
      )
      .forEach(borough => parents.set(borough, city));
  }

  for (const section of entries.filter(isSection)) {
    const host = selectHost(
      section,
      findNeighbours(section, MAX_SECTION_DISTANCE_KM),
    );
    if (host) {
      parents.set(section, parents.get(host) ?? host);
    }
  }
  return parents;
};
