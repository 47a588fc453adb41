import {fireEvent} from '@testing-library/react-native';
import {createScanRepository} from '../store/scanRepository';
import {
  advanceTime,
  changePhone,
  getScreen,
  launchApp,
  press,
  pressButton,
  selectTab,
} from './appDriver';

/** Waits for the screen's lazy import, the scan's start and the preview. */
export const waitForCamera = async () => {
  await advanceTime(50);
  await advanceTime(50);
};

export const selectMode = async mode => {
  await press('radio', mode);
  await waitForCamera();
};

export const openCamera = async (phone, mode = 'Lens', createOverrides) => {
  await launchApp(phone, createOverrides);
  await selectTab('Camera');
  await waitForCamera();
  if (mode !== 'Lens') {
    await selectMode(mode);
  }
};

/** Opens the camera on top of the Wi-Fi tab, and returns the navigator. */
export const pushCamera = async (phone, params) => {
  const createOverrides = jest.fn(() => ({}));
  await launchApp(phone, createOverrides);
  const [[navigator]] = createOverrides.mock.calls;
  await changePhone(() => navigator.push('Camera', params));
  await waitForCamera();
  return navigator;
};

export const readSavedScans = async phone => {
  const repository = createScanRepository(phone);
  const ids = await repository.listIds();
  return Promise.all(ids.map(id => repository.loadScan(id)));
};

/** `x` and `y` are points from the picture's top left corner. */
export const tapPicture = async (x, y) => {
  const picture = getScreen().getByRole('button', {name: 'Camera picture'});
  fireEvent(picture, 'pressIn', {nativeEvent: {locationX: x, locationY: y}});
  fireEvent.press(picture);
  await advanceTime(50);
};

/** Starts the first analysis, which asks for consent. */
export const startAnalysis = async () => {
  await pressButton('Analyze with AI');
  await pressButton('Agree and analyze');
};
