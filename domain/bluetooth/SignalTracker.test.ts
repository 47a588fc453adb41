import {SignalTracker} from './SignalTracker';

/** Ten packets a second for 10 s. */
const createTracker = getRssi => {
  const tracker = new SignalTracker(0);
  for (let timeMs = 0; timeMs <= 10_000; timeMs += 100) {
    tracker.addRssi(getRssi(timeMs), timeMs);
  }
  return tracker;
};

test.each([
  ['rising', timeMs => -80 + timeMs / 500],
  ['falling', timeMs => -50 - timeMs / 500],
  ['steady', timeMs => (timeMs % 200 === 0 ? -64 : -76)],
])('the trend is %s', (rssiTrend, getRssi) => {
  expect(createTracker(getRssi).getSignal(10_000)).toMatchObject({rssiTrend});
});

test('a trend expires 3 s after the last packet', () => {
  expect(
    createTracker(timeMs => -80 + timeMs / 500).getSignal(13_000),
  ).toMatchObject({rssiTrend: 'steady'});
});

test('the signal is lost 10 s after the last packet', () => {
  expect(createTracker(() => -60).getSignal(20_000)).toEqual({status: 'lost'});
});

test('the tracker is searching before the first packet', () => {
  expect(new SignalTracker(0).getSignal(9999)).toEqual({status: 'searching'});
});

test('a device without a valid packet in 10 s is not found', () => {
  expect(createTracker(() => 127).getSignal(10_000)).toEqual({
    status: 'notFound',
  });
});
