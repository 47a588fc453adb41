import type {Clock} from '../../services/Clock';
import type {FrameAnalyzer} from '../../services/FrameAnalyzer';

export class FakeFrameAnalyzer implements FrameAnalyzer {
  constructor(private clock: Clock) {}
}
