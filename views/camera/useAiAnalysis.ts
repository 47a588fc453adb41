import {useEffect, useRef, useState} from 'react';
import {aiCaptureOptions} from '../../domain/optical/captureOptions';
import {
  requestAnalysis,
  type AnalysisError,
} from '../../domain/optical/requestAnalysis';
import {useServices} from '../../helpers/services';
import type {CameraFrame} from '../../services/Camera';
import {readAccessState} from '../../store/access';
import {readAiAvailableTimeMs, recordAiAnalysis} from '../../store/aiQuota';
import {useAppDispatch} from '../../store/store';
import type {CameraSession} from './useCameraSession';
import type {LiveCamera} from './useLiveCamera';

export type AiState = {frame: CameraFrame | null} & (
  | {step: 'aiming' | 'analyzing'}
  | {step: 'failed'; error: AnalysisError | 'captureFailed'}
  | {step: 'limited'; availableTimeMs: number}
);

export const useAiAnalysis = (session: CameraSession, camera: LiveCamera) => {
  const services = useServices();
  const dispatch = useAppDispatch();
  const [state, setState] = useState<AiState>({step: 'aiming', frame: null});
  const activeController = useRef<AbortController | null>(null);

  useEffect(() => () => activeController.current?.abort(), []);

  const sendFrame = async (frame: CameraFrame, signal: AbortSignal) => {
    setState({step: 'analyzing', frame});
    const outcome = await requestAnalysis(services, frame.jpegBase64, signal);
    if (signal.aborted) {
      return;
    }
    if ('error' in outcome) {
      setState({step: 'failed', frame, error: outcome.error});
      return;
    }
    dispatch(recordAiAnalysis());
    session.finishScan({
      result: {tool: 'ai', boxes: outcome.boxes, imageSize: frame.size},
    });
  };

  /** Captures a frame and sends it; after a failure, sends the same frame again. */
  const analyzeFrame = async () => {
    if (dispatch(readAccessState()) === 'free') {
      // The next start shows the gate.
      session.restartScan();
      return;
    }
    const availableTimeMs = dispatch(readAiAvailableTimeMs());
    if (availableTimeMs !== null) {
      setState({step: 'limited', frame: state.frame, availableTimeMs});
      return;
    }
    activeController.current?.abort();
    const controller = new AbortController();
    activeController.current = controller;
    setState({step: 'analyzing', frame: state.frame});
    const frame = state.frame ?? (await camera.captureFrame(aiCaptureOptions));
    if (controller.signal.aborted) {
      return;
    }
    if (frame === null) {
      setState({step: 'failed', frame, error: 'captureFailed'});
      return;
    }
    await sendFrame(frame, controller.signal);
  };

  const resumePreview = () => {
    activeController.current?.abort();
    if (state.frame !== null) {
      camera.resetStatus();
    }
    setState({step: 'aiming', frame: null});
  };

  return {state, analyzeFrame, resumePreview};
};
