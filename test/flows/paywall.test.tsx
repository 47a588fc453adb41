import {fireEvent} from '@testing-library/react-native';
import {HOUR_MS} from '../../domain/durations';
import {
  advanceTime,
  changePhone,
  createTrialPhone,
  expectNoText,
  expectText,
  finishOnboarding,
  getButton,
  getScreen,
  launchApp,
  press,
  pressButton,
  selectTab,
  skipTime,
} from '../appDriver';

const BANNER = 'Check every room, without ads';

let phone;

// The trial ended at 21:42 UTC, which is now.
beforeEach(async () => {
  phone = await createTrialPhone();
  phone.clock.timeShiftMs = 72 * HOUR_MS;
});

describe('paywall', () => {
  const openPaywall = async () => {
    await launchApp(phone);
    await pressButton('Go Pro');
  };

  const reinstallApp = async () => {
    phone.disk.entries = {};
    await launchApp(phone);
    await finishOnboarding();
  };

  test('acceptance check 11: the monthly plan removes the gate and banners, and Restore returns Pro after a reinstall', async () => {
    await launchApp(phone);
    await selectTab('History');
    await pressButton(/^Ad:/);
    await pressButton('Subscribe for $6.99 a month');
    await pressButton('Done');
    expectNoText(BANNER);
    await selectTab('Wi-Fi');
    expect(getButton('Start')).toBeEnabled();

    phone.billing.isSynced = false;
    await reinstallApp();
    await pressButton('Settings');
    expectText('Trial – 3 days left');
    await pressButton(/^Restore purchases/);
    expectText('Pro – active');
    expectNoText(BANNER);
  });

  test('a double tap buys the selected plan once', async () => {
    await openPaywall();
    await press('radio', /^Yearly, \$29\.99 a year/);
    const button = getButton('Subscribe for $29.99 a year');
    await changePhone(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(phone.billing.requestedPlanIds).toEqual(['yearly']);
  });

  test('the first plan is selected when the store has no monthly plan', async () => {
    phone.billing.plans.splice(1, 1);
    await openPaywall();

    expect(getButton('Subscribe for $2.99 a week')).toBeEnabled();
  });

  test('Retry loads the plans after "Store unavailable"', async () => {
    phone.billing.isAvailable = false;
    await openPaywall();
    expectText('Store unavailable');

    phone.billing.isAvailable = true;
    await pressButton('Retry');
    expect(getScreen().getAllByRole('radio')).toHaveLength(3);
  });

  test('a store that does not reply within 15 s is unavailable', async () => {
    phone.billing.responseDelayMs = HOUR_MS;
    await openPaywall();
    expect(getScreen().getByLabelText('Loading')).toBeOnTheScreen();

    await skipTime(15_000);
    expectText('Store unavailable');
  });

  test('a purchase that completes after the paywall has closed opens the tool', async () => {
    await openPaywall();
    phone.billing.responseDelayMs = 1000;
    await pressButton(/^Subscribe/);
    expect(getButton('Waiting for the store…')).toBeBusy();

    await pressButton('Close');
    await advanceTime(1000);
    expect(getButton('Start')).toBeEnabled();
  });

  test('a pending purchase becomes Pro when the store approves it', async () => {
    phone.billing.purchaseOutcome = 'pending';
    await openPaywall();
    await pressButton(/^Subscribe/);
    expectText(/waiting for approval/);

    await changePhone(() => phone.billing.startSubscription('monthly'));
    expectText('You have Pro');
    expectNoText(/waiting for approval/);
  });

  test.each([
    ['cancelled', 'Purchase cancelled. You were not charged.'],
    ['failed', /^The purchase didn’t go through/],
  ])('a %s purchase says so', async (outcome, expectedText) => {
    phone.billing.purchaseOutcome = outcome;
    await openPaywall();
    await pressButton(/^Subscribe/);

    expectText(expectedText);
  });

  test('Restore without a subscription says that there is nothing to restore', async () => {
    await openPaywall();
    await pressButton('Restore');

    expectText(/^Nothing to restore/);
  });

  test('a subscriber can open the store’s management page from Settings', async () => {
    phone.billing.startSubscription('monthly');
    await launchApp(phone);
    await pressButton('Settings');
    await pressButton(/^Pro – active/);
    await pressButton('Manage subscription');

    expect(phone.device.openedUrls).toEqual([
      'https://store.example/subscriptions',
    ]);
  });

  test.each([
    ['Terms', /^Terms/],
    ['Privacy', /^Privacy/],
  ])('%s opens its document', async (label, expectedHeading) => {
    await openPaywall();
    await pressButton(label);

    expect(getScreen().getAllByRole('heading')[0]).toHaveTextContent(
      expectedHeading,
    );
  });
});
