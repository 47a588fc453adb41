import {
  messages as accessMessages,
  type Feedback,
} from '../../components/access/messages';
import type {Plan, PlanPeriod} from '../../services/Billing';
import type {
  PurchaseResult,
  RestoreResult,
} from '../../store/subscriptionThunks';

const plans: Record<PlanPeriod, {name: string; detail: string}> = {
  week: {name: 'Weekly', detail: 'For one trip'},
  month: {name: 'Monthly', detail: 'For a longer journey'},
  year: {name: 'Yearly', detail: 'For frequent travellers'},
};

const feedback: Record<PurchaseResult | RestoreResult, Feedback> = {
  ...accessMessages.restoreFeedback,
  purchased: {text: 'Thank you for subscribing.', color: 'accent'},
  pending: {
    text: 'Your purchase is waiting for approval. Pro starts as soon as the store confirms it.',
    color: 'text',
  },
  cancelled: {text: 'Purchase cancelled. You were not charged.', color: 'text'},
  purchaseFailed: {
    text: 'The purchase didn’t go through. Try again, or tap Restore if you were charged.',
    color: 'warning',
  },
};

export const messages = {
  title: accessMessages.goPro,
  headline: accessMessages.proHeadline,
  restoring: accessMessages.restoring,
  planGroup: 'Plan',
  plans,
  feedback,
  describePrice: ({price, period}: Plan) => `${price} / ${period}`,
  describePlan: ({price, period}: Plan) =>
    `${plans[period].name}, ${price} a ${period}. ${plans[period].detail}`,
  describeSubscribe: ({price, period}: Plan) =>
    `Subscribe for ${price} a ${period}`,
  purchasing: 'Waiting for the store…',
  describeRenewal: ({period}: Plan) =>
    `Charged today, and renews every ${period}\nuntil you cancel in your store account.`,
  restore: 'Restore',
  terms: 'Terms',
  privacy: 'Privacy',
  unavailable: {
    title: 'Store unavailable',
    text: 'Check your connection, and that you are signed in to the store.',
    retry: 'Retry',
  },
  pro: {
    screenTitle: 'Pro',
    title: 'You have Pro',
    text: 'Every tool is unlocked, with unlimited AI analysis and no ads.',
    done: 'Done',
    manage: 'Manage subscription',
    manageFailed:
      'Couldn’t open the store. Look for Subscriptions in your store account.',
  },
};
