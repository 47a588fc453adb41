import type {Ads} from '../services/Ads';
import type {Navigator} from '../services/Navigator';

export const createPromotionAds = (_navigator: Navigator): Ads => ({});
