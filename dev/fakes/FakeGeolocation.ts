import type {Clock} from '../../services/Clock';
import type {Coordinates, Geolocation} from '../../services/Geolocation';

export class FakeGeolocation implements Geolocation {
  /** Central Lisbon. Null is a failed fix. */
  position: Coordinates | null = {lat: 38.7114, lon: -9.1301};
  fixDelayMs = 300;

  constructor(private clock: Clock) {}

  getPosition = () =>
    new Promise<Coordinates | null>(resolve =>
      this.clock.startTimer(this.fixDelayMs, () => resolve(this.position)),
    );
}
