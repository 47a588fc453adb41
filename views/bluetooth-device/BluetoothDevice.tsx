import {useStoredDevice} from '../../components/bluetooth/useStoredDevice';
import {Button} from '../../components/controls/Button';
import {Group} from '../../components/lists/Group';
import {ListRow} from '../../components/lists/ListRow';
import {Notice} from '../../components/Notice';
import {
  describeDevice,
  describeFlagReason,
} from '../../components/results/bluetooth/describeDevice';
import {DeviceHeading} from '../../components/results/DeviceHeading';
import {Disclaimer} from '../../components/results/Disclaimer';
import {ScanUnavailable} from '../../components/results/ScanUnavailable';
import {UserOwnedSwitch} from '../../components/results/UserOwnedSwitch';
import {Screen} from '../../components/screen/Screen';
import {ScrollBody} from '../../components/screen/ScrollBody';
import {useServices} from '../../helpers/services';
import type {ScreenParams} from '../../services/Navigator';
import {DeviceDetails} from './DeviceDetails';
import {messages} from './messages';

export const BluetoothDevice = ({
  scanId,
  deviceId,
}: ScreenParams['BluetoothDevice']) => {
  const {navigator} = useServices();
  const {scan, device, isLoading} = useStoredDevice(scanId, deviceId);

  if (scan === null || device === undefined) {
    return (
      <Screen title={messages.title}>
        <ScanUnavailable isLoading={isLoading} />
      </Screen>
    );
  }

  const appearance = describeDevice(scan, device);
  const reason = describeFlagReason(device);
  const footer = (
    <>
      <Button
        label={messages.findIt}
        icon="locate"
        onPress={() => navigator.push('BluetoothLocator', {scanId, deviceId})}
      />
      <Disclaimer />
    </>
  );

  return (
    <Screen title={messages.title}>
      <ScrollBody footer={footer}>
        <DeviceHeading {...appearance} />
        {reason !== null && (
          <Group title={messages.whyFlagged}>
            <ListRow
              icon={appearance.icon}
              iconColor={appearance.iconColor}
              title={reason.title}
              lines={[reason.text]}
            />
          </Group>
        )}
        {device.kind === 'tracker' && (
          <Notice icon="tag" color="textSecondary" {...messages.tracker} />
        )}
        <UserOwnedSwitch scan={scan} deviceId={deviceId} />
        <DeviceDetails device={device} />
      </ScrollBody>
    </Screen>
  );
};
