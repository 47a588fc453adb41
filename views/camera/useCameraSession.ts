import {useCallback, useEffect, useRef, useState} from 'react';
import {useStore} from 'react-redux';
import type {ScanResult} from '../../domain/scans/scanResult';
import {useIsScreenVisible} from '../../helpers/screenState';
import {useScanSession} from '../../helpers/useScanSession';
import {selectOpenScan} from '../../store/scans';
import type {RunningScan, ScanOutcome} from '../../store/startScan';
import {useAppSelector, type RootState} from '../../store/store';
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
  const store = useStore<RootState>();
  const selectIsSaved = (state: RootState) =>
    selectOpenScan(state, scan?.id ?? null)?.saveStatus === 'saved';
  const isSaved = useAppSelector(selectIsSaved);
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

  const endScan = useCallback(async () => {
    if (unsavedOutcome.current === null) {
      runningScan?.discard();
    } else {
      await runningScan?.finish(unsavedOutcome.current);
    }
  }, [runningScan]);

  const isInUse = isVisible && scan?.tool === mode;
  useEffect(() => {
    if (!isInUse) {
      endScan();
    }
    return () => {
      endScan();
    };
  }, [isInUse, endScan]);

  const saveMarkers = async () => {
    await endScan();
    return selectIsSaved(store.getState());
  };

  return {
    phase,
    /** Null until the scan of the current mode has started. */
    scan: scan?.tool === mode && scan.id === runningScan?.id ? scan : null,
    isGated,
    isDenied,
    isSaved,
    hasUnsavedMarkers: hasUnsavedMarkers && phase === 'running',
    /** What to save if the user leaves now; null when there is nothing to keep. */
    setUnsavedOutcome,
    /** Resolves to false when the storage fails; the result screen then offers a retry. */
    saveMarkers,
    finishScan: (outcome: ScanOutcome) => runningScan?.finish(outcome),
    /** Saves the markers, if there are any, and starts the next scan. */
    restartScan: () => {
      endScan();
      reset();
    },
  };
};

export type CameraSession = ReturnType<typeof useCameraSession>;
