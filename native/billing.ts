import {Platform} from 'react-native';
import type {
  Billing,
  Plan,
  PlanPeriod,
  SubscriptionStatus,
} from '../services/Billing';
import NativeBilling, {type StorePlan} from './specs/NativeBilling';

// docs/store-release.md lists the store product behind each id.
const planIds = ['weekly', 'monthly', 'yearly'];

// Shortest first. StoreKit can report a week as seven days.
const isoDurationsByPeriod: [PlanPeriod, string[]][] = [
  ['week', ['P1W', 'P7D']],
  ['month', ['P1M']],
  ['year', ['P1Y', 'P12M']],
];

// A plan with any other period is omitted, because the paywall would misstate it.
const toSortedPlans = (storePlans: StorePlan[]): Plan[] =>
  isoDurationsByPeriod.flatMap(([period, isoDurations]) =>
    storePlans
      .filter(storePlan => isoDurations.includes(storePlan.period))
      .map(({id, price}) => ({id, price, period})),
  );

const getPlans = async (): Promise<Plan[]> => {
  const plans = toSortedPlans(await NativeBilling.getPlans(planIds));
  if (plans.length === 0) {
    throw new Error(`The store returned no plan for ${planIds.join(', ')}`);
  }
  return plans;
};

const getStatus = async (): Promise<SubscriptionStatus> => {
  const subscriptions = await NativeBilling.getActiveSubscriptions();
  const expiryTimesMs = subscriptions.flatMap(
    ({expiresAtMs}) => expiresAtMs ?? [],
  );
  return {
    active: subscriptions.length > 0,
    expiresAt:
      expiryTimesMs.length > 0
        ? new Date(Math.max(...expiryTimesMs)).toISOString()
        : null,
  };
};

export const billing: Billing = {
  getPlans,
  getStatus,
  purchase: planId => NativeBilling.purchasePlan(planId),
  restore: async () => {
    await NativeBilling.syncPurchases();
    return getStatus();
  },
  onStatusChange: listener => {
    const subscription = NativeBilling.onPurchasesChange(() =>
      // A failed query says nothing about the subscription, so it is not reported.
      getStatus().then(listener, () => {}),
    );
    return () => subscription.remove();
  },
  managementUrl:
    Platform.OS === 'android'
      ? 'https://play.google.com/store/account/subscriptions'
      : 'https://apps.apple.com/account/subscriptions',
};
