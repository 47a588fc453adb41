export type AdOutcome = 'earned' | 'closed' | 'failed';

export interface Ads {
  /** Never rejects. `closed` means that the user left before the end. */
  showRewarded(): Promise<AdOutcome>;
  /** Whether a banner is available. The access state decides if it is shown. */
  bannerVisible(): boolean;
}
