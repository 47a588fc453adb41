import {NativeModules} from 'react-native';

const getCurrentPosition = jest.fn();
// The library reads its native module on import.
NativeModules.RNFusedLocation = {
  getCurrentPosition,
  addListener: () => {},
  removeListeners: () => {},
};
const {geolocation} = require('./geolocation');

const answerWithFixFrom = time =>
  getCurrentPosition.mockImplementation((_options, onSuccess) =>
    onSuccess({
      coords: {latitude: 38.71, longitude: -9.13},
      timestamp: Date.parse(time),
    }),
  );

beforeAll(() => jest.useFakeTimers({now: Date.parse('2027-01-10T12:00:00Z')}));

test('getPosition returns the coordinates of a fix that is 20 minutes old', async () => {
  answerWithFixFrom('2027-01-10T11:40:00Z');

  expect(await geolocation.getPosition()).toEqual({lat: 38.71, lon: -9.13});
});

test('getPosition returns null for an older fix', async () => {
  answerWithFixFrom('2027-01-10T11:39:59Z');

  expect(await geolocation.getPosition()).toBeNull();
});

test('getPosition returns null when the request fails', async () => {
  getCurrentPosition.mockImplementation((_options, _onSuccess, onError) =>
    onError({code: 3, message: 'Location request timed out.'}),
  );

  expect(await geolocation.getPosition()).toBeNull();
});

test("getPosition overrides the library's infinite timeout, infinite cache age and dialog", async () => {
  answerWithFixFrom('2027-01-10T12:00:00Z');

  await geolocation.getPosition();

  expect(getCurrentPosition.mock.lastCall[0]).toMatchObject({
    timeout: 10_000,
    maximumAge: 120_000,
    showLocationDialog: false,
  });
});
