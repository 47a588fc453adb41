import {
  borders,
  featuresContaining,
  type RegionFeature,
} from '@rapideditor/country-coder';
import {
  BOUNDARY_UNITS_PER_DEGREE,
  type CountryPolygon,
} from '../../domain/location/countryBoundaries';

/** Where the Unicode CLDR name is not the one that a traveller looks for. */
const COMMON_NAMES: Record<string, string> = {
  CD: 'Democratic Republic of the Congo',
  CG: 'Republic of the Congo',
  HK: 'Hong Kong',
  MM: 'Myanmar',
  MO: 'Macau',
  PS: 'Palestine',
  VI: 'US Virgin Islands',
};

const regionNames = new Intl.DisplayNames('en', {type: 'region'});

const getCountryName = (countryCode: string) =>
  COMMON_NAMES[countryCode] ??
  (regionNames.of(countryCode) ?? countryCode)
    .replace('&', 'and')
    .replace('St. ', 'Saint ');

/** Omits exceptionally reserved codes, such as EU and IC (Canary Islands). */
const listCountryCodes = (features: RegionFeature[]) =>
  features.flatMap(({properties: {iso1A2, isoStatus}}) =>
    iso1A2 && isoStatus !== 'excRes' ? [iso1A2] : [],
  );

export const listCountryNames = (): Record<string, string> =>
  Object.fromEntries(
    listCountryCodes(borders.features)
      .map(countryCode => [countryCode, getCountryName(countryCode)] as const)
      .sort(([, a], [, b]) => a.localeCompare(b, 'en')),
  );

const toCountryPolygon = (countryCode: string, polygon: number[][][]) => {
  const rings = polygon.map(ring =>
    ring.flat().map(degrees => Math.round(degrees * BOUNDARY_UNITS_PER_DEGREE)),
  );
  const xs = rings.flat().filter((_, index) => index % 2 === 0);
  const ys = rings.flat().filter((_, index) => index % 2 === 1);
  const bounds = [
    Math.min(...xs),
    Math.min(...ys),
    Math.max(...xs),
    Math.max(...ys),
  ];
  return {countryCode, bounds, rings};
};

export const listCountryPolygons = (): CountryPolygon[] =>
  borders.features.flatMap(feature => {
    // Features come smallest first, so a territory precedes its sovereign state.
    const [countryCode] = listCountryCodes(
      featuresContaining(feature.properties.id),
    );
    return countryCode && feature.geometry?.type === 'MultiPolygon'
      ? feature.geometry.coordinates.map(polygon =>
          toCountryPolygon(countryCode, polygon),
        )
      : [];
  });
