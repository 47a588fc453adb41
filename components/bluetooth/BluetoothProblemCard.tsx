import {StyleSheet} from 'react-native';
import {useServices} from '../../helpers/services';
import {useAnnouncement} from '../../helpers/useAnnouncement';
import type {BluetoothProblem} from '../../services/Bluetooth';
import {Button} from '../controls/Button';
import {TextButton} from '../controls/TextButton';
import {EmptyState} from '../EmptyState';
import {Card} from '../lists/Card';
import {problemMessages, RETRY_LABEL} from './messages';

// Android prompts again after a first refusal, and sends no event when Location is switched on.
const retryableProblems: BluetoothProblem[] = ['unauthorized', 'locationOff'];

interface BluetoothProblemCardProps {
  problem: BluetoothProblem;
  roomCheckId: string | undefined;
  onRetry(): void;
}

export const BluetoothProblemCard = ({
  problem,
  roomCheckId,
  onRetry,
}: BluetoothProblemCardProps) => {
  const {device, navigator, permissions} = useServices();
  const {title, text, action} = problemMessages[problem];
  const actions: Record<BluetoothProblem, () => void> = {
    poweredOff: () => device.openSystemSettings('bluetooth'),
    unauthorized: () => permissions.openAppSettings(),
    unsupported: () => navigator.push('Camera', {mode: 'lens', roomCheckId}),
    locationOff: () => device.openSystemSettings('location'),
    scanFailed: onRetry,
  };
  useAnnouncement(title);
  return (
    <Card style={styles.card}>
      <EmptyState
        icon={problem === 'unauthorized' ? 'lock' : 'bluetoothOff'}
        color="warning"
        title={title}
        text={text}>
        <Button label={action} onPress={actions[problem]} />
        {retryableProblems.includes(problem) && (
          <TextButton label={RETRY_LABEL} onPress={onRetry} />
        )}
      </EmptyState>
    </Card>
  );
};

const styles = StyleSheet.create({card: {flexGrow: 1}});
