import {useScan} from '../../helpers/useScan';

/** A device of a running or stored scan. After loading, `device` is undefined when the scan is gone. */
export const useStoredDevice = (scanId: string, deviceId: string) => {
  const {scan, isLoading} = useScan(scanId);
  const device =
    scan?.result.tool === 'bluetooth'
      ? scan.result.devices.find(({id}) => id === deviceId)
      : undefined;
  return {scan, device, isLoading};
};
