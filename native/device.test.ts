import {Linking, NativeModules, Platform} from 'react-native';

let isScreenKeptOn = false;
// The library reads its native module on import.
NativeModules.ReactNativeKCKeepAwake = {
  activate: () => (isScreenKeptOn = true),
  deactivate: () => (isScreenKeptOn = false),
};
const {device} = require('./device');

describe('acquireWakeLock', () => {
  test('keeps the screen on until the last lock is released', () => {
    const releaseFirst = device.acquireWakeLock();
    const releaseSecond = device.acquireWakeLock();

    releaseFirst();
    expect(isScreenKeptOn).toBe(true);
    releaseSecond();
    expect(isScreenKeptOn).toBe(false);
  });

  test('ignores a second release of the same lock', () => {
    const releaseFirst = device.acquireWakeLock();
    const releaseSecond = device.acquireWakeLock();

    releaseFirst();
    releaseFirst();

    expect(isScreenKeptOn).toBe(true);
    releaseSecond();
  });
});

describe('openSystemSettings', () => {
  test.each([
    ['wifi', 'android.settings.WIFI_SETTINGS'],
    ['bluetooth', 'android.settings.BLUETOOTH_SETTINGS'],
  ])('opens the %s settings on Android', async (radio, expectedAction) => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await device.openSystemSettings(radio);

    expect(Linking.sendIntent).toHaveBeenLastCalledWith(expectedAction);
  });

  test("opens the app's settings on iOS", async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await device.openSystemSettings('bluetooth');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
