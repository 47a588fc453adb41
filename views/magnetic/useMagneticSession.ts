import {useCallback, useEffect, useRef, useState} from 'react';
import {MagneticMonitor} from '../../domain/magnetic/MagneticMonitor';
import {useIsScreenVisible} from '../../helpers/screenState';
import {useServices} from '../../helpers/services';
import {useScanSession} from '../../helpers/useScanSession';
import {selectSettings} from '../../store/settings';
import type {RunningScan} from '../../store/startScan';
import {useAppSelector} from '../../store/store';

const emptySession = {baselineUt: 0, peakUt: 0, spikeCount: 0, thresholdUt: 0};

/** Starts a session whenever the screen is visible, idle and not gated. */
export const useMagneticSession = (roomCheckId: string | undefined) => {
  const services = useServices();
  const settings = useAppSelector(selectSettings);
  const isVisible = useIsScreenVisible();
  const {phase, scan, isGated, start, reset} = useScanSession(roomCheckId);
  const [isAvailable, setIsAvailable] = useState(true);
  const [monitor, setMonitor] = useState<MagneticMonitor | null>(null);
  const active = useRef<{monitor: MagneticMonitor; scan: RunningScan}>(null);

  /** A session that the user did not save is kept only if it has spikes. */
  const endSession = useCallback(
    (status: 'complete' | 'stopped') => {
      if (active.current === null) {
        return;
      }
      const runningScan = active.current.scan;
      const session = active.current.monitor.stop();
      active.current = null;
      setMonitor(null);
      if (
        session === null ||
        (status === 'stopped' && session.spikeCount === 0)
      ) {
        runningScan.discard();
        return;
      }
      runningScan.finish({
        result: {tool: 'magnetic', session},
        status,
        limitations: services.appLifecycle.isInForeground()
          ? []
          : ['appBackgrounded'],
      });
    },
    [services],
  );

  const startSession = useCallback(async () => {
    const runningScan = await start({
      result: {tool: 'magnetic', session: emptySession},
    });
    if (runningScan !== null) {
      const newMonitor = new MagneticMonitor(services, settings);
      active.current = {monitor: newMonitor, scan: runningScan};
      setMonitor(newMonitor);
      newMonitor.start(() => {
        setIsAvailable(false);
        endSession('stopped');
      });
    }
  }, [endSession, services, settings, start]);

  const shouldStart = phase === 'idle' && isVisible && !isGated && isAvailable;
  useEffect(() => {
    if (shouldStart) {
      startSession();
    }
  }, [shouldStart, startSession]);

  useEffect(() => {
    if (!isVisible && monitor !== null) {
      endSession('stopped');
    }
  }, [endSession, isVisible, monitor]);

  useEffect(() => () => endSession('stopped'), [endSession]);

  return {
    finishedScan: phase === 'finished' ? scan : null,
    monitor,
    isAvailable,
    isGated,
    saveSession: () => endSession('complete'),
    restartSession: reset,
  };
};
