import {TRIAL_DURATION_MS} from '../../domain/access/accessState';
import {DAY_MS} from '../../domain/durations';
import {PASS_DURATION_MS} from '../../domain/access/pass';
import {createPromotionAds} from '../../native/promotionAds';
import {watchAdForPass} from '../../store/passThunks';
import {purchasePlan} from '../../store/subscriptionThunks';
import type {FakeServices} from '../fakes/createFakeServices';
import {seedStorage} from '../fakes/seedStorage';
import type {Scenario} from './scenario';

const STORE_DELAY_MS = 2500;

const endTrial = ({clock}: FakeServices) => {
  clock.timeShiftMs += TRIAL_DURATION_MS;
};

const startPass = (services: FakeServices) => {
  endTrial(services);
  return seedStorage(services, dispatch => dispatch(watchAdForPass()));
};

const startPro = (services: FakeServices) =>
  seedStorage(services, dispatch => dispatch(purchasePlan('weekly')));

const createFreeScenario = (
  title: string,
  setUp?: Scenario['setUp'],
): Scenario => ({
  title,
  setUp: services => {
    endTrial(services);
    return setUp?.(services);
  },
});

export const accessScenarios: Record<string, Scenario> = {
  trial: {title: 'Trial'},
  free: createFreeScenario('Trial ended'),
  promotion: createFreeScenario(
    'Trial ended, with the 15-second ad',
    ({ads, navigator}) => Object.assign(ads, createPromotionAds(navigator)),
  ),
  'ad-failed': createFreeScenario(
    'The ad fails',
    ({ads}) => (ads.outcome = 'failed'),
  ),
  pass: {title: 'One-hour pass', setUp: startPass},
  'pass-used': {
    title: 'Today’s pass has ended',
    setUp: async services => {
      const {clock} = services;
      // The pass must start and end on the same local date.
      clock.timeShiftMs = new Date().setHours(36, 0) - Date.now();
      await startPass(services);
      clock.timeShiftMs += PASS_DURATION_MS;
    },
  },
  pro: {title: 'Pro', setUp: startPro},
  'pro-unconfirmed': {
    title: 'Pro expired while offline',
    setUp: async services => {
      await startPro(services);
      services.clock.timeShiftMs += 8 * DAY_MS;
      services.billing.isAvailable = false;
    },
  },
  'pro-restorable': createFreeScenario('Pro needs Restore', ({billing}) => {
    billing.startSubscription('monthly');
    billing.isSynced = false;
  }),
  'store-unavailable': createFreeScenario(
    'Store unavailable',
    ({billing}) => (billing.isAvailable = false),
  ),
  'store-slow': createFreeScenario(
    'The store is slow',
    ({billing}) => (billing.responseDelayMs = STORE_DELAY_MS),
  ),
  'purchase-pending': createFreeScenario(
    'A purchase needs approval',
    ({billing}) => (billing.purchaseOutcome = 'pending'),
  ),
  'purchase-cancelled': createFreeScenario(
    'A purchase is cancelled',
    ({billing}) => (billing.purchaseOutcome = 'cancelled'),
  ),
  'purchase-failed': createFreeScenario(
    'A purchase fails',
    ({billing}) => (billing.purchaseOutcome = 'failed'),
  ),
  'long-prices': createFreeScenario('Prices in rupiah', ({billing}) => {
    billing.plans = [
      {id: 'weekly', price: 'Rp 49.000,00', period: 'week'},
      {id: 'monthly', price: 'Rp 119.000,00', period: 'month'},
      {id: 'yearly', price: 'Rp 499.000,00', period: 'year'},
    ];
  }),
};
