import {
  pressButton,
  scrollToEnd,
  waitForText,
  type ScreenshotFlow,
} from './screenshot';

const createResultFlow = (
  scenario: string,
  expectedText = 'Saved to History',
): ScreenshotFlow => ({
  scenario,
  run: async (page, takeScreenshot) => {
    await pressButton(page, 'Start');
    await waitForText(page, expectedText);
    await takeScreenshot(`wifi-${scenario}`);
  },
});

export const flows: ScreenshotFlow[] = [
  {
    scenario: 'first-launch',
    run: async (page, takeScreenshot) => {
      await waitForText(page, 'Next');
      await takeScreenshot('onboarding-1');
      await pressButton(page, 'Next');
      await page.waitForTimeout(500);
      await takeScreenshot('onboarding-2');
      await pressButton(page, 'Next');
      await page.waitForTimeout(500);
      await takeScreenshot('onboarding-3');
    },
  },
  {
    scenario: 'room',
    run: async (page, takeScreenshot) => {
      await waitForText(page, 'Start');
      await takeScreenshot('wifi-ready');
      await pressButton(page, 'Start');
      await page.waitForTimeout(3500);
      await takeScreenshot('wifi-scanning');
      await waitForText(page, 'Saved to History');
      await takeScreenshot('wifi-result');
      await pressButton(page, /Hikvision/);
      await takeScreenshot('wifi-device');
      await scrollToEnd(page);
      await takeScreenshot('wifi-device-end');
      await pressButton(page, 'Back');
      await pressButton(page, /Unidentified device/);
      await takeScreenshot('wifi-device-unidentified');
      await pressButton(page, 'Back');
      await scrollToEnd(page);
      await takeScreenshot('wifi-result-end');
    },
  },
  {
    scenario: 'crowded-network',
    run: async (page, takeScreenshot) => {
      await pressButton(page, 'Start');
      await waitForText(page, 'Saved to History');
      await takeScreenshot('wifi-crowded');
      await page.mouse.wheel(0, 4360);
      await takeScreenshot('wifi-crowded-list');
    },
  },
  {
    scenario: 'wifi-off',
    run: async (page, takeScreenshot) => {
      await waitForText(page, 'Not connected');
      await takeScreenshot('wifi-off');
    },
  },
  createResultFlow('no-cameras'),
  createResultFlow('isolated-network'),
  createResultFlow('local-network-denied', 'Allow Local Network access'),
  createResultFlow('storage-full', 'This scan is not saved'),
];
