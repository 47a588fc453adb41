import {AccessibilityInfo} from 'react-native';
import {Navigation} from 'react-native-navigation';
import {HOUR_MS} from '../../domain/durations';
import {createPromotionAds} from '../../native/promotionAds';
import {
  advanceTime,
  changePhone,
  createNewPhone,
  createTrialPhone,
  expectNoText,
  expectText,
  finishOnboarding,
  getButton,
  launchApp,
  pressButton,
  selectTab,
  skipTime,
} from '../appDriver';

const GATE_TITLE = 'Your free trial has ended';
const WATCH_AD = 'Watch ad for 1 hour';
const BANNER = 'Check every room, without ads';
const AD_CLOSED = 'The ad was closed early, so nothing was unlocked.';

let phone;

// The trial ended at 21:42 UTC, which is now.
beforeEach(async () => {
  phone = await createTrialPhone();
  phone.clock.timeShiftMs = 72 * HOUR_MS;
});

describe('trial', () => {
  test('acceptance check 1: onboarding opens Wi-Fi with a 3-day trial and an empty History', async () => {
    await launchApp(createNewPhone());
    await finishOnboarding();
    expectText('Wi-Fi scan');

    await pressButton('Settings');
    expectText('Trial – 3 days left');

    await pressButton('Back');
    await selectTab('History');
    expectText('No scans yet – run a tool to start');
  });

  test('the account from onboarding survives a relaunch', async () => {
    phone = createNewPhone();
    await launchApp(phone);
    await finishOnboarding();
    phone.clock.timeShiftMs = 25 * HOUR_MS;
    await launchApp(phone);
    await pressButton('Settings');

    expectText('Trial – 2 days left');
  });

  test('the trial has no banner', async () => {
    phone.clock.timeShiftMs = 0;
    await launchApp(phone);
    await selectTab('History');

    expectNoText(BANNER);
  });

  test('a Wi-Fi scan that outlasts the trial is saved, and the next start is gated', async () => {
    phone.clock.timeShiftMs -= 2000;
    await launchApp(phone);
    await pressButton('Start');
    await advanceTime(9000);
    expectText(/Saved to History/);

    await pressButton('Scan again');
    expectText(GATE_TITLE);
  });

  test('Start shows the gate when the clock has just been set past the trial', async () => {
    phone.clock.timeShiftMs = 0;
    await launchApp(phone);
    phone.clock.timeShiftMs = 73 * HOUR_MS;
    await pressButton('Start');

    expectText(GATE_TITLE);
  });
});

describe('gate', () => {
  test('acceptance check 10: an ad opens the tool for 60 minutes, once a day', async () => {
    await launchApp(phone);
    expectText(GATE_TITLE);

    await pressButton(WATCH_AD);
    await skipTime(HOUR_MS - 1000);
    expect(getButton('Start')).toBeEnabled();

    await skipTime(1000);
    expect(getButton(WATCH_AD)).toBeDisabled();
    expectText('Used today. Available again tomorrow at 00:00.');
  });

  test('the ad is offered again at midnight', async () => {
    await launchApp(phone);
    await pressButton(WATCH_AD);
    await skipTime(HOUR_MS);
    await skipTime(78 * 60_000);

    expect(getButton(WATCH_AD)).toBeEnabled();
  });

  test('a failed ad keeps the gate and says so', async () => {
    phone.ads.outcome = 'failed';
    await launchApp(phone);
    await pressButton(WATCH_AD);

    expectText('The ad couldn’t be shown. Please try again.');
  });

  test('a pass is announced', async () => {
    await launchApp(phone);
    await pressButton(WATCH_AD);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'All tools are unlocked for 1 hour.',
    );
  });

  test('Settings shows the banner during a pass', async () => {
    await launchApp(phone);
    await pressButton(WATCH_AD);
    await pressButton('Settings');

    expectText('Pass – 60 min left');
    expectText(BANNER);
  });

  test('a subscriber who is offline past the expiry is asked to connect', async () => {
    phone.billing.startSubscription('weekly');
    await launchApp(phone);
    phone.billing.isAvailable = false;
    phone.clock.timeShiftMs += 8 * 24 * HOUR_MS;
    await changePhone(() => phone.appLifecycle.setInForeground(true));

    expectText('We couldn’t confirm Pro');
  });
});

describe('promotion', () => {
  beforeEach(async () => {
    phone.billing.isAvailable = false;
    await launchApp(phone, navigator => ({ads: createPromotionAds(navigator)}));
    await pressButton(WATCH_AD);
  });

  test('the tool opens after 15 s, also offline', async () => {
    await advanceTime(14_000);
    expectText('Your free hour starts in 1 s');

    await advanceTime(1000);
    expect(getButton('Start')).toBeEnabled();
  });

  test('Close grants nothing and says so', async () => {
    await pressButton('Close');

    expectText(AD_CLOSED);
    expect(getButton(WATCH_AD)).toBeEnabled();
  });

  test('the system back action grants nothing and says so', async () => {
    await changePhone(() => Navigation.pop('Wifi'));

    expectText(AD_CLOSED);
  });

  test('time in the background does not count', async () => {
    await advanceTime(3000);
    await changePhone(() => phone.appLifecycle.setInForeground(false));
    await skipTime(20_000);
    await changePhone(() => phone.appLifecycle.setInForeground(true));

    expectText('Your free hour starts in 12 s');
  });

  test('time on the paywall does not count', async () => {
    await pressButton('Go Pro');
    await skipTime(20_000);
    await pressButton('Close');

    expectText('Your free hour starts in 15 s');
  });

  test('buying Pro from the promotion returns to the tool', async () => {
    phone.billing.isAvailable = true;
    await pressButton('Go Pro');
    await pressButton(/^Subscribe/);
    await pressButton('Done');

    expect(getButton('Start')).toBeEnabled();
  });
});
