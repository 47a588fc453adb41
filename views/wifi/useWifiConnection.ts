import {useEffect, useState} from 'react';
import {useIsScreenVisible} from '../../helpers/screenState';
import {useServices} from '../../helpers/services';
import type {ScanPhase} from '../../helpers/useScanSession';
import type {WifiConnection} from '../../services/Network';

/**
 * Undefined until it has been read, and null without Wi-Fi. Android reports
 * few changes, so it is read again when the screen returns and when `phase`
 * changes, which follows the location prompt that reveals the name.
 */
export const useWifiConnection = (
  phase: ScanPhase,
): WifiConnection | null | undefined => {
  const {network} = useServices();
  const isVisible = useIsScreenVisible();
  const [connection, setConnection] = useState<WifiConnection | null>();

  useEffect(() => {
    const readConnection = async () =>
      setConnection(await network.getWifiConnection());
    readConnection();
    return network.onChange(readConnection);
  }, [network, isVisible, phase]);

  return connection;
};
