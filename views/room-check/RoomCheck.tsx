import {useState} from 'react';
import {IconButton} from '../../components/controls/IconButton';
import {messages as resultMessages} from '../../components/results/messages';
import {DeleteRoomCheckDialog} from '../../components/room-check/DeleteRoomCheckDialog';
import {RoomCheckUnavailable} from '../../components/room-check/RoomCheckUnavailable';
import {Screen} from '../../components/screen/Screen';
import {formatShortTime} from '../../helpers/format';
import {useServices} from '../../helpers/services';
import type {ScreenParams} from '../../services/Navigator';
import {selectHasSaveFailed, selectRoomCheck} from '../../store/roomChecks';
import {useAppSelector} from '../../store/store';
import {messages} from './messages';
import {RoomCheckContent} from './RoomCheckContent';

export const RoomCheck = ({roomCheckId}: ScreenParams['RoomCheck']) => {
  const {navigator} = useServices();
  const roomCheck = useAppSelector(state =>
    selectRoomCheck(state, roomCheckId),
  );
  const hasSaveFailed = useAppSelector(state =>
    selectHasSaveFailed(state, roomCheckId),
  );
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [isClosing, setIsClosing] = useState(false);

  if (roomCheck === undefined) {
    return (
      <Screen title={messages.title}>
        {!isClosing && <RoomCheckUnavailable />}
      </Screen>
    );
  }

  return (
    <Screen
      title={messages.title}
      // The notice with Retry can be scrolled out of view.
      subtitle={
        hasSaveFailed
          ? resultMessages.saveStatuses.failed
          : formatShortTime(roomCheck)
      }
      actions={
        <IconButton
          icon="trash"
          label={messages.delete}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      }>
      <RoomCheckContent roomCheck={roomCheck} />
      {isConfirmingDeletion && (
        <DeleteRoomCheckDialog
          roomCheck={roomCheck}
          onClose={() => setIsConfirmingDeletion(false)}
          onDeleted={() => {
            setIsClosing(true);
            navigator.pop();
          }}
        />
      )}
    </Screen>
  );
};
