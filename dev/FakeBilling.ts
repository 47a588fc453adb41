import type {Billing} from '../services/Billing';
import type {Clock} from '../services/Clock';

export class FakeBilling implements Billing {
  constructor(private clock: Clock) {}
  managementUrl = '';
  getPlans = async () => [];
  purchase = async () => 'cancelled' as const;
  restore = async () => ({active: false, expiresAt: null});
  getStatus = this.restore;
  onStatusChange = () => () => {};
}
