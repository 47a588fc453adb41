// Drives the whole app, with the real navigation adapter, on react-native-navigation's mock.
import {
  act,
  cleanupAsync,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import {Image} from 'react-native';
import {
  ApplicationMock,
  mockNativeComponents,
  VISIBLE_SCREEN_TEST_ID,
} from 'react-native-navigation/Mock';
import {startApp} from '../app/startApp';
import {createFakeServices} from '../dev/fakes/createFakeServices';
import {seedAccount} from '../dev/fakes/seedStorage';
import {createNavigator} from '../native/navigator';

const START_TIME = new Date('2027-01-10T21:42:00Z');
const RENDER_INTERVAL_MS = 1000;
const FRAME_INTERVAL_MS = 40;

// react-native-worklets draws a frame every simulated millisecond under Jest, which is slow to simulate.
globalThis.requestAnimationFrame = callback =>
  setTimeout(() => callback(performance.now()), FRAME_INTERVAL_MS);

beforeEach(() => jest.useFakeTimers({now: START_TIME}));
afterEach(() => jest.clearAllTimers());

const {setImmediate: setRealImmediate} = globalThis;

// Jest's own asynchronous version sleeps for a real millisecond per timer.
const runTimers = async durationMs => {
  let hasElapsed = false;
  setTimeout(() => (hasElapsed = true), durationMs);
  await new Promise(setRealImmediate);
  while (!hasElapsed) {
    jest.advanceTimersToNextTimer();
    await new Promise(setRealImmediate);
  }
};

/** Runs timers and promises, and renders once per simulated second. */
export const advanceTime = async (durationMs = 0) => {
  let remainingMs = durationMs;
  do {
    const stepMs = Math.min(remainingMs, RENDER_INTERVAL_MS);
    await act(() => runTimers(stepMs));
    remainingMs -= stepMs;
  } while (remainingMs > 0);
};

/** A phone on which the app has never run, in UTC. */
export const createNewPhone = () => {
  const phone = createFakeServices();
  phone.clock.utcOffsetMinutes = 0;
  return phone;
};

/** A phone on which onboarding has just been finished. */
export const createTrialPhone = async () => {
  const phone = createNewPhone();
  await seedAccount(phone);
  return phone;
};

/** Launches the app, or relaunches it. `createOverrides` receives the navigator. */
export const launchApp = async (
  phone,
  createOverrides = _navigator => ({}),
) => {
  await cleanupAsync();
  mockNativeComponents();
  const navigator = createNavigator();
  const services = {...phone, navigator, ...createOverrides(navigator)};
  startApp(services);
  // The mock keeps the previous launch's layout until the new root is set.
  await advanceTime(10);
  render(<ApplicationMock entryPoint={() => {}} />);
  await advanceTime(50);
};

/** Queries within the screen on top. The mock renders the covered ones too. */
export const getScreen = () =>
  within(screen.getByTestId(VISIBLE_SCREEN_TEST_ID));

export const expectText = text =>
  expect(getScreen().getByText(text)).toBeOnTheScreen();

export const press = async (role, name) => {
  fireEvent.press(getScreen().getByRole(role, {name}));
  await advanceTime(50);
};

export const pressButton = name => press('button', name);

export const selectTab = name => press('tab', name);

export const typeText = async (label, text) => {
  fireEvent.changeText(getScreen().getByLabelText(label), text);
  await advanceTime();
};

/** Runs a change of the simulated phone, such as switching Wi-Fi off. */
export const changePhone = async change => {
  act(() => {
    change();
  });
  await advanceTime(50);
};

export const runWifiScan = async () => {
  await pressButton('Start');
  await advanceTime(9000);
};

/** Reports every mounted image as drawn, which Jest never does by itself. */
export const loadImages = async () => {
  screen
    .UNSAFE_queryAllByType(Image)
    .forEach(image => fireEvent(image, 'loadEnd'));
  await advanceTime(500);
};

export const expectNoText = text =>
  expect(getScreen().queryByText(text)).toBeNull();

export const getButton = name => getScreen().getByRole('button', {name});

export const skipTime = durationMs =>
  changePhone(() => jest.advanceTimersByTime(durationMs));

export const finishOnboarding = async () => {
  await pressButton('Next');
  await pressButton('Next');
  await pressButton('Start');
};
