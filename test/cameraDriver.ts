import {fireEvent} from '@testing-library/react-native';
import {
  advanceTime,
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
  await selectMode(mode);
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
