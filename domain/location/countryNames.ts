import names from './countryNames.generated.json';

/** English names by ISO 3166-1 alpha-2 code, in alphabetical order of name. */
export const countryNames: Readonly<Record<string, string>> = names;
