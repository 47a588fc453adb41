import {useState} from 'react';
import type {Candidate} from '../../domain/optical/candidate';
import {markerCaptureOptions} from '../../domain/optical/captureOptions';
import {findInfraredSources} from '../../domain/optical/findInfraredSources';
import {findSpecularHighlights} from '../../domain/optical/findSpecularHighlights';
import {useServices} from '../../helpers/services';
import type {CameraFrame} from '../../services/Camera';
import type {MarkerTool} from './cameraMode';
import type {MarkerHintName} from './messages';
import type {LiveCamera} from './useLiveCamera';

/** For the torch to switch and the automatic exposure to follow. */
const TORCH_SETTLE_MS = 600;

export interface FrozenFrame {
  frame: CameraFrame;
  candidates: Candidate[];
}

/** A frame with at least one candidate, or the hint that says why there is none. */
type SearchOutcome = FrozenFrame | MarkerHintName;

export const useCandidateSearch = (tool: MarkerTool, camera: LiveCamera) => {
  const {clock} = useServices();
  /** Overrides the user's torch setting while it is not null. */
  const [torchOverride, setTorchOverride] = useState<boolean | null>(null);

  const captureWithTorch = async (isOn: boolean) => {
    setTorchOverride(isOn);
    await new Promise<void>(resolve =>
      clock.startTimer(TORCH_SETTLE_MS, resolve),
    );
    return camera.captureFrame(markerCaptureOptions);
  };

  // The torch is normally on already, so this order switches it only once.
  const searchHighlights = async (): Promise<SearchOutcome> => {
    const frame = await captureWithTorch(true);
    const torchOffFrame = frame && (await captureWithTorch(false));
    setTorchOverride(null);
    if (frame === null || torchOffFrame === null) {
      return 'captureFailed';
    }
    const candidates = findSpecularHighlights({
      torchOn: frame.computeLuminance(),
      torchOff: torchOffFrame.computeLuminance(),
    });
    return candidates.length === 0 ? 'noHighlights' : {frame, candidates};
  };

  const searchInfraredSources = async (): Promise<SearchOutcome> => {
    const frame = await camera.captureFrame(markerCaptureOptions);
    if (frame === null) {
      return 'captureFailed';
    }
    const {isTooBright, candidates} = findInfraredSources(
      frame.computeLuminance(),
    );
    if (isTooBright) {
      return 'tooBright';
    }
    return candidates.length === 0 ? 'noInfraredSources' : {frame, candidates};
  };

  return {
    torchOverride,
    searchCandidates:
      tool === 'lens' ? searchHighlights : searchInfraredSources,
  };
};
