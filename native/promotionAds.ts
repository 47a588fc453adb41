import type {AdOutcome, Ads} from '../services/Ads';
import type {Navigator} from '../services/Navigator';

const APPEAR_TIMEOUT_MS = 10_000;

const showPromotion = (navigator: Navigator) =>
  new Promise<AdOutcome>(resolve => {
    const originScreenId = navigator.getVisibleScreenId();
    let hasLeftOrigin = false;

    const settleOutcome = (outcome: AdOutcome) => {
      clearTimeout(appearTimer);
      unsubscribe();
      resolve(outcome);
    };

    const appearTimer = setTimeout(
      () => settleOutcome('failed'),
      APPEAR_TIMEOUT_MS,
    );

    // The screen cannot call `onClose` if its push was dropped or its first render threw.
    const unsubscribe = navigator.onChange(() => {
      if (navigator.getVisibleScreenId() !== originScreenId) {
        hasLeftOrigin = true;
        clearTimeout(appearTimer);
      } else if (hasLeftOrigin) {
        settleOutcome('closed');
      }
    });

    navigator.push('Promotion', {
      onClose: isCompleted => settleOutcome(isCompleted ? 'earned' : 'closed'),
    });
  });

/** The app's own promotion of Pro. It is bundled, so it works offline. */
export const createPromotionAds = (navigator: Navigator): Ads => ({
  showRewarded: () => showPromotion(navigator),
  bannerVisible: () => true,
});
