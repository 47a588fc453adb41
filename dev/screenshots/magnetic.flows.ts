import {
  pressButton,
  selectTab,
  waitForText,
  type ScreenshotFlow,
} from './screenshot';

const createStateFlow = (
  scenario: string,
  expectedText: string,
): ScreenshotFlow => ({
  scenario,
  run: async (page, takeScreenshot) => {
    await selectTab(page, 'Magnetic');
    await waitForText(page, expectedText);
    await takeScreenshot(`magnetic-${scenario}`);
  },
});

export const flows: ScreenshotFlow[] = [
  {
    scenario: 'magnet',
    run: async (page, takeScreenshot) => {
      await selectTab(page, 'Magnetic');
      await waitForText(page, 'keep still');
      await takeScreenshot('magnetic-calibrating');
      await waitForText(page, 'Spike ·');
      await waitForText(page, 'Move the phone slowly');
      await page.waitForTimeout(2000);
      await takeScreenshot('magnetic-measuring');
      await waitForText(page, 'Spike ·');
      await takeScreenshot('magnetic-spike');
      await pressButton(page, 'Save');
      await takeScreenshot('magnetic-result');
    },
  },
  {
    scenario: 'room',
    run: async (page, takeScreenshot) => {
      await selectTab(page, 'Magnetic');
      await waitForText(page, 'Move the phone slowly');
      await pressButton(page, 'Save');
      await takeScreenshot('magnetic-result-unflagged');
    },
  },
  createStateFlow('magnetometer-no-signal', 'No reading'),
  createStateFlow('no-magnetometer', 'Not available on this device'),
];
