import {sampleWifiConnection} from '../../dev/fakes/FakeNetwork';
import {cameraFreeHosts, isolatedHosts} from '../../dev/fakes/lan/sampleLans';
import {
  advanceTime,
  changePhone,
  createTrialPhone,
  getScreen,
  launchApp,
  press,
  pressButton,
  runWifiScan,
} from '../appDriver';

let phone;

beforeEach(async () => {
  phone = await createTrialPhone();
});

const startScan = async () => {
  await launchApp(phone);
  await pressButton('Start');
  await advanceTime(1000);
};

test('acceptance check 2: a device with port 554 open shows "Stream port" under the network name', async () => {
  await launchApp(phone);
  await runWifiScan();

  expect(
    getScreen().getByRole('button', {name: /192\.168\.1\.64/}),
  ).toHaveTextContent(/Stream port/);
  expect(getScreen().getByText('Casa Alfama Guest')).toBeOnTheScreen();
});

test('acceptance check 3: without Wi-Fi the screen asks to connect and Start is disabled', async () => {
  phone.network.setWifiConnection(null);
  await launchApp(phone);

  expect(
    getScreen().getByText("Connect to the room's Wi-Fi to scan"),
  ).toBeOnTheScreen();
  expect(getScreen().getByRole('button', {name: 'Start'})).toBeDisabled();
});

test('Start is enabled when the phone joins a Wi-Fi network', async () => {
  phone.network.setWifiConnection(null);
  await launchApp(phone);
  await changePhone(() =>
    phone.network.setWifiConnection(sampleWifiConnection),
  );

  expect(getScreen().getByRole('button', {name: 'Start'})).toBeEnabled();
});

test('no permission is requested before a tool starts', async () => {
  await launchApp(phone);

  expect([...phone.permissions.requestedNames]).toEqual([]);
});

test('devices are listed while the scan is running', async () => {
  await startScan();

  expect(getScreen().getByText('Scanning…')).toBeOnTheScreen();
  expect(
    getScreen().getByRole('button', {name: /192\.168\.1\.64/}),
  ).toBeOnTheScreen();
});

test('with location denied the scan runs under "Unknown network"', async () => {
  phone.permissions.answers.location = false;
  await launchApp(phone);
  await runWifiScan();

  expect(getScreen().getByText('Unknown network')).toBeOnTheScreen();
  expect(getScreen().getByText('2 devices to check')).toBeOnTheScreen();
});

test('the summary counts the devices that could not be identified', async () => {
  await launchApp(phone);
  await runWifiScan();

  expect(
    getScreen().getByText(/^9 devices found in \d s · 1 unidentified$/),
  ).toBeOnTheScreen();
});

test('a network without cameras reads "Nothing flagged" with the blind spot', async () => {
  phone.lan.hosts = cameraFreeHosts;
  await launchApp(phone);
  await runWifiScan();

  expect(getScreen().getByText('Nothing flagged')).toBeOnTheScreen();
  expect(
    getScreen().getByText(
      /cannot see a camera that uses a memory card, mobile data or another network/,
    ),
  ).toBeOnTheScreen();
});

test('a network that shows only its gateway is inconclusive', async () => {
  phone.lan.hosts = isolatedHosts;
  await launchApp(phone);
  await runWifiScan();

  expect(getScreen().getByText('Inconclusive')).toBeOnTheScreen();
  expect(
    getScreen().getByText('Few devices visible; the network may hide them'),
  ).toBeOnTheScreen();
});

test('a larger subnet is reported', async () => {
  phone.network.setWifiConnection({
    ...sampleWifiConnection,
    netmask: '255.255.0.0',
  });
  await launchApp(phone);
  await runWifiScan();

  expect(
    getScreen().getByText('Only part of this network was scanned'),
  ).toBeOnTheScreen();
});

test.each([
  ['Stop', () => pressButton('Stop'), 'Stopped early'],
  [
    'losing Wi-Fi',
    () => changePhone(() => phone.network.setWifiConnection(null)),
    'Wi-Fi was lost during the scan',
  ],
  [
    'another network',
    () =>
      changePhone(() =>
        phone.network.setWifiConnection({
          ...sampleWifiConnection,
          ssid: 'Lobby',
        }),
      ),
    'The network changed during the scan',
  ],
  [
    'backgrounding',
    () => changePhone(() => phone.appLifecycle.setInForeground(false)),
    'You left the app during the scan',
  ],
])(
  '%s saves the scan as inconclusive with its reason',
  async (_cause, interruptScan, expectedReason) => {
    phone.lan.hosts = cameraFreeHosts;
    await startScan();
    await interruptScan();

    expect(getScreen().getByText('Inconclusive')).toBeOnTheScreen();
    expect(getScreen().getByText(expectedReason)).toBeOnTheScreen();
    expect(getScreen().getByText('Saved to History')).toBeOnTheScreen();
  },
);

test('the Wi-Fi binding and the wake lock are held only during the scan', async () => {
  await startScan();
  expect([phone.network.isBoundToWifi, phone.device.wakeLocks.size]).toEqual([
    true,
    1,
  ]);

  await advanceTime(8000);
  expect([phone.network.isBoundToWifi, phone.device.wakeLocks.size]).toEqual([
    false,
    0,
  ]);
});

test('a denied Local Network permission starts no scan', async () => {
  phone.network.hasLocalNetworkAccess = false;
  await startScan();

  expect(getScreen().getByText('Allow Local Network access')).toBeOnTheScreen();
  expect(phone.lan.contactedIps.size).toBe(0);
});

test('the Local Network card disappears on return from Settings', async () => {
  phone.network.hasLocalNetworkAccess = false;
  await startScan();
  phone.network.hasLocalNetworkAccess = true;
  await changePhone(() => phone.appLifecycle.setInForeground(true));

  expect(
    getScreen().getByText('Look for cameras on this Wi-Fi'),
  ).toBeOnTheScreen();
});

test('Device detail explains a flag', async () => {
  await launchApp(phone);
  await runWifiScan();
  await pressButton(/192\.168\.1\.64/);

  expect(getScreen().getByText('Why flagged')).toBeOnTheScreen();
  expect(
    getScreen().getByText(/Port 554 is open and speaks RTSP/),
  ).toBeOnTheScreen();
});

test('"This is mine" during a scan keeps the device out of the final flag count', async () => {
  await startScan();
  await pressButton(/192\.168\.1\.64/);
  await press('switch', /This is mine/);
  await pressButton('Back');
  await advanceTime(8000);

  expect(getScreen().getByText('1 device to check')).toBeOnTheScreen();
});

test('"This is mine" can be undone', async () => {
  await launchApp(phone);
  await runWifiScan();
  await pressButton(/192\.168\.1\.64/);
  await press('switch', /This is mine/);
  await press('switch', /This is mine/);
  await pressButton('Back');

  expect(getScreen().getByText('2 devices to check')).toBeOnTheScreen();
});

test('a failed save keeps the result on screen until Retry succeeds', async () => {
  await launchApp(phone);
  phone.disk.remainingWriteCount = 0;
  await runWifiScan();
  expect(getScreen().getByText('2 devices to check')).toBeOnTheScreen();

  phone.disk.remainingWriteCount = Infinity;
  await pressButton('Retry');
  expect(getScreen().getByText('Saved to History')).toBeOnTheScreen();
});
