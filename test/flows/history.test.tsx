import {fireEvent} from '@testing-library/react-native';
import {sampleRouter, seedScan} from '../../dev/fakes/sampleScans';
import {
  advanceTime,
  createTrialPhone,
  getScreen,
  launchApp,
  loadImages,
  press,
  pressButton,
  runWifiScan,
  selectTab,
  typeText,
} from '../appDriver';

let phone;

beforeEach(async () => {
  phone = await createTrialPhone();
});

const openHistory = async () => {
  await launchApp(phone);
  await selectTab('History');
};

const openScan = async title => {
  await openHistory();
  await pressButton(title);
};

const getRow = name => getScreen().getByRole('button', {name});

const runRowAction = async (name, actionName) => {
  fireEvent(getRow(name), 'accessibilityAction', {nativeEvent: {actionName}});
  await advanceTime(50);
};

test('acceptance check 8: a renamed scan keeps its title after a relaunch, and a deleted one is gone', async () => {
  await seedScan(phone, 'wifi');
  await openScan(/Wi-Fi · Lisbon/);
  await pressButton('Rename');
  await typeText('Name', ' Room 12 ');
  await pressButton('Save');

  await openScan(/Room 12/);
  expect(getScreen().getByRole('heading', {name: 'Room 12'})).toBeOnTheScreen();

  await pressButton('Delete');
  await pressButton('Delete scan');
  expect(
    getScreen().getByText('No scans yet – run a tool to start'),
  ).toBeOnTheScreen();
  await openHistory();
  expect(
    getScreen().getByText('No scans yet – run a tool to start'),
  ).toBeOnTheScreen();
});

test('acceptance check 9: with location denied a scan is saved with "Location not recorded"', async () => {
  phone.permissions.answers.location = false;
  await launchApp(phone);
  await runWifiScan();
  await openHistory();

  expect(getRow(/Wi-Fi · Scan · 21:42/)).toHaveTextContent(
    /Location not recorded/,
  );
});

test('a row shows the title, place, time, duration and flag count', async () => {
  await seedScan(phone, 'wifi');
  await openHistory();

  expect(getRow(/Lisbon/)).toHaveTextContent(
    'Wi-Fi · Lisbon · 21:42Alfama, Lisbon10 Jan, 21:42 · 7 s1 flag',
  );
});

test('scans are listed newest first', async () => {
  await seedScan(phone, 'wifi', {startedAt: '2027-01-08T10:00:00.000Z'});
  await seedScan(phone, 'magnetic', {startedAt: '2027-01-09T10:00:00.000Z'});
  await openHistory();

  expect(
    getScreen()
      .getAllByText(/ · Lisbon · /)
      .map(title => title.props.children),
  ).toEqual(['Magnetic · Lisbon · 10:00', 'Wi-Fi · Lisbon · 10:00']);
});

test('a scan keeps its local time after a change of time zone', async () => {
  await seedScan(phone, 'wifi');
  phone.clock.utcOffsetMinutes = 540;
  await openHistory();

  expect(getRow(/Lisbon/)).toHaveTextContent(/10 Jan, 21:42/);
});

test('a stopped scan without flags reads "Inconclusive", not "No flags"', async () => {
  await seedScan(phone, 'wifi', {
    result: {tool: 'wifi', devices: [sampleRouter]},
    status: 'stopped',
  });
  await openHistory();

  expect(getRow(/Lisbon/)).toHaveTextContent(/StoppedInconclusive$/);
});

test('a filter hides the scans of other tools', async () => {
  await seedScan(phone, 'wifi');
  await seedScan(phone, 'magnetic');
  await openHistory();
  await press('radio', 'Magnetic');

  expect(getScreen().getByText(/ · Lisbon · /)).toHaveTextContent(
    'Magnetic · Lisbon · 21:42',
  );
});

test('a filter without scans has its own empty state', async () => {
  await seedScan(phone, 'wifi');
  await openHistory();
  await press('radio', 'Lens');

  expect(getScreen().getByText('No Lens scans')).toBeOnTheScreen();
});

test('an unreadable record is listed as such', async () => {
  await phone.keyValueStorage.setItem('scan:bad', '{');
  await openHistory();

  expect(getScreen().getByText('Unreadable scan')).toBeOnTheScreen();
});

test('a title of 61 characters is refused and stays in the field', async () => {
  await seedScan(phone, 'wifi');
  await openScan(/Lisbon/);
  await pressButton('Rename');
  await typeText('Name', 'a'.repeat(61));
  await pressButton('Save');

  expect(
    getScreen().getByText('Use 60 characters or fewer.'),
  ).toBeOnTheScreen();
  expect(getScreen().getByLabelText('Name')).toHaveDisplayValue('a'.repeat(61));
});

test.each([
  ['Back keeps', [], 'Room 7'],
  ['Cancel discards', ['Cancel'], 'Wi-Fi · Lisbon · 21:42'],
])('%s a typed name', async (_description, buttonNames, expectedTitle) => {
  await seedScan(phone, 'wifi');
  await openScan(/Lisbon/);
  await pressButton('Rename');
  await typeText('Name', 'Room 7');
  for (const name of [...buttonNames, 'Back']) {
    await pressButton(name);
  }

  expect(getScreen().getByText(expectedTitle)).toBeOnTheScreen();
});

test('cancelling the confirmation keeps the scan', async () => {
  await seedScan(phone, 'wifi');
  await openHistory();
  await runRowAction(/Lisbon/, 'delete');
  await pressButton('Cancel');

  expect(getRow(/Lisbon/)).toBeOnTheScreen();
});

test('a failed deletion says so', async () => {
  await seedScan(phone, 'wifi');
  await openHistory();
  phone.disk.remainingWriteCount = 0;
  await runRowAction(/Lisbon/, 'delete');
  await pressButton('Delete scan');

  expect(
    getScreen().getByText('That didn’t work. Please try again.'),
  ).toBeOnTheScreen();
});

test('the share text has the findings, the limitations and the disclaimer, and no coordinates', async () => {
  await seedScan(phone, 'wifi', {limitations: ['largerSubnet']});
  await openHistory();
  await runRowAction(/Lisbon/, 'share');

  expect(phone.sharing.sharedContents[0].message.split('\n')).toEqual([
    'Wi-Fi · Lisbon · 21:42',
    '10 Jan 2027, 21:42 (UTC+0)',
    'Alfama, Lisbon, Portugal',
    'Wi-Fi network: Casa Alfama Guest',
    '',
    '1 device to check',
    '2 devices found in 7 s',
    '• Hikvision (192.168.1.64): It comes from a camera maker. It offers a video stream.',
    '',
    'Only part of this network was scanned.',
    'This scan cannot see a camera that uses a memory card, mobile data or another network.',
    '',
    'Indicators only, not a guarantee · Hidden Camera Finder',
  ]);
});

test('a scan with a photo is shared with its image', async () => {
  await seedScan(phone, 'lens');
  await openScan(/Lens · Lisbon/);
  await pressButton('Share');
  await loadImages();

  expect(phone.sharing.sharedContents[0].file.mimeType).toBe('image/jpeg');
});

test('a failed share can be retried', async () => {
  await seedScan(phone, 'wifi');
  await openScan(/Lisbon/);
  phone.sharing.isFailing = true;
  await pressButton('Share');
  phone.sharing.isFailing = false;
  await pressButton('Retry');

  expect(phone.sharing.sharedContents).toHaveLength(1);
});
