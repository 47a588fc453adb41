import {FakeNavigator} from '../dev/fakes/FakeNavigator';
import {createPromotionAds} from './promotionAds';

let navigator;

beforeEach(() => {
  jest.useFakeTimers();
  navigator = new FakeNavigator();
  navigator.showTabs();
});

const showAd = () => createPromotionAds(navigator).showRewarded();

const closePromotion = isCompleted =>
  navigator.getMountedScreens().at(-1).params.onClose(isCompleted);

test('a completed promotion stays earned when its screen unmounts', async () => {
  const outcome = showAd();
  closePromotion(true);
  closePromotion(false);
  navigator.pop();

  expect(await outcome).toBe('earned');
});

test('a promotion that is popped without calling onClose is closed', async () => {
  const outcome = showAd();
  navigator.pop();

  expect(await outcome).toBe('closed');
});

test('a promotion that does not appear within 10 s has failed', async () => {
  navigator.push = () => {};
  const outcome = showAd();
  jest.advanceTimersByTime(10_000);

  expect(await outcome).toBe('failed');
});
