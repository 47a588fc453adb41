import {HOUR_MS} from '../domain/durations';
import {advanceTimers, createPhone, launchStore} from '../test/accessStore';
import {watchAdForPass} from './passThunks';

let phone;
let app;

beforeEach(async () => {
  phone = await createPhone(72 * HOUR_MS);
  app = await launchStore(phone);
});

test('an earned ad grants exactly 60 minutes', async () => {
  await app.dispatch(watchAdForPass());
  await advanceTimers(3_599_999);
  expect(app.observedStates).toEqual(['free', 'pass']);

  await advanceTimers(1);
  expect(app.observedStates).toEqual(['free', 'pass', 'free']);
});

test.each(['closed', 'failed'])('a %s ad grants nothing', async outcome => {
  phone.ads.outcome = outcome;

  expect(await app.dispatch(watchAdForPass())).toBe(outcome);
  expect(app.readState()).toBe('free');
});

test('a failed ad does not use the daily pass', async () => {
  phone.ads.outcome = 'failed';
  await app.dispatch(watchAdForPass());
  phone.ads.outcome = 'earned';

  expect(await app.dispatch(watchAdForPass())).toBe('earned');
});

test('two simultaneous requests show one ad', async () => {
  const outcomes = await Promise.all([
    app.dispatch(watchAdForPass()),
    app.dispatch(watchAdForPass()),
  ]);

  expect(outcomes).toEqual(['earned', 'refused']);
  expect(phone.ads.showCount).toBe(1);
});

test('a pass survives a relaunch', async () => {
  await app.dispatch(watchAdForPass());

  expect((await launchStore(phone)).readState()).toBe('pass');
});

test('a second pass on the same date is refused after a relaunch', async () => {
  await app.dispatch(watchAdForPass());
  phone.clock.timeShiftMs += 2 * HOUR_MS;
  app = await launchStore(phone);

  expect(await app.dispatch(watchAdForPass())).toBe('refused');
});

test('a time-zone change does not end a pass', async () => {
  await app.dispatch(watchAdForPass());
  phone.clock.utcOffsetMinutes = 780;

  expect(app.readState()).toBe('pass');
});

test('no ad is shown during the trial', async () => {
  phone.clock.timeShiftMs = 0;

  expect(await app.dispatch(watchAdForPass())).toBe('refused');
});
