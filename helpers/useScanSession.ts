import {useCallback, useEffect, useRef, useState} from 'react';
import {selectOpenScan} from '../store/scans';
import {
  startScan,
  type RunningScan,
  type ScanRequest,
} from '../store/startScan';
import {useAppDispatch, useAppSelector} from '../store/store';
import {useIsTabActive} from './screenState';
import {useAccessState} from './useAccessState';

export type ScanPhase = 'idle' | 'starting' | 'running' | 'finished';

/** Tracks the scan that a tool screen is running or showing. */
export const useScanSession = (roomCheckId: string | undefined) => {
  const dispatch = useAppDispatch();
  const hasAccess = useAccessState() !== 'free';
  const isTabActive = useIsTabActive();
  const [scanId, setScanId] = useState<string | null>(null);
  const [isStarting, setIsStarting] = useState(false);
  const isStartPending = useRef(false);
  const isMounted = useRef(false);
  const openScan = useAppSelector(state => selectOpenScan(state, scanId));

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  /** Resolves to null without access or permission, on a double tap, or when the screen has closed. */
  const start = useCallback(
    async (
      request: Omit<ScanRequest, 'roomCheckId'>,
    ): Promise<RunningScan | null> => {
      if (isStartPending.current) {
        return null;
      }
      isStartPending.current = true;
      setIsStarting(true);
      try {
        const runningScan = await dispatch(
          startScan({...request, roomCheckId}),
        );
        if (!isMounted.current) {
          runningScan?.discard();
          return null;
        }
        setScanId(runningScan?.id ?? null);
        return runningScan;
      } finally {
        isStartPending.current = false;
        setIsStarting(false);
      }
    },
    [dispatch, roomCheckId],
  );

  /** Stops showing a finished scan. It stays in History. */
  const reset = useCallback(() => setScanId(null), []);

  const isSaved = openScan?.saveStatus === 'saved';
  useEffect(() => {
    if (!hasAccess && !isTabActive && isSaved) {
      reset();
    }
  }, [hasAccess, isTabActive, isSaved, reset]);

  const getPhase = (): ScanPhase => {
    if (openScan === undefined) {
      return isStarting ? 'starting' : 'idle';
    }
    return openScan.saveStatus === 'draft' ? 'running' : 'finished';
  };
  const phase = getPhase();

  return {
    phase,
    /** The running or finished scan. */
    scan: openScan?.scan ?? null,
    /** A scan that outlasts the access finishes and stays on screen; the gate comes at the next start. */
    isGated: !hasAccess && phase === 'idle',
    start,
    reset,
  };
};
