import {useEffect, useState} from 'react';
import {createMarkers} from '../../domain/optical/annotations';
import {findInfraredSources} from '../../domain/optical/findInfraredSources';
import type {Point} from '../../domain/optical/photoGeometry';
import type {CameraFrame} from '../../services/Camera';
import type {ScanOutcome} from '../../store/startScan';
import type {MarkerTool} from './cameraMode';
import type {CameraSession} from './useCameraSession';
import type {MarkedFrame} from './useMarkedFrame';

type InconclusiveReason = 'noTorch' | 'tooBright' | 'infraredUnconfirmed';

const createOutcome = (
  tool: MarkerTool,
  frame: CameraFrame,
  points: Point[],
): ScanOutcome => ({
  result: {tool, markers: createMarkers(points), imageSize: frame.size},
  imageBase64: frame.jpegBase64,
});

export const useMarkerSaving = (
  tool: MarkerTool,
  {setUnsavedOutcome, finishScan}: CameraSession,
  {frozen, points, freezeFrame}: MarkedFrame,
  {
    hasFailedRemoteCheck,
    isTorchMissing,
  }: {hasFailedRemoteCheck: boolean; isTorchMissing: boolean},
) => {
  const [inconclusiveReason, setInconclusiveReason] =
    useState<InconclusiveReason | null>(null);

  useEffect(
    () =>
      setUnsavedOutcome(
        frozen && points.length > 0
          ? createOutcome(tool, frozen.frame, points)
          : null,
      ),
    [frozen, points, setUnsavedOutcome, tool],
  );

  // A look that could not have shown anything must not be saved as "Nothing flagged".
  const getInconclusiveReason = (
    frame: CameraFrame,
  ): InconclusiveReason | null => {
    if (points.length > 0) {
      return null;
    }
    if (tool === 'lens') {
      return isTorchMissing ? 'noTorch' : null;
    }
    if (hasFailedRemoteCheck) {
      return 'infraredUnconfirmed';
    }
    const {isTooBright} = findInfraredSources(frame.computeLuminance());
    return isTooBright ? 'tooBright' : null;
  };

  const saveFrame = async () => {
    const frame = frozen?.frame ?? (await freezeFrame());
    if (frame === null) {
      return;
    }
    const reason = getInconclusiveReason(frame);
    if (reason === null) {
      finishScan(createOutcome(tool, frame, points));
    }
    setInconclusiveReason(reason);
  };

  return {
    saveFrame,
    /** Set while the user is asked whether to save all the same. */
    inconclusiveReason,
    clearInconclusiveReason: () => setInconclusiveReason(null),
    saveAsInconclusive: () => {
      if (frozen !== null && inconclusiveReason !== null) {
        finishScan({
          ...createOutcome(tool, frozen.frame, []),
          limitations: [inconclusiveReason],
        });
      }
    },
  };
};
