import {useContext} from 'react';
import type {BleDevice} from '../../../domain/bluetooth/bleDevice';
import type {Scan} from '../../../domain/scans/scan';
import {joinWithDots} from '../../../helpers/format';
import {PrintContext} from '../../../helpers/printContext';
import {useServices} from '../../../helpers/services';
import {useHasLargeText} from '../../../helpers/useHasLargeText';
import {ListRow} from '../../lists/ListRow';
import {describeDevice, describeFlagReason} from './describeDevice';
import {DeviceDistance} from './DeviceDistance';
import {messages} from './messages';

export const BleDeviceRow = ({
  scan,
  device,
}: {
  scan: Scan;
  device: BleDevice;
}) => {
  const {navigator} = useServices();
  const isPrinted = useContext(PrintContext);
  const hasColumns = !useHasLargeText();
  const lines = [
    joinWithDots([device.vendor, messages.formatRssi(device.rssi)]),
  ];
  if (!hasColumns) {
    lines.push(messages.formatApproximateDistance(device.distanceM));
  }
  // Paper has no detail screen to open. Unknown devices share one note instead.
  const reason = describeFlagReason(device);
  if (isPrinted && reason && device.flag === 'camera_like') {
    lines.push(`${reason.title}. ${reason.text}`);
  }

  return (
    <ListRow
      {...describeDevice(scan, device)}
      titleLineCount={2}
      lines={lines}
      trailing={hasColumns && <DeviceDistance device={device} />}
      onPress={() =>
        navigator.push('BluetoothDevice', {
          scanId: scan.id,
          deviceId: device.id,
        })
      }
    />
  );
};
