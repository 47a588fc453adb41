import {createDefaultTitle, normalizeTitle, validateTitle} from './title';

const time = {startedAt: '2027-01-10T23:30:00.000Z', utcOffsetMinutes: 330};

test('the default title shows the local time of the scan', () => {
  expect(createDefaultTitle('Lens', {...time, place: {city: 'Delhi'}})).toBe(
    'Lens · Delhi · 05:00',
  );
});

test('the default title fits the limit with a very long city name', () => {
  expect(
    validateTitle(
      createDefaultTitle('Room check', {
        ...time,
        place: {city: 'L'.repeat(80)},
      }),
    ),
  ).toBeNull();
});

test('normalizeTitle trims and joins lines', () => {
  expect(normalizeTitle('  Room\n12\u00a0')).toBe('Room 12');
});

test.each(['', '\u200b\u202e'])('validateTitle rejects %j as empty', title => {
  expect(validateTitle(title)).toBe('empty');
});

test.each(['1', '部屋 12', 'غرفة', '🏨'.repeat(60)])(
  'validateTitle accepts %s',
  title => {
    expect(validateTitle(title)).toBeNull();
  },
);

test('validateTitle rejects 61 characters', () => {
  expect(validateTitle('a'.repeat(61))).toBe('tooLong');
});
