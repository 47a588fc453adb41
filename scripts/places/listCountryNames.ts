import {borders} from '@rapideditor/country-coder';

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
export const listCountryNames = (): Record<string, string> =>
  Object.fromEntries(
    borders.features
      .flatMap(({properties: {iso1A2, isoStatus}}) =>
        iso1A2 && isoStatus !== 'excRes' ? [iso1A2] : [],
      )
      .map(countryCode => [countryCode, getCountryName(countryCode)] as const)
      .sort(([, a], [, b]) => a.localeCompare(b, 'en')),
  );
