import type {Clock} from '../../services/Clock';
import type {Bluetooth} from '../../services/Bluetooth';

export class FakeBluetooth implements Bluetooth {
  constructor(private clock: Clock) {}
}
