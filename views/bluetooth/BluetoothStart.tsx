import {BluetoothProblemNotice} from '../../components/bluetooth/BluetoothProblemNotice';
import {Button} from '../../components/controls/Button';
import {EmptyState} from '../../components/EmptyState';
import {ScrollBody} from '../../components/screen/ScrollBody';
import type {BluetoothProblem} from '../../services/Bluetooth';
import {messages} from './messages';

interface BluetoothStartProps {
  problem: BluetoothProblem | null;
  roomCheckId: string | undefined;
  isStarting: boolean;
  onStart(): void;
}

export const BluetoothStart = ({
  problem,
  roomCheckId,
  isStarting,
  onStart,
}: BluetoothStartProps) => (
  <ScrollBody
    footer={
      <Button
        label={messages.start}
        isDisabled={problem === 'poweredOff' || problem === 'unsupported'}
        isBusy={isStarting}
        onPress={onStart}
      />
    }>
    {problem !== null && (
      <BluetoothProblemNotice
        problem={problem}
        roomCheckId={roomCheckId}
        onRetry={onStart}
      />
    )}
    <EmptyState
      icon="bluetooth"
      color={problem === null ? 'accent' : 'textSecondary'}
      isProminent={problem === null}
      {...messages.ready}
    />
  </ScrollBody>
);
