import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {Linking, Platform, Vibration} from 'react-native';
import type {Device} from '../services/Device';

// iOS ignores the duration and plays its fixed system vibration.
const VIBRATION_DURATION_MS = 200;

const androidSettingsActions = {
  wifi: 'android.settings.WIFI_SETTINGS',
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

// The library has a single on/off flag, so overlapping locks are tracked here.
const wakeLocks = new Set<symbol>();

export const device: Device = {
  vibrate: () => Vibration.vibrate(VIBRATION_DURATION_MS),
  acquireWakeLock: () => {
    const wakeLock = Symbol('wakeLock');
    wakeLocks.add(wakeLock);
    activateKeepAwake();
    return () => {
      if (wakeLocks.delete(wakeLock) && wakeLocks.size === 0) {
        deactivateKeepAwake();
      }
    };
  },
  openUrl: url => Linking.openURL(url),
  openSystemSettings: page =>
    Platform.OS === 'android'
      ? Linking.sendIntent(androidSettingsActions[page])
      : Linking.openSettings(),
};
