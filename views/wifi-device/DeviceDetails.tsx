import {DetailRow} from '../../components/lists/DetailRow';
import {Group} from '../../components/lists/Group';
import {describeKind} from '../../components/results/wifi/describeDevice';
import type {NetworkDevice} from '../../domain/wifi/networkDevice';
import {messages} from './messages';

export const DeviceDetails = ({device}: {device: NetworkDevice}) => {
  const kindName = describeKind(device);
  return (
    <Group title={messages.details}>
      {kindName !== null && (
        <DetailRow label={messages.kind} value={kindName} />
      )}
      {device.friendlyName !== null && (
        <DetailRow label={messages.name} value={device.friendlyName} />
      )}
      <DetailRow
        label={messages.vendor}
        value={device.vendor ?? messages.unknown}
      />
      {device.model !== null && (
        <DetailRow label={messages.model} value={device.model} />
      )}
      <DetailRow
        label={messages.hostname}
        value={device.hostname ?? messages.unknown}
      />
      <DetailRow label={messages.ip} value={device.ip} />
      <DetailRow
        label={messages.mac}
        value={device.mac ?? messages.notVisible}
      />
      <DetailRow
        label={messages.openPorts}
        value={device.openPorts.join(', ') || messages.none}
      />
    </Group>
  );
};
