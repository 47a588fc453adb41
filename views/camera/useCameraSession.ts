import {useCallback, useEffect, useRef, useState} from 'react';
import type {ScanResult} from '../../domain/scans/scanResult';
import {useIsScreenVisible} from '../../helpers/screenState';
import {useScanSession} from '../../helpers/useScanSession';
import type {RunningScan, ScanOutcome} from '../../store/startScan';
import type {CameraMode} from './cameraMode';
import {useCameraPermission} from './useCameraPermission';

const createEmptyResult = (tool: CameraMode): ScanResult => {
  const imageSize = {width: 3, height: 4};
  return tool === 'ai'
    ? {tool, boxes: [], imageSize}
    : {tool, markers: [], imageSize};
};

/**
 * Runs a scan whenever the screen is visible. When the screen is hidden or
 * unmounts, the scan is saved if it has markers and discarded otherwise.
 */
export const useCameraSession = (
  mode: CameraMode,
  roomCheckId: string | undefined,
) => {
  const {phase, scan, isGated, start, reset} = useScanSession(roomCheckId);
  const {isDenied, requestPermission} = useCameraPermission();
  const isVisible = useIsScreenVisible();
  const [runningScan, setRunningScan] = useState<RunningScan | null>(null);
  const [hasUnsavedMarkers, setHasUnsavedMarkers] = useState(false);
  const unsavedOutcome = useRef<ScanOutcome | null>(null);

  const setUnsavedOutcome = useCallback((outcome: ScanOutcome | null) => {
    unsavedOutcome.current = outcome;
    setHasUnsavedMarkers(outcome !== null);
  }, []);

  const shouldStart = isVisible && phase === 'idle' && !isGated && !isDenied;
  useEffect(() => {
    if (shouldStart) {
      setUnsavedOutcome(null);
      start({
        result: createEmptyResult(mode),
        requestPermissions: requestPermission,
      }).then(startedScan => startedScan && setRunningScan(startedScan));
    }
  }, [shouldStart, mode, start, requestPermission, setUnsavedOutcome]);

  const endScan = useCallback(() => {
    if (unsavedOutcome.current === null) {
      runningScan?.discard();
    } else {
      runningScan?.finish(unsavedOutcome.current);
    }
  }, [runningScan]);

  const isInUse = isVisible && scan?.tool === mode;
  useEffect(() => (isInUse ? endScan : endScan()), [isInUse, endScan]);

  return {
    phase,
    /** Null until the scan of the current mode has started. */
    scan: scan?.tool === mode && scan.id === runningScan?.id ? scan : null,
    isGated,
    isDenied,
    hasUnsavedMarkers: hasUnsavedMarkers && phase === 'running',
    /** What to save if the user leaves now; null when there is nothing to keep. */
    setUnsavedOutcome,
    finishScan: (outcome: ScanOutcome) => runningScan?.finish(outcome),
    /** Saves the markers, if there are any, and starts the next scan. */
    restartScan: () => {
      endScan();
      reset();
    },
  };
};

export type CameraSession = ReturnType<typeof useCameraSession>;
