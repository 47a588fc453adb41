import type {AdOutcome, Ads} from '../services/Ads';

/** Resolves at once, without showing anything. */
export class FakeAds implements Ads {
  outcome: AdOutcome = 'earned';
  showCount = 0;

  showRewarded = async (): Promise<AdOutcome> => {
    this.showCount++;
    return this.outcome;
  };

  bannerVisible = () => true;
}
