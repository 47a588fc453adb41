import {fireEvent} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {createAdvertisement} from '../../dev/fakes/sampleAdvertisers';
import {
  advanceTime,
  changePhone,
  createTrialPhone,
  getScreen,
  launchApp,
  press,
  pressButton,
  selectTab,
} from '../appDriver';

const TRIAL_DURATION_MS = 72 * 3_600_000;

const camera = createAdvertisement({
  deviceId: 'camera',
  name: 'GoPro 4821',
  rssi: -75,
});
const beacon = createAdvertisement({
  deviceId: 'beacon',
  name: 'Lobby beacon',
  rssi: -69,
  manufacturerDataHex: `4c000215${'5a'.repeat(20)}c5`,
});

let phone;

beforeEach(async () => {
  phone = await createTrialPhone();
  phone.bluetooth.advertisers = [beacon, camera];
});

const startScan = async () => {
  await launchApp(phone);
  await selectTab('Bluetooth');
  await pressButton('Start');
  await advanceTime(500);
};

const openLocator = async () => {
  await pressButton(/GoPro/);
  await pressButton('Find it');
  await advanceTime(1000);
};

// FlashList positions its rows absolutely, so the tree's order is not the visible order.
const getRowTop = element =>
  StyleSheet.flatten(element.props.style)?.top ?? getRowTop(element.parent);

const getRowNames = () =>
  getScreen()
    .getAllByText(/^(GoPro 4821|Lobby beacon)$/)
    .sort((a, b) => getRowTop(a) - getRowTop(b))
    .map(title => title.props.children);

test('acceptance check 4: a beacon is listed with RSSI and distance, and History has a 30 s scan', async () => {
  phone.bluetooth.advertisers = [beacon];
  await startScan();
  await advanceTime(30_000);

  expect(
    getScreen().getByRole('button', {name: /Lobby beacon/}),
  ).toHaveTextContent(/−69 dBm.*2\.5 m.*approx\./);
  await selectTab('History');
  expect(
    getScreen().getByRole('button', {name: /Bluetooth ·/}),
  ).toHaveTextContent(/30 s/);
});

test('"Nearest first" moves a nearer device above a flagged one', async () => {
  await startScan();
  expect(getRowNames()).toEqual(['GoPro 4821', 'Lobby beacon']);
  await press('radio', 'Nearest first');

  expect(getRowNames()).toEqual(['Lobby beacon', 'GoPro 4821']);
});

test('rows keep their positions until a touch ends', async () => {
  phone.bluetooth.advertisers = [beacon];
  await startScan();
  fireEvent(getScreen().getByText('Lobby beacon'), 'touchStart');
  phone.bluetooth.advertisers = [beacon, camera];
  await advanceTime(3000);
  expect(getRowNames()).toEqual(['Lobby beacon']);
  fireEvent(getScreen().getByText('Lobby beacon'), 'touchEnd');

  expect(getRowNames()).toEqual(['GoPro 4821', 'Lobby beacon']);
});

test('"This is mine" removes the flag while the scan keeps running', async () => {
  await startScan();
  await pressButton(/GoPro/);
  await press('switch', /This is mine/);
  await pressButton('Back');

  expect(getScreen().getByText('0 flagged')).toBeOnTheScreen();
  expect(phone.bluetooth.isScanning()).toBe(true);
});

test('leaving the tab stops the radio and saves the findings', async () => {
  await startScan();
  await selectTab('Wi-Fi');
  expect(phone.bluetooth.isScanning()).toBe(false);
  await selectTab('Bluetooth');

  expect(getScreen().getByText('1 device to check')).toBeOnTheScreen();
  expect(getScreen().getByText('Saved to History')).toBeOnTheScreen();
});

test('switching Bluetooth off during a scan saves the findings', async () => {
  await startScan();
  await changePhone(() => phone.bluetooth.setState('poweredOff'));

  expect(
    getScreen().getByText('Bluetooth stopped during the scan'),
  ).toBeOnTheScreen();
  expect(getScreen().getByText('Saved to History')).toBeOnTheScreen();
});

test('the "Bluetooth is off" card opens the settings and clears when Bluetooth is on', async () => {
  phone.bluetooth.setState('poweredOff');
  await startScan();
  await pressButton('Open Settings');
  expect(phone.device.openedSettingsPages).toEqual(['bluetooth']);
  await changePhone(() => phone.bluetooth.setState('poweredOn'));

  expect(getScreen().queryByText('Bluetooth is off')).toBeNull();
});

test('the permission card opens the settings and clears after the permission is granted there', async () => {
  phone.permissions.answers.bluetooth = false;
  await startScan();
  await pressButton('Open Settings');
  expect(phone.permissions.settingsOpenCount).toBe(1);
  await changePhone(() => phone.appLifecycle.setInForeground(false));
  phone.permissions.answers.bluetooth = true;
  await changePhone(() => phone.appLifecycle.setInForeground(true));

  expect(getScreen().queryByText('Allow Bluetooth access')).toBeNull();
});

test('a scan that the radio refuses shows the problem instead of a result', async () => {
  phone.bluetooth.startProblem = 'locationOff';
  await startScan();

  expect(getScreen().getByText('Location is off')).toBeOnTheScreen();
});

test('the locator says "Warmer" during a scan when the signal rises', async () => {
  await startScan();
  await openLocator();
  phone.bluetooth.getRssiOffsetDb = () => 20;
  await advanceTime(2000);

  expect(getScreen().getByText('Warmer')).toBeOnTheScreen();
});

test('the locator runs the radio after a scan until it is closed', async () => {
  await startScan();
  await pressButton('Stop');
  await openLocator();
  expect(getScreen().getByText('−75 dBm')).toBeOnTheScreen();
  await pressButton('Back');

  expect(phone.bluetooth.isScanning()).toBe(false);
  expect(phone.device.wakeLocks.size).toBe(0);
});

test('the locator does not start behind the access gate', async () => {
  await startScan();
  await pressButton('Stop');
  phone.clock.timeShiftMs = TRIAL_DURATION_MS + 1000;
  await openLocator();

  expect(phone.bluetooth.isScanning()).toBe(false);
  expect(getScreen().getByRole('button', {name: 'Go Pro'})).toBeOnTheScreen();
});
