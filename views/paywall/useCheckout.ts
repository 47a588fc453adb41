import type {Feedback} from '../../components/access/messages';
import {useBillingRequest} from '../../helpers/useBillingRequest';
import {
  purchasePlan,
  restorePurchases,
  type PurchaseResult,
  type RestoreResult,
} from '../../store/subscriptionThunks';
import {messages} from './messages';

export const useCheckout = () => {
  const {result, pendingKind, sendRequest} = useBillingRequest<
    PurchaseResult | RestoreResult
  >();
  const feedback: Feedback | null =
    pendingKind === 'restore'
      ? {text: messages.restoring, color: 'textSecondary'}
      : result && messages.feedback[result];

  return {
    feedback,
    hasSucceeded: result === 'purchased' || result === 'restored',
    isBusy: pendingKind !== null,
    isPurchasing: pendingKind === 'purchase',
    purchase: (planId: string) => sendRequest('purchase', purchasePlan(planId)),
    restore: () => sendRequest('restore', restorePurchases()),
  };
};

export type Checkout = ReturnType<typeof useCheckout>;
