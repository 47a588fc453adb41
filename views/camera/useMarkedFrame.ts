import {useState} from 'react';
import {markerCaptureOptions} from '../../domain/optical/captureOptions';
import {
  toFramePoint,
  type Point,
  type Rect,
} from '../../domain/optical/photoGeometry';
import type {MarkerTool} from './cameraMode';
import type {MarkerHintName} from './messages';
import {useCandidateSearch, type FrozenFrame} from './useCandidateSearch';
import type {LiveCamera} from './useLiveCamera';

interface MarkedFrameState {
  frozen: FrozenFrame | null;
  /** Fractions of the frozen frame, or of the viewport until its capture arrives. */
  points: Point[];
  activity: 'idle' | 'capturing' | 'searching';
  /** Replaces the mode's usual hint. */
  notice: MarkerHintName | null;
}

const liveState: MarkedFrameState = {
  frozen: null,
  points: [],
  activity: 'idle',
  notice: null,
};

/** The picture of Lens and IR mode: live, or frozen with its markers and candidates. */
export const useMarkedFrame = (
  tool: MarkerTool,
  camera: LiveCamera,
  viewport: Rect,
) => {
  const [state, setState] = useState(liveState);
  const {torchOverride, searchCandidates} = useCandidateSearch(tool, camera);

  const showNotice = (notice: MarkerHintName | null) =>
    setState({...liveState, notice});

  /** Resolves to null when the capture fails. */
  const freezeFrame = async () => {
    setState(current => ({...current, activity: 'capturing'}));
    const frame = await camera.captureFrame(markerCaptureOptions);
    if (frame === null) {
      showNotice('captureFailed');
    } else {
      setState(({points}) => ({
        ...liveState,
        frozen: {frame, candidates: []},
        points: points.map(point => toFramePoint(point, viewport, frame.size)),
      }));
    }
    return frame;
  };

  const addMarker = (point: Point) => {
    setState(current => ({...current, points: [...current.points, point]}));
    if (state.frozen === null && state.activity === 'idle') {
      freezeFrame();
    }
  };

  const findCandidates = async () => {
    setState({...liveState, activity: 'searching'});
    const outcome = await searchCandidates();
    if (typeof outcome === 'string') {
      showNotice(outcome);
    } else {
      setState({...liveState, frozen: outcome});
    }
  };

  return {
    ...state,
    torchOverride,
    showNotice,
    freezeFrame,
    addMarker,
    findCandidates,
    undoMarker: () =>
      setState(current => ({...current, points: current.points.slice(0, -1)})),
    resumePreview: () => {
      camera.resetStatus();
      setState(liveState);
    },
  };
};

export type MarkedFrame = ReturnType<typeof useMarkedFrame>;
