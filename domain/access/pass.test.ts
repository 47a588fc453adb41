import {createPass, getPassAvailableTimeMs} from './pass';

const createFixedZone = offsetMinutes => ({
  getUtcOffsetMinutes: () => offsetMinutes,
});

const createChangingZone = (changeTime, beforeMinutes, afterMinutes) => ({
  getUtcOffsetMinutes: timeMs =>
    timeMs < Date.parse(changeTime) ? beforeMinutes : afterMinutes,
});

const getAvailableTime = (lastPassDate, time, timeZone) => {
  const timeMs = getPassAvailableTimeMs(
    lastPassDate,
    Date.parse(time),
    timeZone,
  );
  return timeMs && new Date(timeMs).toISOString();
};

const tokyo = createFixedZone(540);

test('a pass ends after 60 minutes and carries the local date', () => {
  expect(createPass(Date.parse('2027-01-14T20:00:00Z'), tokyo)).toEqual({
    passEndsAt: '2027-01-14T21:00:00.000Z',
    lastPassDate: '2027-01-15',
  });
});

test('a pass lasts 60 real minutes across a daylight-saving change', () => {
  const berlin = createChangingZone('2027-03-28T01:00:00Z', 60, 120);

  expect(createPass(Date.parse('2027-03-28T00:30Z'), berlin).passEndsAt).toBe(
    '2027-03-28T01:30:00.000Z',
  );
});

test('the first pass is available at once', () => {
  expect(getAvailableTime(null, '2027-01-14T10:00:00Z', tokyo)).toBeNull();
});

test('1 ms before local midnight the next pass is available at midnight', () => {
  expect(
    getAvailableTime('2027-01-14', '2027-01-14T14:59:59.999Z', tokyo),
  ).toBe('2027-01-14T15:00:00.000Z');
});

test('a pass is available at local midnight', () => {
  expect(getAvailableTime('2027-01-14', '2027-01-14T15:00Z', tokyo)).toBeNull();
});

test.each([
  ['has 23 hours', '2027-03-28', '01:00', 60, 120, '2027-03-28T22:00:00.000Z'],
  ['has 25 hours', '2027-10-31', '01:00', 120, 60, '2027-10-31T23:00:00.000Z'],
  [
    'ends at 01:00',
    '2027-03-27',
    '22:00',
    120,
    180,
    '2027-03-27T22:00:00.000Z',
  ],
  [
    'repeats 23:00',
    '2027-10-30',
    '21:00',
    180,
    120,
    '2027-10-30T22:00:00.000Z',
  ],
])(
  'the next pass is available at the end of a daylight-saving day that %s',
  (_case, date, changeTime, beforeMinutes, afterMinutes, expected) => {
    const timeZone = createChangingZone(
      `${date}T${changeTime}Z`,
      beforeMinutes,
      afterMinutes,
    );

    expect(getAvailableTime(date, `${date}T00:30Z`, timeZone)).toBe(expected);
  },
);

test('a pass is available after moving to a time zone with another date', () => {
  expect(getAvailableTime('2027-01-14', '2027-01-14T20:00Z', tokyo)).toBeNull();
});

test('after moving west on the same date, the next pass is available at the new midnight', () => {
  const newYork = createFixedZone(-300);

  expect(getAvailableTime('2027-01-14', '2027-01-14T20:00Z', newYork)).toBe(
    '2027-01-15T05:00:00.000Z',
  );
});
