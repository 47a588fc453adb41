import {BluetoothProblemCard} from '../../components/bluetooth/BluetoothProblemCard';
import {Button} from '../../components/controls/Button';
import {Notice} from '../../components/Notice';
import {describeDevice} from '../../components/results/bluetooth/describeDevice';
import {ScrollBody} from '../../components/screen/ScrollBody';
import {ToolScreen} from '../../components/screen/ToolScreen';
import type {BleDevice} from '../../domain/bluetooth/bleDevice';
import type {Scan} from '../../domain/scans/scan';
import {useServices} from '../../helpers/services';
import {messages} from './messages';
import {SignalMeter} from './SignalMeter';
import {useLocator} from './useLocator';

export const DeviceLocator = ({
  scan,
  device,
}: {
  scan: Scan;
  device: BleDevice;
}) => {
  const {navigator} = useServices();
  const {signal, problem, isGated, retry} = useLocator(device.id);
  const roomCheckId = scan.roomCheckId ?? undefined;
  const lensButton = (
    <Button
      label={messages.findLens}
      icon="camera"
      variant="secondary"
      onPress={() => navigator.push('Camera', {mode: 'lens', roomCheckId})}
    />
  );

  return (
    <ToolScreen
      title={messages.title}
      subtitle={describeDevice(scan, device).title}
      isGated={isGated}>
      <ScrollBody footer={problem === null && lensButton}>
        {problem === null ? (
          <>
            <SignalMeter signal={signal} txPower={device.txPower} />
            <Notice icon="info" color="textSecondary" {...messages.tip} />
          </>
        ) : (
          <BluetoothProblemCard
            problem={problem}
            roomCheckId={roomCheckId}
            onRetry={retry}
          />
        )}
      </ScrollBody>
    </ToolScreen>
  );
};
