import {createDevices, seedRoomCheck} from '../../dev/scenarios/roomCheck';
import {seedScan} from '../../dev/fakes/sampleScans';
import {
  advanceTime,
  changePhone,
  createTrialPhone,
  getScreen,
  launchApp,
  press,
  pressButton,
  typeText,
} from '../appDriver';
import {createReport, renderPages, reportLayouts} from '../reportDriver';

let phone;
let pushReport;

beforeEach(async () => {
  phone = await createTrialPhone();
});

const openReport = async (params = {}) => {
  await launchApp(phone, navigator => {
    pushReport = () => changePhone(() => navigator.push('Report', params));
    return {};
  });
  await pushReport();
};

const getCheckbox = name => getScreen().getByRole('checkbox', {name});

test('without scans the screen offers a room check', async () => {
  await openReport();

  expect(getScreen().getByText('Nothing to report yet')).toBeOnTheScreen();
  expect(getScreen().getByText('Check the whole room')).toBeOnTheScreen();
});

test('only recent scans are preselected', async () => {
  await seedScan(phone, 'wifi');
  await seedScan(phone, 'magnetic', {startedAt: '2027-01-07T18:05:00.000Z'});
  await openReport();

  expect(getCheckbox(/Wi-Fi/)).toBeChecked();
  expect(getCheckbox(/Magnetic/)).not.toBeChecked();
});

test('a report needs at least one scan', async () => {
  await seedScan(phone, 'wifi');
  await openReport();
  await press('checkbox', /Wi-Fi/);

  expect(getScreen().getByRole('button', {name: 'Create PDF'})).toBeDisabled();
});

test('a twenty-first scan cannot be selected', async () => {
  for (let index = 0; index < 20; index++) {
    await seedScan(phone, 'wifi');
  }
  await seedScan(phone, 'ir');
  await openReport();

  expect(getCheckbox(/^IR/)).toBeDisabled();
});

test('the note is still there when the screen is opened again', async () => {
  await seedScan(phone, 'wifi');
  await openReport();
  await typeText('Your note', 'Faces the bed');
  await pressButton('Back');
  await pushReport();

  expect(getScreen().getByLabelText('Your note')).toHaveDisplayValue(
    'Faces the bed',
  );
});

test('a report gives the place and the zone of a scan, and no coordinates', async () => {
  const {id} = await seedScan(phone, 'wifi', {utcOffsetMinutes: 330});
  await openReport({scanIds: [id]});
  const text = (await createReport()).join();

  expect(text).toContain(
    '11 Jan 2027, 03:12 (UTC+5:30) · 7 s · Alfama, Lisbon, Portugal',
  );
  expect(text).not.toMatch(/38\.7|9\.13/);
});

test('every page has its number and the disclaimer', async () => {
  await seedScan(phone, 'wifi', {
    result: {tool: 'wifi', devices: createDevices(20)},
  });
  await openReport();

  expect(await createReport()).toEqual([
    expect.stringMatching(/Indicators only, not a guarantee.*Page 1 of 3$/),
    expect.stringMatching(/Indicators only, not a guarantee.*Page 2 of 3$/),
    expect.stringMatching(/Indicators only, not a guarantee.*Page 3 of 3$/),
  ]);
});

test('a scan with unreadable details is named on screen and in the report', async () => {
  await seedScan(phone, 'wifi');
  const [name] = phone.disk.listNames('items/scan:');
  const key = `items/scan:${name}`;
  phone.disk.entries[key] = phone.disk.entries[key].replace(
    '"devices"',
    '"damaged"',
  );
  await openReport();
  const [page] = await createReport();

  expect(page).toContain(
    'Scan 1: Wi-Fi scan · 1 device to checkThe details of this scan are damaged',
  );
  expect(
    getScreen().getByText(/not in this report: Wi-Fi · Lisbon · 21:42/),
  ).toBeOnTheScreen();
});

test('leaving a scan out of a room check’s report does not hide its flag', async () => {
  const addScan = await seedRoomCheck(phone, {id: 'roomCheck'});
  await addScan('wifi');
  await openReport({roomCheckId: 'roomCheck'});
  await press('checkbox', /Wi-Fi/);
  const text = (await createReport()).join();

  expect(text).toContain('Wi-Fi scan1 device to check');
  expect(text).toContain(
    'The details of 1 scan of this room check were left out',
  );
});

test('a page whose photo never loads is not captured', async () => {
  const captureJpeg = jest.spyOn(phone.viewCapture, 'captureJpeg');
  await seedScan(phone, 'lens');
  await openReport();
  await pressButton('Create PDF');
  reportLayouts(10);
  await advanceTime(500);
  reportLayouts(10);
  await advanceTime(20_000);

  expect(captureJpeg).not.toHaveBeenCalled();
  expect(
    getScreen().getByText('The report couldn’t be created'),
  ).toBeOnTheScreen();
});

test('a page is not captured while the app is in the background', async () => {
  await seedScan(phone, 'wifi');
  await openReport();
  await changePhone(() => phone.appLifecycle.setInForeground(false));
  await createReport();

  expect(
    getScreen().getByText('The report couldn’t be created'),
  ).toBeOnTheScreen();
});

test('Retry creates the report after a failed capture', async () => {
  jest
    .spyOn(phone.viewCapture, 'captureJpeg')
    .mockRejectedValueOnce(new Error('Out of memory.'));
  await seedScan(phone, 'wifi');
  await openReport();
  await createReport();
  await pressButton('Retry');
  await renderPages();

  expect(getScreen().getByText('Your report is ready')).toBeOnTheScreen();
});

test('Cancel returns to the form and releases the wake lock', async () => {
  await seedScan(phone, 'wifi');
  await openReport();
  await pressButton('Create PDF');
  await pressButton('Cancel');

  expect(getCheckbox(/Wi-Fi/)).toBeChecked();
  expect(phone.device.wakeLocks.size).toBe(0);
});

test('a report over the page limit asks for fewer scans', async () => {
  await seedScan(phone, 'wifi', {
    result: {tool: 'wifi', devices: createDevices(40)},
  });
  await openReport();
  await createReport(900);

  expect(
    getScreen().getByText(/the limit is 40\. Choose fewer scans/),
  ).toBeOnTheScreen();
});

test('a failed share says so and keeps the report', async () => {
  phone.sharing.isFailing = true;
  await seedScan(phone, 'wifi');
  await openReport();
  await createReport();
  await pressButton('Share PDF');

  expect(getScreen().getByText('Couldn’t share the report')).toBeOnTheScreen();
  expect(getScreen().getByRole('button', {name: 'Share PDF'})).toBeEnabled();
});
