import type {Page} from '@playwright/test';
import {
  pressButton,
  scrollToEnd,
  selectTab,
  waitForText,
  type ScreenshotFlow,
} from './screenshot';

const swipeRow = async (page: Page, name: RegExp) => {
  const {y = 0, width = 0} =
    (await page.getByRole('button', {name}).boundingBox()) ?? {};
  await page.mouse.move(width - 10, y + 30);
  await page.mouse.down();
  await page.mouse.move(width - 170, y + 30, {steps: 12});
  await page.mouse.up();
};

export const flows: ScreenshotFlow[] = [
  {
    scenario: 'history',
    run: async (page, takeScreenshot) => {
      await selectTab(page, 'History');
      await takeScreenshot('history');
      await scrollToEnd(page);
      await takeScreenshot('history-end');
      await page.getByRole('radio', {name: 'AI'}).click();
      await takeScreenshot('history-empty-filter');
      await pressButton(page, 'Show all scans');
      await swipeRow(page, /Room 12/);
      await takeScreenshot('history-swipe');
      await pressButton(page, 'Delete');
      await takeScreenshot('history-delete');
    },
  },
  {
    scenario: 'sharing-fails',
    run: async (page, takeScreenshot) => {
      await selectTab(page, 'History');
      await pressButton(page, /Room 12/);
      await takeScreenshot('scan-detail');
      await pressButton(page, 'Rename');
      await page.getByRole('textbox').fill(' ');
      await pressButton(page, 'Save');
      await takeScreenshot('scan-detail-rename');
      await scrollToEnd(page);
      await takeScreenshot('scan-detail-end');
      await pressButton(page, 'Share');
      await takeScreenshot('scan-detail-share-failed');
    },
  },
  {
    scenario: 'history',
    run: async (page, takeScreenshot) => {
      await pressButton(page, 'Settings');
      await takeScreenshot('settings');
      await pressButton(page, 'Privacy and licences');
      await takeScreenshot('privacy');
      await pressButton(page, 'Back');
      await pressButton(page, 'Open-source licences');
      await pressButton(page, /@babel\/runtime/);
      await takeScreenshot('licenses');
      await pressButton(page, 'Back');
      await pressButton(page, 'If you find a camera');
      await waitForText(page, 'Portugal');
      await takeScreenshot('advice');
      await pressButton(page, 'Back');
      await pressButton(page, 'Delete all history');
      await takeScreenshot('settings-delete-all');
    },
  },
  {
    scenario: 'damaged-scan',
    run: async (page, takeScreenshot) => {
      await selectTab(page, 'History');
      await pressButton(page, /Lisbon/);
      await takeScreenshot('scan-detail-unreadable');
    },
  },
  {
    scenario: 'history-read-fails',
    run: async (page, takeScreenshot) => {
      await selectTab(page, 'History');
      await takeScreenshot('history-load-failed');
      await page.evaluate(() => (fakeServices.clock.utcOffsetMinutes = NaN));
      await selectTab(page, 'Wi-Fi');
      await selectTab(page, 'History');
      await waitForText(page, 'Something went wrong');
      await takeScreenshot('recovery');
    },
  },
  {
    scenario: 'location-denied',
    run: async (page, takeScreenshot) => {
      await selectTab(page, 'History');
      await takeScreenshot('history-empty');
      await pressButton(page, 'Settings');
      await pressButton(page, 'If you find a camera');
      await takeScreenshot('advice-unknown-country');
      await pressButton(page, 'Choose country');
      await takeScreenshot('country-picker');
      await page.getByRole('textbox').fill('Atlantis');
      await takeScreenshot('country-picker-no-match');
    },
  },
];
