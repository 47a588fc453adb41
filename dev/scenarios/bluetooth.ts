import {
  crowdedAdvertisers,
  identifiedAdvertisers,
} from '../fakes/sampleAdvertisers';
import type {Scenario} from './scenario';

const WALK_PERIOD_MS = 16_000;
const WALK_RANGE_DB = 22;
const SIGNAL_DURATION_MS = 2000;

export const bluetoothScenarios: Record<string, Scenario> = {
  'bluetooth-walk': {
    title: 'Bluetooth: walking to and from the devices',
    setUp: ({bluetooth}) =>
      (bluetooth.getRssiOffsetDb = elapsedMs =>
        WALK_RANGE_DB * Math.sin((2 * Math.PI * elapsedMs) / WALK_PERIOD_MS)),
  },
  'bluetooth-signal-lost': {
    title: 'Bluetooth: signals that vanish',
    setUp: ({bluetooth}) =>
      (bluetooth.getRssiOffsetDb = elapsedMs =>
        elapsedMs < SIGNAL_DURATION_MS ? 0 : -Infinity),
  },
  'bluetooth-unflagged': {
    title: 'Bluetooth: nothing to flag',
    setUp: ({bluetooth}) => (bluetooth.advertisers = identifiedAdvertisers),
  },
  'bluetooth-empty': {
    title: 'Bluetooth: no devices',
    setUp: ({bluetooth}) => (bluetooth.advertisers = []),
  },
  'bluetooth-crowded': {
    title: 'Bluetooth: 250 devices',
    setUp: ({bluetooth}) => (bluetooth.advertisers = crowdedAdvertisers),
  },
  'bluetooth-off': {
    title: 'Bluetooth off',
    setUp: ({bluetooth}) => bluetooth.setState('poweredOff'),
  },
  'bluetooth-denied': {
    title: 'Bluetooth denied',
    setUp: ({permissions}) => (permissions.answers.bluetooth = false),
  },
  'bluetooth-unsupported': {
    title: 'No Bluetooth LE',
    setUp: ({bluetooth}) => bluetooth.setState('unsupported'),
  },
  'bluetooth-location-off': {
    title: 'Bluetooth: Location off on Android 11',
    setUp: ({bluetooth}) => (bluetooth.startProblem = 'locationOff'),
  },
};
