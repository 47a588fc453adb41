import {DAY_MS} from '../domain/durations';
import {createEventEmitter} from '../native/eventEmitter';
import type {
  Billing,
  Plan,
  PurchaseOutcome,
  SubscriptionStatus,
} from '../services/Billing';
import type {Clock} from '../services/Clock';

const periodDays = {week: 7, month: 30, year: 365};

/** A store account in memory. Its subscription renews until `endSubscription` is called. */
export class FakeBilling implements Billing {
  readonly managementUrl = 'https://store.example/subscriptions';
  plans: Plan[] = [
    {id: 'weekly', price: '$2.99', period: 'week'},
    {id: 'monthly', price: '$6.99', period: 'month'},
    {id: 'yearly', price: '$29.99', period: 'year'},
  ];
  /** When false, every request rejects. */
  isAvailable = true;
  /** When false, the subscription is reported only after `restore`, as on a phone without its receipts. */
  isSynced = true;
  /** Google Play gives no expiry. */
  reportsExpiry = true;
  purchaseOutcome: PurchaseOutcome | 'failed' = 'purchased';
  responseDelayMs = 0;
  requestedPlanIds: string[] = [];

  private changes = createEventEmitter<SubscriptionStatus>();
  private subscription: {startTimeMs: number; periodMs: number} | null = null;

  constructor(private clock: Clock) {}

  onStatusChange = this.changes.subscribe;
  getPlans = () => this.respond(this.plans);
  getStatus = () => this.respond(this.readStatus());

  purchase = async (planId: string) => {
    this.requestedPlanIds.push(planId);
    const outcome = await this.respond(this.purchaseOutcome);
    if (outcome === 'failed') {
      throw new Error('FakeBilling: purchaseOutcome is "failed".');
    }
    if (outcome === 'purchased') {
      this.startSubscription(planId);
    }
    return outcome;
  };

  restore = () => {
    this.isSynced ||= this.isAvailable;
    return this.getStatus();
  };

  /** Also simulates an approved pending purchase, or one made outside the app. */
  startSubscription(planId: string) {
    const plan = this.plans.find(({id}) => id === planId);
    if (plan === undefined) {
      throw new Error(`FakeBilling: no plan has the id "${planId}".`);
    }
    this.subscription = {
      startTimeMs: this.clock.getTimeMs(),
      periodMs: periodDays[plan.period] * DAY_MS,
    };
    this.changes.emit(this.readStatus());
  }

  /** Emits no event, as the stores emit none at an expiry. */
  endSubscription() {
    this.subscription = null;
  }

  private readStatus(): SubscriptionStatus {
    if (this.subscription === null || !this.isSynced) {
      return {active: false, expiresAt: null};
    }
    const {startTimeMs, periodMs} = this.subscription;
    const renewalCount = Math.floor(
      (this.clock.getTimeMs() - startTimeMs) / periodMs,
    );
    const expiry = new Date(startTimeMs + (renewalCount + 1) * periodMs);
    return {
      active: true,
      expiresAt: this.reportsExpiry ? expiry.toISOString() : null,
    };
  }

  private async respond<Response>(response: Response): Promise<Response> {
    if (this.responseDelayMs > 0) {
      await new Promise<void>(resolve =>
        this.clock.startTimer(this.responseDelayMs, resolve),
      );
    }
    if (!this.isAvailable) {
      throw new Error('FakeBilling: isAvailable is false.');
    }
    return response;
  }
}
