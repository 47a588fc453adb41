import {describeAccess} from './describeAccess';

const entitlement = {
  account: {trialEndsAt: '2027-01-13T12:00:00.000Z'},
  passEndsAt: '2027-01-13T14:00:00.000Z',
  proExpiresAt: null,
  hasRenewalCheckFailed: false,
};

test.each([
  ['2027-01-01T12:00:00Z', 'Trial – 3 days left'],
  ['2027-01-10T12:00:01Z', 'Trial – 3 days left'],
  ['2027-01-11T12:00:00Z', 'Trial – 2 days left'],
  ['2027-01-12T12:00:00Z', 'Trial – 24 hours left'],
  ['2027-01-13T11:59:59Z', 'Trial – 1 min left'],
  ['2027-01-13T13:13:00Z', 'Pass – 47 min left'],
  ['2027-01-13T14:00:00Z', 'Free – trial ended'],
])('at %s the status reads "%s"', (time, expected) => {
  expect(describeAccess(entitlement, Date.parse(time)).title).toBe(expected);
});
