import {Button} from '../../components/controls/Button';
import {Footnote} from '../../components/Footnote';
import {Notice} from '../../components/Notice';
import {DeviceHeading} from '../../components/results/DeviceHeading';
import {Disclaimer} from '../../components/results/Disclaimer';
import {ScanUnavailable} from '../../components/results/ScanUnavailable';
import {UserOwnedSwitch} from '../../components/results/UserOwnedSwitch';
import {describeDevice} from '../../components/results/wifi/describeDevice';
import {Screen} from '../../components/screen/Screen';
import {ScrollBody} from '../../components/screen/ScrollBody';
import {isDeviceFlagged} from '../../domain/wifi/networkDevice';
import {useServices} from '../../helpers/services';
import {useScan} from '../../helpers/useScan';
import type {ScreenParams} from '../../services/Navigator';
import {DeviceDetails} from './DeviceDetails';
import {FlagReasons} from './FlagReasons';
import {messages} from './messages';

export const WifiDevice = ({scanId, ip}: ScreenParams['WifiDevice']) => {
  const {navigator} = useServices();
  const {scan, isLoading} = useScan(scanId);
  const device =
    scan?.result.tool === 'wifi'
      ? scan.result.devices.find(candidate => candidate.ip === ip)
      : undefined;

  if (scan === null || device === undefined) {
    return (
      <Screen title={messages.title}>
        <ScanUnavailable isLoading={isLoading} />
      </Screen>
    );
  }

  const isFlagged = isDeviceFlagged(device);
  const isUnidentified = !isFlagged && device.kind === 'unidentified';
  const footer = (
    <>
      {(isFlagged || isUnidentified) && (
        <Button
          label={messages.findLens}
          onPress={() =>
            navigator.push('Camera', {
              mode: 'lens',
              roomCheckId: scan.roomCheckId ?? undefined,
            })
          }
        />
      )}
      <Disclaimer />
    </>
  );

  return (
    <Screen title={messages.title}>
      <ScrollBody footer={footer}>
        <DeviceHeading {...describeDevice(scan, device)} />
        {isFlagged && <FlagReasons device={device} />}
        {isFlagged && <Footnote text={messages.flaggedNote} />}
        {isUnidentified && (
          <Notice icon="question" {...messages.unidentified} />
        )}
        <UserOwnedSwitch scan={scan} deviceId={device.ip} />
        <DeviceDetails device={device} />
      </ScrollBody>
    </Screen>
  );
};
