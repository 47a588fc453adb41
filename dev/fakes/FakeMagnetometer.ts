import type {Clock} from '../../services/Clock';
import type {Magnetometer} from '../../services/Magnetometer';

export class FakeMagnetometer implements Magnetometer {
  constructor(private clock: Clock) {}
}
