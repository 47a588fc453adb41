import type {Unsubscribe} from './Unsubscribe';

export type PlanPeriod = 'week' | 'month' | 'year';

export interface Plan {
  id: string;
  /** Formatted by the store in the user's currency, such as "$6.99". */
  price: string;
  period: PlanPeriod;
}

export interface SubscriptionStatus {
  active: boolean;
  /** ISO time, or null where the store gives none. Past in a grace period. */
  expiresAt: string | null;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

/** Every promise rejects when the store is unavailable or the request fails. */
export interface Billing {
  /** Ordered by period, shortest first. */
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<PurchaseOutcome>;
  restore(): Promise<SubscriptionStatus>;
  getStatus(): Promise<SubscriptionStatus>;
  onStatusChange(listener: (status: SubscriptionStatus) => void): Unsubscribe;
  /** The store's page on which the user changes or cancels a subscription. */
  readonly managementUrl: string;
}
