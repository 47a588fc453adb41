import {useServices} from '../../helpers/services';
import {useAnnouncement} from '../../helpers/useAnnouncement';
import type {BluetoothProblem} from '../../services/Bluetooth';
import {Notice} from '../Notice';
import {problemMessages} from './messages';

interface BluetoothProblemNoticeProps {
  problem: BluetoothProblem;
  roomCheckId: string | undefined;
  onRetry(): void;
}

export const BluetoothProblemNotice = ({
  problem,
  roomCheckId,
  onRetry,
}: BluetoothProblemNoticeProps) => {
  const {device, navigator, permissions} = useServices();
  const {title, text, action} = problemMessages[problem];
  const actions: Record<BluetoothProblem, () => void> = {
    poweredOff: () => device.openRadioSettings('bluetooth'),
    unauthorized: () => permissions.openAppSettings(),
    unsupported: () => navigator.push('Camera', {mode: 'lens', roomCheckId}),
    locationOff: onRetry,
    scanFailed: onRetry,
  };
  useAnnouncement(title);
  return (
    <Notice
      icon={problem === 'unauthorized' ? 'lock' : 'bluetoothOff'}
      title={title}
      text={text}
      action={{label: action, onPress: actions[problem]}}
    />
  );
};
