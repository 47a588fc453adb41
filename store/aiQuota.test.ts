import {HOUR_MS, MINUTE_MS} from '../domain/durations';
import {createPhone, launchStore} from '../test/accessStore';
import {readAiAvailableTimeMs, recordAiAnalysis} from './aiQuota';
import {watchAdForPass} from './passThunks';
import {purchasePlan} from './subscriptionThunks';

let phone;
let app;

const setTime = time => {
  phone.clock.timeShiftMs = Date.parse(time) - Date.now();
};

beforeEach(async () => {
  phone = await createPhone(0);
  app = await launchStore(phone);
  setTime('2027-01-10T13:00:00Z');
});

const recordOnePerMinute = analysisCount => {
  for (let index = 0; index < analysisCount; index++) {
    app.dispatch(recordAiAnalysis());
    phone.clock.timeShiftMs += MINUTE_MS;
  }
};

const readAvailableTime = () => {
  const timeMs = app.dispatch(readAiAvailableTimeMs());
  return timeMs && new Date(timeMs).toISOString();
};

test('a tenth analysis is allowed', () => {
  recordOnePerMinute(9);

  expect(readAvailableTime()).toBeNull();
});

test('an eleventh analysis is refused until one hour after the first', () => {
  recordOnePerMinute(10);
  setTime('2027-01-10T13:59:59.999Z');

  expect(readAvailableTime()).toBe('2027-01-10T14:00:00.000Z');
});

test('an analysis is allowed exactly one hour after the first', () => {
  recordOnePerMinute(10);
  setTime('2027-01-10T14:00:00Z');

  expect(readAvailableTime()).toBeNull();
});

test('the window rolls by one analysis at a time', () => {
  recordOnePerMinute(10);
  setTime('2027-01-10T14:00:00Z');
  app.dispatch(recordAiAnalysis());

  expect(readAvailableTime()).toBe('2027-01-10T14:01:00.000Z');
});

test('the limit survives a relaunch', async () => {
  recordOnePerMinute(10);
  app = await launchStore(phone);

  expect(readAvailableTime()).toBe('2027-01-10T14:00:00.000Z');
});

test('the limit applies during a pass', async () => {
  setTime('2027-01-20T13:00:00Z');
  await app.dispatch(watchAdForPass());
  recordOnePerMinute(10);

  expect(readAvailableTime()).toBe('2027-01-20T14:00:00.000Z');
});

test('buying Pro lifts the limit', async () => {
  recordOnePerMinute(10);
  await app.dispatch(purchasePlan('weekly'));

  expect(readAvailableTime()).toBeNull();
});

test('a clock that is set back does not extend the limit', () => {
  recordOnePerMinute(10);
  phone.clock.timeShiftMs -= 5 * HOUR_MS;

  expect(readAvailableTime()).toBeNull();
});
