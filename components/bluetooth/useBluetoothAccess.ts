import {useCallback, useEffect, useState} from 'react';
import {useIsScreenVisible} from '../../helpers/screenState';
import {useServices} from '../../helpers/services';
import type {BluetoothProblem} from '../../services/Bluetooth';

/** Tracks what keeps Bluetooth from scanning. Only `requestAccess` shows a prompt. */
export const useBluetoothAccess = () => {
  const {bluetooth, permissions} = useServices();
  const isVisible = useIsScreenVisible();
  const [isGranted, setIsGranted] = useState(false);
  const [problem, setProblem] = useState<BluetoothProblem | null>(null);

  // The user may be returning from the system settings.
  useEffect(() => {
    if (isVisible) {
      permissions.isGranted('bluetooth').then(setIsGranted);
    }
  }, [isVisible, permissions]);

  useEffect(
    () =>
      isGranted && isVisible
        ? bluetooth.onStateChange(state =>
            setProblem(state === 'poweredOn' ? null : state),
          )
        : undefined,
    [bluetooth, isGranted, isVisible],
  );

  /** Resolves to whether a scan can start. */
  const requestAccess = useCallback(async () => {
    const isNowGranted = await permissions.requestPermission('bluetooth');
    const state = isNowGranted ? await bluetooth.getState() : 'unauthorized';
    setIsGranted(isNowGranted);
    setProblem(state === 'poweredOn' ? null : state);
    return state === 'poweredOn';
  }, [bluetooth, permissions]);

  return {isGranted, problem, reportProblem: setProblem, requestAccess};
};
