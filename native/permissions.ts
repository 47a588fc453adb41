import pLimit from 'p-limit';
import {Platform} from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
  type Permission,
} from 'react-native-permissions';
import type {PermissionName, Permissions} from '../services/Permissions';
import {appLifecycle} from './appLifecycle';

interface PermissionGroup {
  required: Permission[];
  /** Requested in the same prompt, but not needed for the group to be granted. */
  optional?: Permission[];
}

const ANDROID_12_API_LEVEL = 31;

const getPermissionGroups = (): Record<PermissionName, PermissionGroup> => {
  const {ANDROID, IOS} = PERMISSIONS;
  if (Platform.OS !== 'android') {
    return {
      bluetooth: {required: [IOS.BLUETOOTH]},
      camera: {required: [IOS.CAMERA]},
      location: {required: [IOS.LOCATION_WHEN_IN_USE]},
    };
  }
  return {
    bluetooth: {
      required:
        Platform.Version >= ANDROID_12_API_LEVEL
          ? [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT]
          : [ANDROID.ACCESS_FINE_LOCATION],
    },
    camera: {required: [ANDROID.CAMERA]},
    // Approximate location gives the place; only the SSID needs precise location.
    location: {
      required: [ANDROID.ACCESS_COARSE_LOCATION],
      optional: [ANDROID.ACCESS_FINE_LOCATION],
    },
  };
};

const isGranted = async (name: PermissionName): Promise<boolean> => {
  const {required} = getPermissionGroups()[name];
  const statuses = await checkMultiple(required);
  return required.every(permission => statuses[permission] === RESULTS.GRANTED);
};

// Android's prompt backgrounds the app, and its result can arrive before the
// app has resumed. A scan that started then would stop at once.
const waitUntilInForeground = () =>
  new Promise<void>(resolve => {
    const resolveInForeground = () => {
      if (appLifecycle.isInForeground()) {
        unsubscribe();
        resolve();
      }
    };
    const unsubscribe = appLifecycle.onChange(resolveInForeground);
    resolveInForeground();
  });

// The Android activity keeps one listener, so an overlapped request would never settle.
const enqueueRequest = pLimit(1);

const requestPermission = async (name: PermissionName): Promise<boolean> => {
  // A second request would ask a user who chose approximate location to upgrade.
  if (await isGranted(name)) {
    return true;
  }
  const {required, optional = []} = getPermissionGroups()[name];
  await requestMultiple([...required, ...optional]);
  await waitUntilInForeground();
  // On iOS the request's result is `unavailable` while Bluetooth is switched
  // off, whereas a check reads only the authorization.
  return isGranted(name);
};

export const permissions: Permissions = {
  isGranted,
  requestPermission: name => enqueueRequest(requestPermission, name),
  openAppSettings: () => openSettings('application'),
};
