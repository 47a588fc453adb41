import {DAY_MS} from '../domain/durations';
import {advanceTimers, createPhone, launchStore} from '../test/accessStore';
import {
  purchasePlan,
  refreshSubscription,
  restorePurchases,
} from './subscriptionThunks';

let phone;
let app;

beforeEach(async () => {
  phone = await createPhone(4 * DAY_MS);
  app = await launchStore(phone);
});

const startSlowQuery = () => {
  phone.billing.responseDelayMs = 5000;
  app.dispatch(refreshSubscription());
  phone.billing.responseDelayMs = 0;
};

test('a purchase grants Pro although the status query after it fails', async () => {
  phone.billing.purchase = async () => 'purchased';
  phone.billing.isAvailable = false;
  await app.dispatch(purchasePlan('monthly'));
  await advanceTimers();

  expect(app.readState()).toBe('pro');
});

test.each(['pending', 'cancelled', 'failed'])(
  'a %s purchase grants nothing',
  async outcome => {
    phone.billing.purchaseOutcome = outcome;
    await app.dispatch(purchasePlan('monthly'));

    expect(app.observedStates).toEqual(['free']);
  },
);

test('a reply from before a purchase does not end Pro', async () => {
  startSlowQuery();
  await app.dispatch(purchasePlan('monthly'));
  await advanceTimers(5000);

  expect(app.observedStates).toEqual(['free', 'pro']);
});

test('a reply from before a refund does not bring Pro back', async () => {
  phone.billing.startSubscription('monthly');
  startSlowQuery();
  phone.billing.endSubscription();
  await app.dispatch(refreshSubscription());
  await advanceTimers(5000);

  expect(app.observedStates).toEqual(['free', 'pro', 'free']);
});

test('a restore supersedes a query that ran during its sign-in prompt', async () => {
  phone.billing.restore = () =>
    new Promise(resolve =>
      setTimeout(resolve, 5000, {active: true, expiresAt: null}),
    );
  app.dispatch(restorePurchases());
  await app.dispatch(refreshSubscription());
  await advanceTimers(5000);

  expect(app.readState()).toBe('pro');
});

test('a failed restore keeps Pro', async () => {
  phone.billing.startSubscription('monthly');
  phone.billing.isAvailable = false;

  expect(await app.dispatch(restorePurchases())).toBe('restoreFailed');
  expect(app.readState()).toBe('pro');
});
