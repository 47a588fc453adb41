import type {ThemeColor} from '../../helpers/theme';

export interface Feedback {
  text: string;
  color: ThemeColor;
}

export const messages = {
  goPro: 'Go Pro',
  ad: 'Ad',
  banner: 'Check every room, without ads',
  proHeadline: 'Check every room\nyou sleep in',
  proBenefits: [
    'Unlimited scans with every tool',
    'AI analysis with no hourly limit',
    'No ads',
  ],
  gate: {
    trialEnded: {
      title: 'Your free trial has ended',
      text: 'Unlock all tools to check this room. Your saved scans are still in History.',
    },
    proUnconfirmed: {
      title: 'We couldn’t confirm Pro',
      text: 'Connect to the internet so the store can confirm your renewal.',
    },
    watchAd: 'Watch ad for 1 hour',
    passAvailable: 'One ad a day unlocks all tools for an hour.',
    describePassUsed: (time: string) =>
      `Used today. Available again tomorrow at ${time}.`,
    passGranted: 'All tools are unlocked for 1 hour.',
  },
  adFeedback: {
    closed: {
      text: 'The ad was closed early, so nothing was unlocked.',
      color: 'warning',
    },
    failed: {
      text: 'The ad couldn’t be shown. Please try again.',
      color: 'warning',
    },
  } satisfies Record<string, Feedback>,
  status: {
    describeTrial: (timeLeft: string) => `Trial – ${timeLeft} left`,
    describePass: (timeLeft: string) => `Pass – ${timeLeft} left`,
    unlocked: 'All tools are unlocked',
    pro: {title: 'Pro – active', detail: 'Unlimited scans, no ads'},
    free: {title: 'Free – trial ended', detail: 'The tools are locked'},
    proUnconfirmed: {
      title: 'Pro – not confirmed',
      detail: 'Connect to the internet',
    },
  },
  manage: 'Manage',
  restorePurchases: 'Restore purchases',
  restoring: 'Checking with the store…',
  restoreFeedback: {
    restored: {text: 'Pro is restored.', color: 'accent'},
    nothingToRestore: {
      text: 'Nothing to restore. This store account has no active subscription.',
      color: 'text',
    },
    restoreFailed: {
      text: 'Couldn’t restore. Check your connection and try again.',
      color: 'warning',
    },
  } satisfies Record<string, Feedback>,
};
