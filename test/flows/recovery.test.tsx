import {messages as wifiMessages} from '../../views/wifi/messages';
import {
  advanceTime,
  createTrialPhone,
  getScreen,
  launchApp,
  pressButton,
  selectTab,
} from '../appDriver';

let describeProgress;

beforeEach(async () => {
  jest.spyOn(console, 'error').mockImplementation();
  await launchApp(await createTrialPhone());
  await pressButton('Start');
  await advanceTime(3000);
  describeProgress = jest
    .spyOn(wifiMessages, 'describeProgress')
    .mockImplementation(() => {
      throw new Error('Simulated render error.');
    });
  await advanceTime(1000);
});

afterEach(() => describeProgress.mockRestore());

test('a render error shows the recovery screen, which reopens the tool', async () => {
  expect(getScreen().getByText('Something went wrong')).toBeOnTheScreen();
  await pressButton('Try again');

  expect(
    getScreen().getByText('Look for cameras on this Wi-Fi'),
  ).toBeOnTheScreen();
});

test('a render error during a scan saves what was found', async () => {
  await selectTab('History');

  expect(
    getScreen().getByRole('button', {name: /Wi-Fi · Lisbon/}),
  ).toHaveTextContent(/Stopped2 flags/);
});
