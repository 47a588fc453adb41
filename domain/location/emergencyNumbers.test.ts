import {ShortNumberInfo} from 'google-libphonenumber';
import {emergencyContacts, findEmergencyContact} from './emergencyNumbers';
import {policeNumbers} from './policeNumbers';

test('every police number is an emergency number according to libphonenumber', () => {
  const shortNumberInfo = ShortNumberInfo.getInstance();

  const rejectedContacts = emergencyContacts.filter(
    ({policeNumber, countryCode}) =>
      !shortNumberInfo.isEmergencyNumber(policeNumber, countryCode),
  );

  expect(rejectedContacts).toEqual([]);
});

test('every country with a police number has a contact', () => {
  const missingCodes = [...policeNumbers.keys()].filter(
    countryCode => findEmergencyContact(countryCode) === null,
  );

  expect(missingCodes).toEqual([]);
});

test.each([
  ['JP', '110'],
  ['BR', '190'],
  ['NO', '112'],
  ['CH', '117'],
  ['CN', '110'],
  ['KR', '112'],
  ['SG', '999'],
])(
  'findEmergencyContact returns the police number, not the fire or ambulance number, for %s',
  (countryCode, expectedNumber) => {
    expect(findEmergencyContact(countryCode)?.policeNumber).toBe(
      expectedNumber,
    );
  },
);

test('findEmergencyContact keeps leading zeros', () => {
  expect(findEmergencyContact('AU')).toEqual({
    countryCode: 'AU',
    countryName: 'Australia',
    policeNumber: '000',
  });
});

test('findEmergencyContact returns null for a country with no reliable number', () => {
  expect(findEmergencyContact('AQ')).toBeNull();
});

test('emergencyContacts is sorted by name, ignoring diacritics', () => {
  const names = emergencyContacts.map(({countryName}) => countryName);

  expect(names.slice(0, 3)).toEqual([
    'Afghanistan',
    'Åland Islands',
    'Albania',
  ]);
  expect(names).toEqual([...names].sort((a, b) => a.localeCompare(b, 'en')));
});
