import type {Services} from '../../services/Services';
import type {AiBox} from './annotations';
import {parseBoxes} from './parseBoxes';

const TIMEOUT_MS = 30_000;
const HTTP_OK = 200;

export type AnalysisError =
  'timeout' | 'refused' | 'unreachable' | 'invalidResponse';

export type AnalysisOutcome = {boxes: AiBox[]} | {error: AnalysisError};

/** Never rejects. After `signal` has aborted, the caller ignores the outcome. */
export const requestAnalysis = async (
  {frameAnalyzer, clock}: Pick<Services, 'frameAnalyzer' | 'clock'>,
  jpegBase64: string,
  signal: AbortSignal,
): Promise<AnalysisOutcome> => {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const cancelTimer = clock.startTimer(TIMEOUT_MS, abortRequest);
  signal.addEventListener('abort', abortRequest);
  try {
    const {httpStatus, bodyText} = await frameAnalyzer.sendFrame(
      jpegBase64,
      controller.signal,
    );
    if (httpStatus !== HTTP_OK) {
      return {error: 'refused'};
    }
    const boxes = parseBoxes(bodyText);
    return boxes === null ? {error: 'invalidResponse'} : {boxes};
  } catch {
    return {error: controller.signal.aborted ? 'timeout' : 'unreachable'};
  } finally {
    cancelTimer();
    signal.removeEventListener('abort', abortRequest);
  }
};
