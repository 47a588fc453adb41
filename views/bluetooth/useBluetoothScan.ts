import {useCallback, useEffect, useRef, useState} from 'react';
import {useBluetoothAccess} from '../../components/bluetooth/useBluetoothAccess';
import {scanBluetooth} from '../../domain/bluetooth/scanBluetooth';
import {useIsTabActive} from '../../helpers/screenState';
import {useServices} from '../../helpers/services';
import {useScanSession} from '../../helpers/useScanSession';

export const useBluetoothScan = (roomCheckId: string | undefined) => {
  const services = useServices();
  const session = useScanSession(roomCheckId);
  const {problem, reportProblem, requestAccess} = useBluetoothAccess();
  const isTabActive = useIsTabActive();
  const stopActiveScan = useRef<(() => void) | null>(null);
  // Null until the radio is listening.
  const [remainingSec, setRemainingSec] = useState<number | null>(null);

  const stopScan = useCallback(() => stopActiveScan.current?.(), []);
  useEffect(() => stopScan, [stopScan]);

  // Also runs after each update, because the tab can be left while the scan is starting.
  useEffect(() => {
    if (!isTabActive) {
      stopScan();
    }
  }, [isTabActive, remainingSec, stopScan]);

  const startScan = async () => {
    const runningScan = await session.start({
      result: {tool: 'bluetooth', devices: []},
      requestPermissions: requestAccess,
    });
    if (runningScan === null) {
      return;
    }
    stopActiveScan.current = scanBluetooth(services, {
      onProgress: (devices, secondCount) => {
        setRemainingSec(secondCount);
        runningScan.updateResult({tool: 'bluetooth', devices});
      },
      onEnd: ({devices, problem: endProblem, ...outcome}) => {
        setRemainingSec(null);
        reportProblem(endProblem ?? null);
        // A radio that failed before it heard anything leaves nothing to keep.
        if (endProblem !== undefined && devices.length === 0) {
          runningScan.discard();
        } else {
          runningScan.finish({
            result: {tool: 'bluetooth', devices},
            ...outcome,
          });
        }
      },
    });
  };

  return {session, problem, remainingSec, startScan, stopScan};
};
