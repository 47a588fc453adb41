import {useContext} from 'react';
import type {Scan} from '../../../domain/scans/scan';
import type {NetworkDevice} from '../../../domain/wifi/networkDevice';
import {isolateDirection, joinWithDots} from '../../../helpers/format';
import {PrintContext} from '../../../helpers/printContext';
import {useServices} from '../../../helpers/services';
import {ListRow} from '../../lists/ListRow';
import {
  describeDevice,
  describeFlagReason,
  describeKind,
} from './describeDevice';
import {messages} from './messages';

export const NetworkDeviceRow = ({
  scan,
  device,
}: {
  scan: Scan;
  device: NetworkDevice;
}) => {
  const {navigator} = useServices();
  const isPrinted = useContext(PrintContext);
  const appearance = describeDevice(scan, device);
  // A camera's badges already say what it is.
  const kindName = device.kind === 'camera' ? null : describeKind(device);
  const otherNames = [kindName, device.vendor, device.hostname]
    .map(name => name && isolateDirection(name))
    .filter(name => name !== appearance.title);
  const lines = [
    joinWithDots(otherNames),
    joinWithDots([device.ip, messages.describePorts(device.openPorts)]),
  ].filter(line => line !== '');
  // Paper has no detail screen to open.
  const reasonLines = isPrinted
    ? device.evidence
        .map(reason => describeFlagReason(device, reason))
        .map(
          ({title, text, innocentExplanation}) =>
            `${title}. ${text} ${innocentExplanation}`,
        )
    : [];

  return (
    <ListRow
      {...appearance}
      titleLineCount={2}
      lines={[...lines, ...reasonLines]}
      onPress={() =>
        navigator.push('WifiDevice', {scanId: scan.id, ip: device.ip})
      }
    />
  );
};
