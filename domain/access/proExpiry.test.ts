import {getProExpiry} from './proExpiry';

const timeMs = Date.parse('2027-01-10T00:00:00Z');

test('an inactive subscription grants nothing, whatever its expiry', () => {
  const status = {active: false, expiresAt: '2027-02-01T00:00:00.000Z'};

  expect(getProExpiry(status, timeMs)).toBeNull();
});

test('an active subscription lasts until its expiry', () => {
  const status = {active: true, expiresAt: '2027-01-17T00:00:00.000Z'};

  expect(getProExpiry(status, timeMs)).toBe('2027-01-17T00:00:00.000Z');
});

test('a subscription without an expiry lasts 30 days', () => {
  const status = {active: true, expiresAt: null};

  expect(getProExpiry(status, timeMs)).toBe('2027-02-09T00:00:00.000Z');
});

test('a subscription in its grace period lasts one day', () => {
  const status = {active: true, expiresAt: '2027-01-08T00:00:00.000Z'};

  expect(getProExpiry(status, timeMs)).toBe('2027-01-11T00:00:00.000Z');
});
