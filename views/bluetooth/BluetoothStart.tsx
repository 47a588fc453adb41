import {BluetoothProblemCard} from '../../components/bluetooth/BluetoothProblemCard';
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
}: BluetoothStartProps) =>
  problem === null ? (
    <ScrollBody
      footer={
        <Button label={messages.start} isBusy={isStarting} onPress={onStart} />
      }>
      <EmptyState icon="bluetooth" isProminent {...messages.ready} />
    </ScrollBody>
  ) : (
    <ScrollBody>
      <BluetoothProblemCard
        problem={problem}
        roomCheckId={roomCheckId}
        onRetry={onStart}
      />
    </ScrollBody>
  );
