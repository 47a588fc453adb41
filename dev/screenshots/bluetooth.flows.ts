import type {Page} from '@playwright/test';
import {
  pressButton,
  scrollToEnd,
  selectTab,
  waitForText,
  type ScreenshotFlow,
} from './screenshot';

const startScan = async (page: Page) => {
  await selectTab(page, 'Bluetooth');
  await pressButton(page, 'Start');
};

const openLocator = async (page: Page) => {
  await startScan(page);
  await pressButton(page, /IPC-A9-Setup/);
  await pressButton(page, 'Find it');
};

const createStateFlow = (
  scenario: string,
  expectedText: string,
): ScreenshotFlow => ({
  scenario,
  run: async (page, takeScreenshot) => {
    await startScan(page);
    await waitForText(page, expectedText);
    await takeScreenshot(scenario);
  },
});

export const flows: ScreenshotFlow[] = [
  {
    scenario: 'room',
    run: async (page, takeScreenshot) => {
      await selectTab(page, 'Bluetooth');
      await takeScreenshot('bluetooth-ready');
      await pressButton(page, 'Start');
      await page.waitForTimeout(6000);
      await takeScreenshot('bluetooth-scanning');
      await waitForText(page, 'Saved to History');
      await takeScreenshot('bluetooth-result');
      await pressButton(page, /IPC-A9-Setup/);
      await takeScreenshot('bluetooth-device');
      await pressButton(page, 'Back');
      await scrollToEnd(page);
      await takeScreenshot('bluetooth-result-end');
      await pressButton(page, /Item tracker/);
      await takeScreenshot('bluetooth-device-tracker');
    },
  },
  {
    scenario: 'bluetooth-walk',
    run: async (page, takeScreenshot) => {
      await openLocator(page);
      await waitForText(page, 'Warmer');
      await takeScreenshot('bluetooth-locator-warmer');
      await waitForText(page, 'Colder');
      await takeScreenshot('bluetooth-locator-colder');
    },
  },
  {
    scenario: 'bluetooth-signal-lost',
    run: async (page, takeScreenshot) => {
      await openLocator(page);
      await waitForText(page, 'Signal lost');
      await takeScreenshot('bluetooth-locator-lost');
    },
  },
  {
    scenario: 'bluetooth-crowded',
    run: async (page, takeScreenshot) => {
      await startScan(page);
      await waitForText(page, '250 nearby');
      await page.getByRole('radio', {name: 'Nearest first'}).click();
      await takeScreenshot('bluetooth-crowded');
    },
  },
  {
    scenario: 'bluetooth-empty',
    run: async (page, takeScreenshot) => {
      await startScan(page);
      await takeScreenshot('bluetooth-listening');
      await pressButton(page, 'Stop');
      await takeScreenshot('bluetooth-stopped');
    },
  },
  createStateFlow('bluetooth-off', 'Bluetooth is off'),
  createStateFlow('bluetooth-denied', 'Allow Bluetooth access'),
  createStateFlow('bluetooth-unsupported', 'No Bluetooth LE'),
  createStateFlow('bluetooth-location-off', 'Location is off'),
];
