import {DetailRow} from '../../components/lists/DetailRow';
import {Group} from '../../components/lists/Group';
import {messages as bluetoothMessages} from '../../components/results/bluetooth/messages';
import type {BleDevice} from '../../domain/bluetooth/bleDevice';
import {messages} from './messages';

const {kinds, formatApproximateDistance, formatRssi} = bluetoothMessages;

const formatCompanyId = (companyId: number) =>
  `0x${companyId.toString(16).toUpperCase().padStart(4, '0')}`;

export const DeviceDetails = ({device}: {device: BleDevice}) => (
  <Group title={messages.details}>
    {device.kind !== 'other' && (
      <DetailRow label={messages.kind} value={kinds[device.kind]} />
    )}
    <DetailRow
      label={messages.vendor}
      value={device.vendor ?? messages.unknown}
    />
    <DetailRow
      label={messages.distance}
      value={formatApproximateDistance(device.distanceM)}
    />
    <DetailRow label={messages.signal} value={formatRssi(device.rssi)} />
    {device.txPower !== null && (
      <DetailRow label={messages.txPower} value={formatRssi(device.txPower)} />
    )}
    {device.manufacturerId !== null && (
      <DetailRow
        label={messages.manufacturerId}
        value={formatCompanyId(device.manufacturerId)}
      />
    )}
    <DetailRow label={messages.identifier} value={device.id} />
  </Group>
);
