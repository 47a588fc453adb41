import type {Clock} from '../../services/Clock';
import type {
  AnalysisResponse,
  FrameAnalyzer,
} from '../../services/FrameAnalyzer';

export interface SimulatedResponse extends AnalysisResponse {
  delayMs: number;
}

export const createBoxResponse = (boxes: unknown[]): SimulatedResponse => ({
  httpStatus: 200,
  bodyText: JSON.stringify({boxes}),
  delayMs: 500,
});

const fixedBox = createBoxResponse([
  {label: 'smoke detector', confidence: 0.82, x: 0.4, y: 0.1, w: 0.2, h: 0.15},
]);

export const simulatedResponses = {
  fixedBox,
  slow: {...fixedBox, delayMs: 35_000},
  refusal: {httpStatus: 429, bodyText: '{}', delayMs: 0},
  empty: createBoxResponse([]),
} satisfies Record<string, SimulatedResponse>;

export class FakeFrameAnalyzer implements FrameAnalyzer {
  /** When null, tests get the fixed box and the preview uses the real backend. */
  response: SimulatedResponse | null = null;
  sentFrames: string[] = [];

  constructor(private clock: Clock) {}

  sendFrame = (jpegBase64: string, signal: AbortSignal) =>
    new Promise<AnalysisResponse>((resolve, reject) => {
      this.sentFrames.push(jpegBase64);
      const {delayMs, ...response} = this.response ?? fixedBox;
      const cancelTimer = this.clock.startTimer(delayMs, () =>
        resolve(response),
      );
      signal.addEventListener('abort', () => {
        cancelTimer();
        reject(new Error('FakeFrameAnalyzer: the request was aborted.'));
      });
    });
}
