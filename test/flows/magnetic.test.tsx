import {AccessibilityInfo} from 'react-native';
import * as scrollBodyModule from '../../components/screen/ScrollBody';
import {
  advanceTime,
  changePhone,
  createTrialPhone,
  getScreen,
  launchApp,
  pressButton,
  selectTab,
} from '../appDriver';

const TRIAL_DURATION_MS = 72 * 3_600_000;

let phone;

beforeEach(async () => {
  phone = await createTrialPhone();
});

const openTab = async () => {
  await launchApp(phone);
  await selectTab('Magnetic');
};

const waitForCalibration = async () => {
  await openTab();
  await advanceTime(3200);
};

const holdMagnet = async () => {
  phone.magnetometer.getDisturbanceUt = () => 40;
  await advanceTime(300);
};

test('acceptance check 5: after calibration a magnet raises the reading, vibrates and counts a spike', async () => {
  await waitForCalibration();
  expect(getScreen().getByLabelText('Baseline µT: 48.0')).toBeOnTheScreen();
  await holdMagnet();

  expect(
    getScreen().getByText('Spike · 40.0 µT above baseline'),
  ).toBeOnTheScreen();
  expect(getScreen().getByLabelText('Spikes: 1')).toBeOnTheScreen();
  expect(phone.device.vibrationCount).toBe(1);
});

test('the screen asks to keep still and disables Save during calibration', async () => {
  await openTab();

  expect(getScreen().getByText('Calibrating · keep still')).toBeOnTheScreen();
  expect(getScreen().getByRole('button', {name: 'Save'})).toBeDisabled();
});

test('a spike is announced', async () => {
  await waitForCalibration();
  await holdMagnet();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Spike 1',
  );
});

test('Save stops the sensor and saves a session without spikes', async () => {
  await waitForCalibration();
  await pressButton('Save');

  expect(getScreen().getByText('Nothing flagged')).toBeOnTheScreen();
  expect(getScreen().getByText('Saved to History')).toBeOnTheScreen();
  expect(phone.magnetometer.subscriberCount).toBe(0);
});

test('leaving the tab stops the sensor and saves no session without spikes', async () => {
  await waitForCalibration();
  await selectTab('History');

  expect(phone.magnetometer.subscriberCount).toBe(0);
  expect(phone.device.wakeLocks.size).toBe(0);
  expect(getScreen().getByText(/No scans yet/)).toBeOnTheScreen();
});

test('going to the background saves a session with spikes', async () => {
  await waitForCalibration();
  await holdMagnet();
  await changePhone(() => phone.appLifecycle.setInForeground(false));

  expect(phone.magnetometer.subscriberCount).toBe(0);
  expect(getScreen().getByText('1 spike')).toBeOnTheScreen();
  expect(getScreen().getByText('Saved to History')).toBeOnTheScreen();
});

test('returning from the background starts a new session', async () => {
  await openTab();
  await changePhone(() => phone.appLifecycle.setInForeground(false));
  await changePhone(() => phone.appLifecycle.setInForeground(true));

  expect(phone.magnetometer.subscriberCount).toBe(1);
});

test('no session starts behind the access gate', async () => {
  phone.clock.timeShiftMs = TRIAL_DURATION_MS + 1000;
  await openTab();

  expect(phone.magnetometer.subscriberCount).toBe(0);
  expect([...phone.permissions.requestedNames]).toEqual([]);
});

test('a phone without a magnetometer shows "Not available on this device"', async () => {
  phone.magnetometer.isAvailable = false;
  await openTab();

  expect(
    getScreen().getByText('Not available on this device'),
  ).toBeOnTheScreen();
  expect(phone.device.wakeLocks.size).toBe(0);
});

test('samples update the reading without rendering the rest of the screen', async () => {
  const renderBody = jest.spyOn(scrollBodyModule, 'ScrollBody');
  await waitForCalibration();
  expect(renderBody).toHaveBeenCalled();
  renderBody.mockClear();
  phone.magnetometer.getDisturbanceUt = () => -5;
  await advanceTime(1000);

  expect(getScreen().getAllByText('43.0')).toHaveLength(2);
  expect(renderBody).not.toHaveBeenCalled();
});

test('Back on a pushed screen saves its spikes', async () => {
  const captureNavigator = jest.fn(() => ({}));
  await launchApp(phone, captureNavigator);
  const [navigator] = captureNavigator.mock.lastCall;
  await changePhone(() => navigator.push('Magnetic', {}));
  await advanceTime(3200);
  await holdMagnet();
  await pressButton('Back');
  await selectTab('History');

  expect(phone.magnetometer.subscriberCount).toBe(0);
  expect(
    getScreen().getByRole('button', {name: /Magnetic.* ·/}),
  ).toBeOnTheScreen();
});
