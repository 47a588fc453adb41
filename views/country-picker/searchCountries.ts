import {
  emergencyContacts,
  type EmergencyContact,
} from '../../domain/location/emergencyNumbers';

/** Names in common use that are not part of the listed name. */
const alternativeNames: Record<string, string> = {
  AE: 'UAE Dubai',
  CI: 'Ivory Coast Cote d’Ivoire',
  CZ: 'Czech Republic Czechia',
  GB: 'UK Britain England Scotland Wales Northern Ireland',
  NL: 'Holland',
  TR: 'Turkey Turkiye',
  US: 'USA America',
};

const normalizeName = (name: string) =>
  name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();

/** Ignores case and accents. */
export const searchCountries = (query: string): readonly EmergencyContact[] =>
  emergencyContacts.filter(({countryCode, countryName}) =>
    normalizeName(
      `${countryName} ${alternativeNames[countryCode] ?? ''}`,
    ).includes(normalizeName(query)),
  );
