import {PDFDocument} from 'pdf-lib';
import {TRIAL_DURATION_MS} from '../../domain/access/accessState';
import {seedRoomCheck} from '../../dev/scenarios/roomCheck';
import {
  advanceTime,
  createTrialPhone,
  getScreen,
  launchApp,
  pressButton,
  runWifiScan,
  selectTab,
  typeText,
} from '../appDriver';
import {tapPicture} from '../cameraDriver';
import {createReport} from '../reportDriver';

let phone;

beforeEach(async () => {
  phone = await createTrialPhone();
});

const startRoomCheck = async () => {
  await launchApp(phone);
  await pressButton(/Check the whole room/);
};

const openFromHistory = async (title = /^Room check/) => {
  await launchApp(phone);
  await selectTab('History');
  await pressButton(title);
};

const getStep = name => getScreen().getByRole('button', {name});

test('a whole room check leads to a PDF with its findings', async () => {
  await startRoomCheck();
  await pressButton('Next: Wi-Fi scan');
  await runWifiScan();
  await pressButton('Done');
  await pressButton('Next: Bluetooth scan');
  await pressButton('Start');
  await advanceTime(1000);
  await pressButton('Stop');
  await pressButton('Done');
  await pressButton('Next: Lens check');
  await advanceTime(500);
  await tapPicture(100, 100);
  await pressButton('Save · 1 mark');
  await pressButton('Done');
  await pressButton('Skip');
  await pressButton('Next: Smoke alarm');
  await pressButton('Noticed something');
  await typeText('Your note', 'Над кроватью');
  await pressButton('Done');
  for (let stepIndex = 0; stepIndex < 5; stepIndex++) {
    await pressButton(/^Next:/);
    await pressButton('Nothing noticed');
  }
  await pressButton('Create a report');
  await typeText('Room name', 'ホテル桜 12');
  const pages = await createReport();
  await pressButton('Share PDF');

  expect(pages[0]).toContain('Roomホテル桜 12');
  expect(pages[0]).toContain('Над кроватью');
  expect(pages[0]).toContain('Smoke alarmNoticed something');
  expect(pages[0]).toContain('(192.168.1.64)');
  expect(pages.join()).toContain('Infrared checkSkipped');
  expect(pages.join()).toContain('Scan 3: Lens check · 1 spot marked');
  const {file} = phone.sharing.sharedContents[0];
  expect(file.fileName).toBe('room-report-2027-01-10.pdf');
  const pdf = await PDFDocument.load(file.base64, {parseSpeed: Infinity});
  expect(pdf.getPageCount()).toBe(pages.length);
});

test('a room check resumes after a relaunch', async () => {
  await startRoomCheck();
  await pressButton('Skip');
  await launchApp(phone);
  await pressButton(/Continue room check/);

  expect(getStep(/^Wi-Fi scan/)).toHaveTextContent(/Skipped/);
  expect(getStep('Next: Bluetooth scan')).toBeOnTheScreen();
});

test('the steps by eye work without access', async () => {
  phone.clock.timeShiftMs = TRIAL_DURATION_MS;
  await openFromHistory(/Check the whole room/);
  await pressButton(/^Vents/);
  await pressButton('Nothing noticed');

  expect(getStep(/^Vents/)).toHaveTextContent(/Nothing noticed/);
});

test('a room check with skipped steps is inconclusive', async () => {
  await startRoomCheck();
  await pressButton('Skip the rest and finish');

  expect(getScreen().getByText('Inconclusive')).toBeOnTheScreen();
  expect(getScreen().getByText('12 steps not checked')).toBeOnTheScreen();
});

test('a repeated step leads to the scan that was flagged', async () => {
  const addScan = await seedRoomCheck(phone);
  await addScan('wifi');
  await addScan('wifi', {result: {tool: 'wifi', devices: []}});
  await openFromHistory();
  await pressButton(/1 device to check · 2 scans/);
  await pressButton('View the result');

  expect(getScreen().getByText('Hikvision')).toBeOnTheScreen();
});

test('a failed save is shown, and Retry stores the answer', async () => {
  await startRoomCheck();
  phone.disk.remainingWriteCount = 0;
  await pressButton('Skip');
  expect(
    getScreen().getByText('This room check is not saved'),
  ).toBeOnTheScreen();
  phone.disk.remainingWriteCount = Infinity;
  await pressButton('Retry');
  await launchApp(phone);

  expect(getScreen().getByText('1 of 10 steps')).toBeOnTheScreen();
});

test('a name given before the location fix survives the fix and a relaunch', async () => {
  await startRoomCheck();
  await pressButton('Rename');
  await typeText('Name', 'Room 12');
  await pressButton('Save');
  await advanceTime(3000);
  await launchApp(phone);
  await selectTab('History');

  expect(getStep(/^Room 12/)).toHaveTextContent(/Lisbon/);
});

test.each([
  ['Delete, keep the scans', 1],
  ['Delete with its scans', 0],
])(
  '"%s" removes the room check and leaves %i scans',
  async (label, scanCount) => {
    const addScan = await seedRoomCheck(phone);
    await addScan('wifi');
    await openFromHistory();
    await pressButton('Delete room check');
    await pressButton(label);

    expect(getScreen().queryByText(/^Room check/)).toBeNull();
    expect(getScreen().queryAllByText(/^Wi-Fi · Lisbon/)).toHaveLength(
      scanCount,
    );
  },
);
