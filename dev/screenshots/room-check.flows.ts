import type {Page} from '@playwright/test';
import {
  pressButton,
  scrollToEnd,
  selectTab,
  waitForText,
  type ScreenshotFlow,
} from './screenshot';

const manualSteps = {
  'smoke-alarm': /^Smoke alarm/,
  clock: /^Clocks/,
  chargers: /^Chargers/,
  vents: /^Vents/,
  mirror: /^Mirrors/,
  hotspot: /^Wi-Fi list/,
};

const openFromHistory = async (page: Page, title: RegExp) => {
  await selectTab(page, 'History');
  await pressButton(page, title);
};

const openScanPicker = (page: Page) =>
  page.evaluate(() => fakeServices.navigator.push('Report', {}));

export const flows: ScreenshotFlow[] = [
  {
    scenario: 'room-check-free',
    run: async (page, takeScreenshot) => {
      await openFromHistory(page, /Check the whole room/);
      await takeScreenshot('room-check-new');
      for (const [name, label] of Object.entries(manualSteps)) {
        await pressButton(page, label);
        await takeScreenshot(`room-check-${name}`);
        await pressButton(page, 'Nothing noticed');
      }
      await pressButton(page, /^Clocks/);
      await pressButton(page, 'Noticed something');
      await takeScreenshot('room-check-noticed');
      await pressButton(page, 'It was nothing after all');
      await pressButton(page, 'Skip the rest and finish');
      await takeScreenshot('room-check-inconclusive');
    },
  },
  {
    scenario: 'room-check-unfinished',
    run: async (page, takeScreenshot) => {
      await waitForText(page, 'Continue room check');
      await takeScreenshot('room-check-link');
      await pressButton(page, /Continue room check/);
      await takeScreenshot('room-check-unfinished');
      await pressButton(page, /^Wi-Fi scan/);
      await takeScreenshot('room-check-done-step');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'Delete room check');
      await takeScreenshot('room-check-delete');
      await pressButton(page, 'Cancel');
      await page.evaluate(() => (fakeServices.disk.remainingWriteCount = 0));
      await pressButton(page, 'Skip');
      await takeScreenshot('room-check-unsaved');
    },
  },
  {
    scenario: 'room-check-unflagged',
    run: async (page, takeScreenshot) => {
      await openFromHistory(page, /^Room check/);
      await takeScreenshot('room-check-unflagged');
    },
  },
  {
    scenario: 'room-check-flagged',
    run: async (page, takeScreenshot) => {
      await selectTab(page, 'History');
      await takeScreenshot('room-check-history');
      await pressButton(page, /Комната 12/);
      await takeScreenshot('room-check-flagged');
      await scrollToEnd(page);
      await takeScreenshot('room-check-flagged-end');
      await pressButton(page, 'Create a report');
      await waitForText(page, 'Create PDF');
      await takeScreenshot('report-form');
      await pressButton(page, 'Create PDF');
      await takeScreenshot('report-progress');
      await waitForText(page, 'Your report is ready');
      await takeScreenshot('report-ready');
    },
  },
  {
    scenario: 'long-history',
    run: async (page, takeScreenshot) => {
      await waitForText(page, 'Start');
      await openScanPicker(page);
      await waitForText(page, 'Create PDF');
      await takeScreenshot('report-picker');
      await page.evaluate(() =>
        fakeServices.appLifecycle.setInForeground(false),
      );
      await pressButton(page, 'Create PDF');
      await waitForText(page, 'Retry');
      await takeScreenshot('report-failed');
    },
  },
  {
    scenario: 'report-too-long',
    run: async (page, takeScreenshot) => {
      await openFromHistory(page, /^Room check/);
      await pressButton(page, 'Skip the rest and finish');
      await pressButton(page, 'Create a report');
      await pressButton(page, 'Create PDF');
      await waitForText(page, 'This report would be too long');
      await takeScreenshot('report-too-long');
    },
  },
  {
    scenario: 'room',
    run: async (page, takeScreenshot) => {
      await waitForText(page, 'Start');
      await openScanPicker(page);
      await waitForText(page, 'Nothing to report yet');
      await takeScreenshot('report-empty');
    },
  },
];
