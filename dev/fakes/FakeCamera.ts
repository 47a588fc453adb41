import type {Clock} from '../../services/Clock';
import type {Camera} from '../../services/Camera';

export class FakeCamera implements Camera {
  constructor(private clock: Clock) {}
}
