import {billing} from './billing';
import NativeBilling from './specs/NativeBilling';

jest.mock('./specs/NativeBilling', () => ({
  getPlans: jest.fn(),
  purchasePlan: jest.fn(),
  getActiveSubscriptions: jest.fn(),
  syncPurchases: jest.fn(),
  onPurchasesChange: jest.fn(),
}));

const emitPurchasesChange = () =>
  NativeBilling.onPurchasesChange.mock.lastCall[0]();

beforeEach(() => jest.resetAllMocks());

describe('getPlans', () => {
  test('orders the plans by period, shortest first', async () => {
    NativeBilling.getPlans.mockResolvedValue([
      {id: 'yearly', price: '$39.99', period: 'P1Y'},
      {id: 'weekly', price: '$2.99', period: 'P1W'},
      {id: 'monthly', price: '$6.99', period: 'P1M'},
    ]);

    expect(await billing.getPlans()).toEqual([
      {id: 'weekly', price: '$2.99', period: 'week'},
      {id: 'monthly', price: '$6.99', period: 'month'},
      {id: 'yearly', price: '$39.99', period: 'year'},
    ]);
  });

  test('reads a period of seven days as a week', async () => {
    NativeBilling.getPlans.mockResolvedValue([
      {id: 'weekly', price: '2,99 €', period: 'P7D'},
    ]);

    expect(await billing.getPlans()).toEqual([
      {id: 'weekly', price: '2,99 €', period: 'week'},
    ]);
  });

  test('omits a plan whose period the paywall cannot state', async () => {
    NativeBilling.getPlans.mockResolvedValue([
      {id: 'monthly', price: '$14.99', period: 'P3M'},
      {id: 'yearly', price: '$39.99', period: 'P1Y'},
    ]);

    expect(await billing.getPlans()).toEqual([
      {id: 'yearly', price: '$39.99', period: 'year'},
    ]);
  });

  test('rejects when the store sells none of the plans', async () => {
    NativeBilling.getPlans.mockResolvedValue([]);

    await expect(billing.getPlans()).rejects.toThrow(
      'The store returned no plan for weekly, monthly, yearly',
    );
  });
});

describe('getStatus', () => {
  test('is inactive without a subscription', async () => {
    NativeBilling.getActiveSubscriptions.mockResolvedValue([]);

    expect(await billing.getStatus()).toEqual({active: false, expiresAt: null});
  });

  test('is active without an expiry when the store gives none', async () => {
    NativeBilling.getActiveSubscriptions.mockResolvedValue([{}]);

    expect(await billing.getStatus()).toEqual({active: true, expiresAt: null});
  });

  test('reports the latest expiry of several subscriptions', async () => {
    NativeBilling.getActiveSubscriptions.mockResolvedValue([
      {expiresAtMs: Date.parse('2099-03-01T00:00:00Z')},
      {expiresAtMs: Date.parse('2099-02-01T00:00:00Z')},
    ]);

    expect(await billing.getStatus()).toEqual({
      active: true,
      expiresAt: '2099-03-01T00:00:00.000Z',
    });
  });

  test('is active in a grace period, when the expiry has passed', async () => {
    NativeBilling.getActiveSubscriptions.mockResolvedValue([
      {expiresAtMs: Date.parse('2020-01-01T00:00:00Z')},
    ]);

    expect(await billing.getStatus()).toEqual({
      active: true,
      expiresAt: '2020-01-01T00:00:00.000Z',
    });
  });

  test('rejects when the query fails', async () => {
    NativeBilling.getActiveSubscriptions.mockRejectedValue(
      new Error('offline'),
    );

    await expect(billing.getStatus()).rejects.toThrow('offline');
  });
});

test('restore reports the status after the synchronization', async () => {
  NativeBilling.getActiveSubscriptions.mockResolvedValue([]);
  NativeBilling.syncPurchases.mockImplementation(async () => {
    await Promise.resolve();
    NativeBilling.getActiveSubscriptions.mockResolvedValue([{}]);
  });

  expect(await billing.restore()).toEqual({active: true, expiresAt: null});
});

describe('onStatusChange', () => {
  test('reports the new status when the purchases change', async () => {
    const listener = jest.fn();
    billing.onStatusChange(listener);
    NativeBilling.getActiveSubscriptions.mockResolvedValue([{}]);

    await emitPurchasesChange();

    expect(listener.mock.calls).toEqual([[{active: true, expiresAt: null}]]);
  });

  test('reports nothing when the query after a change fails', async () => {
    const listener = jest.fn();
    billing.onStatusChange(listener);
    NativeBilling.getActiveSubscriptions.mockRejectedValue(
      new Error('offline'),
    );

    await emitPurchasesChange();

    expect(listener).not.toHaveBeenCalled();
  });

  test('removes the native subscription on unsubscribe', () => {
    const remove = jest.fn();
    NativeBilling.onPurchasesChange.mockReturnValue({remove});

    billing.onStatusChange(jest.fn())();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
