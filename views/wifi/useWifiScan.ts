import {useCallback, useEffect, useRef, useState} from 'react';
import {shallowEqual} from 'react-redux';
import {scanWifi} from '../../domain/scans/scanWifi';
import type {NetworkDevice} from '../../domain/wifi/networkDevice';
import {useServices} from '../../helpers/services';
import {useScanSession} from '../../helpers/useScanSession';

export const useWifiScan = (roomCheckId: string | undefined) => {
  const services = useServices();
  const {network, appLifecycle} = services;
  const session = useScanSession(roomCheckId);
  const activeController = useRef<AbortController | null>(null);
  const [progressFraction, setProgressFraction] = useState(0);
  const [isAccessDenied, setIsAccessDenied] = useState(false);

  const requestPermissions = useCallback(async () => {
    const isGranted = await network.requestLocalNetworkAccess();
    setIsAccessDenied(!isGranted);
    return isGranted;
  }, [network]);

  // iOS reports a denial while its prompt is still open, and the user may return from Settings.
  useEffect(
    () =>
      isAccessDenied
        ? appLifecycle.onChange(
            isInForeground => isInForeground && requestPermissions(),
          )
        : undefined,
    [appLifecycle, isAccessDenied, requestPermissions],
  );

  const stopScan = useCallback(() => activeController.current?.abort(), []);
  useEffect(() => stopScan, [stopScan]);

  const startScan = async () => {
    if ((await network.getWifiConnection()) === null) {
      session.reset();
      return;
    }
    setProgressFraction(0);
    const runningScan = await session.start({
      result: {tool: 'wifi', devices: []},
      requestPermissions,
    });
    if (runningScan === null) {
      return;
    }
    const controller = new AbortController();
    activeController.current = controller;
    let listedDevices: NetworkDevice[] = [];
    try {
      const {devices, ...outcome} = await scanWifi(services, {
        controller,
        onProgress: progress => {
          setProgressFraction(progress.fraction);
          // Most progress reports change only the percentage, which must not render the list.
          if (!shallowEqual(progress.devices, listedDevices)) {
            listedDevices = progress.devices;
            runningScan.updateResult({tool: 'wifi', devices: listedDevices});
          }
        },
      });
      await runningScan.finish({result: {tool: 'wifi', devices}, ...outcome});
    } catch (error) {
      console.warn('The Wi-Fi scan failed.', error);
      await runningScan.finish({
        status: 'stopped',
        limitations: ['discoveryFailed'],
      });
    }
  };

  return {session, progressFraction, isAccessDenied, startScan, stopScan};
};
