import {useEffect, useState} from 'react';
import {useBluetoothAccess} from '../../components/bluetooth/useBluetoothAccess';
import type {Signal} from '../../domain/bluetooth/SignalTracker';
import {trackSignal} from '../../domain/bluetooth/trackSignal';
import {useIsScreenVisible} from '../../helpers/screenState';
import {useServices} from '../../helpers/services';
import {useAccessState} from '../../helpers/useAccessState';

const searchingSignal: Signal = {status: 'searching'};

/** Follows the device while the screen is visible. */
export const useLocator = (deviceId: string) => {
  const services = useServices();
  const isVisible = useIsScreenVisible();
  const hasAccess = useAccessState() !== 'free';
  const {isGranted, problem, reportProblem, requestAccess} =
    useBluetoothAccess();
  // Null while the locator is not running.
  const [signal, setSignal] = useState<Signal | null>(null);
  // Like a scan, a running locator outlasts the access.
  const isGated = !hasAccess && signal === null;
  const shouldRun = isVisible && !isGated && isGranted && problem === null;

  useEffect(() => {
    if (!isGated) {
      requestAccess();
    }
  }, [isGated, requestAccess]);

  useEffect(() => {
    if (!shouldRun) {
      return;
    }
    setSignal(searchingSignal);
    const releaseWakeLock = services.device.acquireWakeLock();
    const stopTracking = trackSignal(services, deviceId, {
      onSignal: setSignal,
      onError: reportProblem,
    });
    return () => {
      stopTracking();
      releaseWakeLock();
      setSignal(null);
    };
  }, [deviceId, reportProblem, services, shouldRun]);

  return {
    signal: signal ?? searchingSignal,
    problem,
    isGated,
    retry: requestAccess,
  };
};
