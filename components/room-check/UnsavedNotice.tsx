import {useAnnouncement} from '../../helpers/useAnnouncement';
import {selectHasSaveFailed} from '../../store/roomChecks';
import {saveRoomCheck} from '../../store/roomCheckThunks';
import {useAppDispatch, useAppSelector} from '../../store/store';
import {Notice} from '../Notice';
import {messages as resultMessages} from '../results/messages';
import {messages} from './messages';

/** Shown only while the room check's latest save has failed. */
export const UnsavedNotice = ({roomCheckId}: {roomCheckId: string}) => {
  const dispatch = useAppDispatch();
  const hasFailed = useAppSelector(state =>
    selectHasSaveFailed(state, roomCheckId),
  );
  useAnnouncement(hasFailed ? messages.unsavedTitle : null);
  return (
    hasFailed && (
      <Notice
        icon="alert"
        color="danger"
        title={messages.unsavedTitle}
        text={resultMessages.saveFailed.text}
        action={{
          label: resultMessages.saveFailed.retry,
          onPress: () => dispatch(saveRoomCheck(roomCheckId)),
        }}
      />
    )
  );
};
