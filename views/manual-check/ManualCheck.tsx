import {messages as roomCheckMessages} from '../../components/room-check/messages';
import {RoomCheckUnavailable} from '../../components/room-check/RoomCheckUnavailable';
import {Screen} from '../../components/screen/Screen';
import {isManualStep} from '../../domain/room-check/steps';
import type {ScreenParams} from '../../services/Navigator';
import {selectRoomCheck} from '../../store/roomChecks';
import {useAppSelector} from '../../store/store';
import {ManualStep} from './ManualStep';
import {messages} from './messages';

export const ManualCheck = ({
  roomCheckId,
  stepId,
}: ScreenParams['ManualCheck']) => {
  const roomCheck = useAppSelector(state =>
    selectRoomCheck(state, roomCheckId),
  );
  if (!isManualStep(stepId)) {
    throw new Error(`stepId "${stepId}" is not a manual step.`);
  }
  return (
    <Screen
      title={roomCheckMessages.steps[stepId].name}
      subtitle={messages.subtitle}>
      {roomCheck ? (
        <ManualStep roomCheck={roomCheck} stepId={stepId} />
      ) : (
        <RoomCheckUnavailable />
      )}
    </Screen>
  );
};
