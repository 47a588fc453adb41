import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type StorePlan = {
  id: string;
  price: string;
  /** ISO 8601 duration, such as `P1M`. */
  period: string;
};

export type StoreSubscription = {
  /** Milliseconds since the Unix epoch. Google Play gives none. */
  expiresAtMs?: number;
};

/** StoreKit 2 on iOS and Google Play Billing on Android. */
export interface Spec extends TurboModule {
  /** Omits each of `planIds` that the store does not sell. */
  getPlans(planIds: string[]): Promise<StorePlan[]>;
  purchasePlan(planId: string): Promise<'purchased' | 'pending' | 'cancelled'>;
  /** Verified subscriptions that grant access now, grace periods included. */
  getActiveSubscriptions(): Promise<StoreSubscription[]>;
  /** Can ask the user to sign in, so call it only on the user's request. */
  syncPurchases(): Promise<void>;
  /** Fires for changes outside `purchasePlan`, such as an approved pending purchase. */
  readonly onPurchasesChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
