import {
  pressButton,
  selectTab,
  waitForText,
  type ScreenshotFlow,
} from './screenshot';

const createPurchaseFlow = (scenario: string): ScreenshotFlow => ({
  scenario,
  run: async (page, takeScreenshot) => {
    await pressButton(page, 'Go Pro');
    await pressButton(page, /^Subscribe/);
    await takeScreenshot(`paywall-${scenario}`);
  },
});

const createSettingsFlow = (scenario: string): ScreenshotFlow => ({
  scenario,
  run: async (page, takeScreenshot) => {
    await pressButton(page, 'Settings');
    await takeScreenshot(`subscription-${scenario}`);
  },
});

const createGateFlow = (scenario: string): ScreenshotFlow => ({
  scenario,
  run: async (page, takeScreenshot) => {
    await waitForText(page, 'Watch ad for 1 hour');
    await takeScreenshot(`gate-${scenario}`);
  },
});

export const flows: ScreenshotFlow[] = [
  {
    scenario: 'free',
    run: async (page, takeScreenshot) => {
      await waitForText(page, 'Go Pro');
      await takeScreenshot('gate');
      await selectTab(page, 'Camera');
      await takeScreenshot('gate-camera');
      await selectTab(page, 'History');
      await takeScreenshot('banner-history');
      await pressButton(page, 'Settings');
      await pressButton(page, /^Restore purchases/);
      await takeScreenshot('subscription-free');
      await pressButton(page, /^Free/);
      await takeScreenshot('paywall');
      await pressButton(page, 'Restore');
      await takeScreenshot('paywall-nothing-to-restore');
      await pressButton(page, /^Subscribe/);
      await takeScreenshot('paywall-purchased');
    },
  },
  {
    scenario: 'promotion',
    run: async (page, takeScreenshot) => {
      await pressButton(page, 'Watch ad for 1 hour');
      await page.waitForTimeout(3000);
      await takeScreenshot('promotion');
      await pressButton(page, 'Close');
      await takeScreenshot('gate-ad-closed');
    },
  },
  {
    scenario: 'ad-failed',
    run: async (page, takeScreenshot) => {
      await pressButton(page, 'Watch ad for 1 hour');
      await takeScreenshot('gate-ad-failed');
    },
  },
  {
    scenario: 'store-slow',
    run: async (page, takeScreenshot) => {
      await pressButton(page, 'Go Pro');
      await takeScreenshot('paywall-loading');
      await pressButton(page, /^Subscribe/);
      await takeScreenshot('paywall-purchasing');
    },
  },
  {
    scenario: 'store-unavailable',
    run: async (page, takeScreenshot) => {
      await pressButton(page, 'Go Pro');
      await takeScreenshot('paywall-unavailable');
    },
  },
  {
    scenario: 'long-prices',
    run: async (page, takeScreenshot) => {
      await pressButton(page, 'Go Pro');
      await takeScreenshot('paywall-long-prices');
    },
  },
  ...['pass-used', 'pro-unconfirmed'].map(createGateFlow),
  ...['trial', 'pass', 'pro'].map(createSettingsFlow),
  ...['purchase-pending', 'purchase-cancelled', 'purchase-failed'].map(
    createPurchaseFlow,
  ),
];
