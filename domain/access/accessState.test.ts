import {getAccessState} from './accessState';

const trial = {
  account: {
    userId: 'user',
    createdAt: '2027-01-10T21:42:00.000Z',
    trialEndsAt: '2027-01-13T21:42:00.000Z',
  },
  passEndsAt: null,
  lastPassDate: null,
  proExpiresAt: null,
  hasRenewalCheckFailed: false,
};
const pass = {...trial, passEndsAt: '2027-01-14T11:00:00.000Z'};
const pro = {...pass, proExpiresAt: '2027-02-01T00:00:00.000Z'};
const unconfirmedPro = {...pro, hasRenewalCheckFailed: true};

test.each([
  ['trial', '1 ms before the trial ends', trial, '2027-01-13T21:41:59.999Z'],
  ['free', 'when the trial ends', trial, '2027-01-13T21:42:00Z'],
  ['pass', '1 ms before the pass ends', pass, '2027-01-14T10:59:59.999Z'],
  ['free', 'when the pass ends', pass, '2027-01-14T11:00:00Z'],
  ['pro', 'during the trial with Pro', pro, '2027-01-11T00:00:00Z'],
  ['pro', 'during a pass with Pro', pro, '2027-01-14T10:30:00Z'],
  ['pro', 'at the expiry until the renewal check', pro, '2027-02-01T00:00:00Z'],
  ['free', 'after a failed renewal check', unconfirmedPro, '2027-02-01T00:00Z'],
  ['free', 'without an account', {...trial, account: null}, '2027-01-11'],
])('getAccessState returns %s %s', (expected, _case, entitlement, time) => {
  expect(getAccessState(entitlement, Date.parse(time))).toBe(expected);
});
