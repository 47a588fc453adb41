import type {Ads} from '../services/Ads';

export class FakeAds implements Ads {}
