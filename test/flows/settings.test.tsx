import {samplePlace, seedScan} from '../../dev/fakes/sampleScans';
import {
  advanceTime,
  createTrialPhone,
  getScreen,
  launchApp,
  press,
  pressButton,
  selectTab,
  typeText,
} from '../appDriver';

let phone;

beforeEach(async () => {
  phone = await createTrialPhone();
});

const openSettings = async () => {
  await launchApp(phone);
  await pressButton('Settings');
};

const openAdvice = async () => {
  await openSettings();
  await pressButton('If you find a camera');
  await advanceTime(1000);
};

test('settings survive a relaunch', async () => {
  await openSettings();
  await press('switch', 'Vibrate on a spike');
  await pressButton('Raise the spike threshold');
  await press('radio', 'Light');
  await openSettings();

  expect(
    getScreen().getByRole('switch', {name: 'Vibrate on a spike'}),
  ).not.toBeChecked();
  expect(getScreen().getByText('20 µT')).toBeOnTheScreen();
  expect(getScreen().getByRole('radio', {name: 'Light'})).toBeChecked();
});

test('the spike threshold stops at 5 µT', async () => {
  await openSettings();
  await pressButton('Lower the spike threshold');
  await pressButton('Lower the spike threshold');

  expect(getScreen().getByText('5 µT')).toBeOnTheScreen();
  expect(
    getScreen().getByRole('button', {name: 'Lower the spike threshold'}),
  ).toBeDisabled();
});

test('"Delete all history" removes every scan and image after confirmation', async () => {
  await seedScan(phone, 'lens');
  await seedScan(phone, 'wifi');
  await openSettings();
  await pressButton('Delete all history');
  await pressButton('Delete everything');
  await pressButton('Back');
  await selectTab('History');

  expect(
    getScreen().getByText('No scans yet – run a tool to start'),
  ).toBeOnTheScreen();
  expect(await phone.imageStorage.listFileNames()).toEqual([]);
});

test('the advice screen dials the police of the current country', async () => {
  await phone.permissions.requestPermission('location');
  phone.geolocation.position = {lat: -33.87, lon: 151.21};
  await seedScan(phone, 'wifi');
  await openAdvice();
  await pressButton('Call');

  expect(phone.device.openedUrls).toEqual(['tel:000']);
});

test('without a fix the advice screen uses the country of a recent scan', async () => {
  await seedScan(phone, 'wifi', {place: {...samplePlace, countryCode: 'BR'}});
  await openAdvice();

  expect(getScreen().getByText('190')).toBeOnTheScreen();
});

test('the advice screen asks for the country when the last scan is from yesterday', async () => {
  await seedScan(phone, 'wifi', {startedAt: '2027-01-09T21:00:00.000Z'});
  await openAdvice();

  expect(getScreen().getByText('Which country are you in?')).toBeOnTheScreen();
});

test('the advice screen says when it has no number for the country', async () => {
  await seedScan(phone, 'wifi', {place: {...samplePlace, countryCode: 'AQ'}});
  await openAdvice();

  expect(
    getScreen().getByText('No police number is listed for this country'),
  ).toBeOnTheScreen();
});

test('the user can choose the country', async () => {
  await openAdvice();
  await pressButton('Choose country');
  await typeText('Search', 'japan');
  await pressButton(/Japan/);

  expect(getScreen().getByText('Emergency number in Japan')).toBeOnTheScreen();
  expect(getScreen().getByText('110')).toBeOnTheScreen();
});

test('a device without a dialler shows the number to dial', async () => {
  await seedScan(phone, 'wifi');
  phone.device.canOpenUrls = false;
  await openAdvice();
  await pressButton('Call');

  expect(
    getScreen().getByText(
      'This device cannot make calls. Dial 112 from a phone.',
    ),
  ).toBeOnTheScreen();
});

test('the disclaimer of a result opens the advice screen, also after the trial', async () => {
  await seedScan(phone, 'wifi');
  phone.clock.timeShiftMs = 100 * 3_600_000;
  await launchApp(phone);
  await selectTab('History');
  await pressButton(/Lisbon/);
  await press('link', /Indicators only, not a guarantee/);

  expect(getScreen().getByText('Tell the police')).toBeOnTheScreen();
});
