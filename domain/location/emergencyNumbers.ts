import {countryNames} from './countryNames';
import {policeNumbers} from './policeNumbers';

export interface EmergencyContact {
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  countryName: string;
  /** A string, because leading zeros are dialled. */
  policeNumber: string;
}

/** In alphabetical order of `countryName`. */
export const emergencyContacts: readonly EmergencyContact[] = Object.entries(
  countryNames,
).flatMap(([countryCode, countryName]) => {
  const policeNumber = policeNumbers.get(countryCode);
  return policeNumber ? [{countryCode, countryName, policeNumber}] : [];
});

export const findEmergencyContact = (
  countryCode: string,
): EmergencyContact | null =>
  emergencyContacts.find(contact => contact.countryCode === countryCode) ??
  null;
