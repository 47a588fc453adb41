import {Navigation} from 'react-native-navigation';
import {mockNativeComponents} from 'react-native-navigation/Mock';
import {createNavigator} from './navigator';

const createPendingPromise = () => new Promise(() => {});

let navigator;
let emitLaunch;
let emitAppearance;

beforeEach(() => {
  mockNativeComponents();
  const events = Navigation.events();
  jest
    .spyOn(events, 'registerAppLaunchedListener')
    .mockImplementation(listener => (emitLaunch = listener));
  jest
    .spyOn(events, 'registerComponentDidAppearListener')
    .mockImplementation(
      listener => (emitAppearance = componentId => listener({componentId})),
    );
  for (const command of [
    'setDefaultOptions',
    'setRoot',
    'mergeOptions',
    'push',
    'pop',
  ]) {
    jest.spyOn(Navigation, command).mockImplementation(createPendingPromise);
  }
  navigator = createNavigator();
  navigator.start({}, () => navigator.showTabs(['Wifi', 'History']));
  emitLaunch();
  emitAppearance('Wifi');
});
afterEach(() => jest.restoreAllMocks());

const getTabsOptions = () =>
  Navigation.setRoot.mock.lastCall[0].root.bottomTabs.options;

test("the library's bars are hidden without an animation", () => {
  expect(Navigation.setDefaultOptions.mock.lastCall[0]).toMatchObject({
    topBar: {visible: false, animate: false},
    bottomTabs: {visible: false, animate: false},
  });
});

test("the tabs' own options make the back button select the first tab", () => {
  expect(getTabsOptions().hardwareBackButton).toEqual({
    bottomTabsOnPress: 'first',
  });
});

test("the tabs' own options draw the screens behind the navigation bar", () => {
  expect(getTabsOptions().navigationBar.drawBehind).toBe(true);
});

test('a tab that the back button selects becomes the active tab', () => {
  navigator.selectTab('History');
  emitAppearance('Wifi');

  expect(navigator.getActiveTab()).toBe('Wifi');
});

test('a second pop during the transition is ignored', () => {
  navigator.pop();
  navigator.pop();

  expect(Navigation.pop).toHaveBeenCalledTimes(1);
});

test('a screen can pop itself as soon as a pop has uncovered it', () => {
  navigator.pop();
  navigator.onChange(navigator.pop);
  emitAppearance('Promotion');

  expect(Navigation.pop).toHaveBeenCalledTimes(2);
});

test('a push that never settles does not block pushes after a relaunch', () => {
  navigator.push('Settings', {});
  emitLaunch();
  emitAppearance('Wifi');
  navigator.push('Settings', {});

  expect(Navigation.push).toHaveBeenCalledTimes(2);
});
