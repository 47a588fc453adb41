import {fireEvent} from '@testing-library/react-native';
import {Navigation} from 'react-native-navigation';
import {
  advanceTime,
  createTrialPhone,
  getScreen,
  launchApp,
  pressButton,
  selectTab,
} from '../appDriver';

beforeEach(async () => launchApp(await createTrialPhone()));

test('every tab can be selected, and the first one again', async () => {
  for (const name of ['Bluetooth', 'Camera', 'Magnetic', 'History', 'Wi-Fi']) {
    await selectTab(name);
    expect(getScreen().getByRole('tab', {name})).toBeSelected();
  }
});

test('Back returns to the tab from which a screen was opened', async () => {
  await selectTab('History');
  await pressButton('Settings');
  await pressButton('Back');

  expect(getScreen().getByRole('tab', {name: 'History'})).toBeSelected();
});

test('a double tap opens a screen once', async () => {
  const settingsButton = getScreen().getByRole('button', {name: 'Settings'});
  fireEvent.press(settingsButton);
  fireEvent.press(settingsButton);
  await advanceTime(50);
  await pressButton('Back');

  expect(getScreen().getByRole('tab', {name: 'Wi-Fi'})).toBeSelected();
});

test('a second tap on Back during the transition is ignored', async () => {
  await pressButton('Settings');
  const pop = jest
    .spyOn(Navigation, 'pop')
    .mockReturnValue(new Promise(() => {}));
  await pressButton('Back');
  await pressButton('Back');

  expect(pop).toHaveBeenCalledTimes(1);
});
