import {useContext} from 'react';
import {useWindowDimensions} from 'react-native';
import type {BleDevice} from '../../../domain/bluetooth/bleDevice';
import type {Scan} from '../../../domain/scans/scan';
import {joinWithDots} from '../../../helpers/format';
import {PrintContext} from '../../../helpers/printContext';
import {useServices} from '../../../helpers/services';
import {ListRow} from '../../lists/ListRow';
import {describeDevice, describeFlagReason} from './describeDevice';
import {DeviceDistance} from './DeviceDistance';
import {messages} from './messages';

/** In points at the default text size. A narrower row shows the distance under the name. */
const MIN_WIDTH_FOR_COLUMNS = 290;

export const BleDeviceRow = ({
  scan,
  device,
}: {
  scan: Scan;
  device: BleDevice;
}) => {
  const {navigator} = useServices();
  const isPrinted = useContext(PrintContext);
  const {width, fontScale} = useWindowDimensions();
  const hasColumns = width / fontScale >= MIN_WIDTH_FOR_COLUMNS;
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
