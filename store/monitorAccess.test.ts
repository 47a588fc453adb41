import {DAY_MS, HOUR_MS} from '../domain/durations';
import {advanceTimers, createPhone, launchStore} from '../test/accessStore';

let phone;

beforeEach(async () => {
  phone = await createPhone(0);
});

/** Relaunches 5 s before the time that is `durationMs` after the account was created. */
const launchShortlyBefore = durationMs => {
  phone.clock.timeShiftMs = durationMs - 5000;
  return launchStore(phone);
};

const subscribe = planId => {
  phone.billing.startSubscription(planId);
  return launchStore(phone);
};

test('the trial ends exactly 72 hours after the account was created', async () => {
  const app = await launchShortlyBefore(72 * HOUR_MS);
  await advanceTimers(4999);
  expect(app.observedStates).toEqual(['trial']);

  await advanceTimers(1);
  expect(app.observedStates).toEqual(['trial', 'free']);
});

test('an expiry in the background takes effect on return', async () => {
  const app = await launchStore(phone);
  phone.appLifecycle.setInForeground(false);
  phone.clock.timeShiftMs = 4 * DAY_MS;
  phone.appLifecycle.setInForeground(true);

  expect(app.observedStates).toEqual(['trial', 'free']);
});

test('no timer runs in the background', async () => {
  await launchStore(phone);
  await advanceTimers(1000);
  phone.appLifecycle.setInForeground(false);

  expect(jest.getTimerCount()).toBe(0);
});

test('a yearly plan sets no timer that overflows', async () => {
  const startTimer = jest.spyOn(phone.clock, 'startTimer');
  await subscribe('yearly');
  await advanceTimers(120_000);

  const delaysMs = startTimer.mock.calls.map(([delayMs]) => delayMs);
  expect(Math.max(...delaysMs)).toBe(60_000);
});

test('a status event grants Pro', async () => {
  const app = await launchStore(phone);
  phone.billing.startSubscription('monthly');

  expect(app.readState()).toBe('pro');
});

test('a query without a subscription on return ends Pro', async () => {
  const app = await subscribe('monthly');
  phone.billing.endSubscription();
  phone.appLifecycle.setInForeground(true);
  await advanceTimers();

  expect(app.readState()).toBe('trial');
});

test('Pro is uninterrupted by a renewal while the app is open', async () => {
  await subscribe('weekly');
  phone.billing.responseDelayMs = 2000;
  const app = await launchShortlyBefore(7 * DAY_MS);
  await advanceTimers(120_000);

  expect(app.observedStates).toEqual(['pro']);
});

test('Pro is uninterrupted by a renewal while the app was closed', async () => {
  await subscribe('weekly');
  phone.billing.responseDelayMs = 2000;
  const app = await launchShortlyBefore(9 * DAY_MS);
  await advanceTimers(120_000);

  expect(app.observedStates).toEqual(['pro']);
});

test('a cancelled subscription ends at its expiry', async () => {
  await subscribe('weekly');
  const app = await launchShortlyBefore(7 * DAY_MS);
  phone.billing.endSubscription();
  await advanceTimers(5000);

  expect(app.observedStates).toEqual(['pro', 'free']);
});

test.each([
  ['until its known expiry', true, 7 * DAY_MS],
  ['for 30 days without a known expiry', false, 30 * DAY_MS],
])('offline, Pro lasts %s', async (_case, reportsExpiry, durationMs) => {
  phone.billing.reportsExpiry = reportsExpiry;
  await subscribe('weekly');
  phone.billing.isAvailable = false;
  const app = await launchShortlyBefore(durationMs);
  await advanceTimers(4999);
  expect(app.observedStates).toEqual(['pro']);

  await advanceTimers(1);
  expect(app.observedStates).toEqual(['pro', 'free']);
});

test('an expired Pro ends after 10 s without a reply', async () => {
  await subscribe('weekly');
  phone.billing.responseDelayMs = HOUR_MS;
  const app = await launchShortlyBefore(8 * DAY_MS);
  await advanceTimers(10_000);

  expect(app.observedStates).toEqual(['pro', 'free']);
});

test('a relaunch does not repeat the allowance for the renewal check', async () => {
  await subscribe('weekly');
  phone.billing.isAvailable = false;
  await launchShortlyBefore(8 * DAY_MS);

  expect((await launchStore(phone)).observedStates).toEqual(['free']);
});

test('an unconfirmed Pro returns within a minute of the store', async () => {
  await subscribe('weekly');
  phone.billing.isAvailable = false;
  const app = await launchShortlyBefore(8 * DAY_MS);
  phone.billing.isAvailable = true;
  await advanceTimers(60_000);

  expect(app.observedStates).toEqual(['pro', 'free', 'pro']);
});
