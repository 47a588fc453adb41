import {samplePlace} from '../dev/fakes/sampleScans';
import {
  formatDuration,
  formatFullPlace,
  formatFullTime,
  formatShortPlace,
  isolateDirection,
} from './format';

test.each([
  [0.2, '1 s'],
  [29.98, '30 s'],
  [59.7, '1 min'],
  [72, '1 min 12 s'],
])('formatDuration(%d) is %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

test.each([
  [0, '10 Jan 2027, 23:30 (UTC+0)'],
  [345, '11 Jan 2027, 05:15 (UTC+5:45)'],
  [-210, '10 Jan 2027, 20:00 (UTC−3:30)'],
])('formatFullTime at offset %i is %s', (utcOffsetMinutes, expected) => {
  expect(
    formatFullTime({startedAt: '2027-01-10T23:30:00.000Z', utcOffsetMinutes}),
  ).toBe(expected);
});

test.each([
  [samplePlace, 'Alfama, Lisbon'],
  [{...samplePlace, neighbourhood: null}, 'Lisbon, Portugal'],
  [null, 'Location not recorded'],
])('formatShortPlace names %j', (place, expected) => {
  expect(formatShortPlace(place)).toBe(expected);
});

test('formatFullPlace names a city state once', () => {
  expect(
    formatFullPlace({
      ...samplePlace,
      neighbourhood: null,
      city: 'Singapore',
      country: 'Singapore',
    }),
  ).toBe('Singapore');
});

test('isolateDirection wraps only right-to-left text', () => {
  expect(['TV', 'סלון'].map(isolateDirection)).toEqual([
    'TV',
    '\u200E\u2068סלון\u2069',
  ]);
});
