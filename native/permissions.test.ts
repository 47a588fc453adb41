import {AppState, NativeModules, Platform} from 'react-native';

const grantedPermissions = new Set();
const request = jest.fn();
// The library reads its native module on import. Jest resolves its iOS files,
// which request each permission separately.
NativeModules.RNPermissions = {
  check: async permission =>
    grantedPermissions.has(permission) ? 'granted' : 'denied',
  request,
};
const {permissions} = require('./permissions');

const setAndroidApiLevel = apiLevel => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
};

const grantOnRequest = (...acceptedPermissions) =>
  request.mockImplementation(async permission => {
    if (!acceptedPermissions.includes(permission)) {
      return 'blocked';
    }
    grantedPermissions.add(permission);
    return 'granted';
  });

beforeEach(() => {
  jest.restoreAllMocks();
  grantedPermissions.clear();
  request.mockReset();
  AppState.currentState = 'active';
  AppState.addEventListener = jest.fn(() => ({remove: () => {}}));
});

test('isGranted shows no prompt', async () => {
  await permissions.isGranted('camera');

  expect(request).not.toHaveBeenCalled();
});

test('a request settles only after the app has resumed', async () => {
  AppState.currentState = 'background';
  const onSettled = jest.fn();
  permissions.requestPermission('camera').then(onSettled);
  await new Promise(setImmediate);
  expect(onSettled).not.toHaveBeenCalled();

  AppState.currentState = 'active';
  AppState.addEventListener.mock.calls[0][1]('active');
  await new Promise(setImmediate);
  expect(onSettled).toHaveBeenCalledWith(false);
});

test('a second request waits until the first prompt is answered', async () => {
  let answerPrompt;
  request.mockReturnValueOnce(new Promise(resolve => (answerPrompt = resolve)));
  const requests = [
    permissions.requestPermission('camera'),
    permissions.requestPermission('location'),
  ];
  await new Promise(setImmediate);
  expect(request).toHaveBeenCalledTimes(1);

  answerPrompt('blocked');
  await Promise.all(requests);
  expect(request).toHaveBeenCalledTimes(2);
});

describe('on iOS', () => {
  test('Bluetooth is granted when it is authorized but switched off', async () => {
    request.mockImplementation(async () => {
      grantedPermissions.add('ios.permission.BLUETOOTH');
      return 'unavailable';
    });

    expect(await permissions.requestPermission('bluetooth')).toBe(true);
  });

  test('the camera is not granted when the user refuses', async () => {
    grantOnRequest();

    expect(await permissions.requestPermission('camera')).toBe(false);
  });

  test('location needs only access while in use', async () => {
    grantOnRequest('ios.permission.LOCATION_WHEN_IN_USE');

    expect(await permissions.requestPermission('location')).toBe(true);
  });
});

describe('on Android 12', () => {
  beforeEach(() => setAndroidApiLevel(31));

  test('Bluetooth is granted without location', async () => {
    grantOnRequest(
      'android.permission.BLUETOOTH_SCAN',
      'android.permission.BLUETOOTH_CONNECT',
    );

    expect(await permissions.requestPermission('bluetooth')).toBe(true);
  });

  test('Bluetooth is not granted with the scan permission alone', async () => {
    grantOnRequest('android.permission.BLUETOOTH_SCAN');

    expect(await permissions.requestPermission('bluetooth')).toBe(false);
  });

  test('location requests approximate and precise access', async () => {
    await permissions.requestPermission('location');

    expect(request.mock.calls).toEqual([
      ['android.permission.ACCESS_COARSE_LOCATION'],
      ['android.permission.ACCESS_FINE_LOCATION'],
    ]);
  });

  test('location is granted with approximate access', async () => {
    grantOnRequest('android.permission.ACCESS_COARSE_LOCATION');

    expect(await permissions.requestPermission('location')).toBe(true);
  });

  test('location is not requested again after approximate access', async () => {
    grantedPermissions.add('android.permission.ACCESS_COARSE_LOCATION');

    await permissions.requestPermission('location');

    expect(request).not.toHaveBeenCalled();
  });
});

test('on Android 11, Bluetooth requests precise location only', async () => {
  setAndroidApiLevel(30);

  await permissions.requestPermission('bluetooth');

  expect(request.mock.calls).toEqual([
    ['android.permission.ACCESS_FINE_LOCATION'],
  ]);
});
