import {getProgress, isResumable} from '../../domain/room-check/progress';
import {useServices} from '../../helpers/services';
import {selectRoomChecks, selectRoomCheckScans} from '../../store/roomChecks';
import {startRoomCheck} from '../../store/roomCheckThunks';
import {useAppDispatch, useAppSelector} from '../../store/store';
import {Group} from '../lists/Group';
import {ListRow} from '../lists/ListRow';
import {describeStepCount} from './describeProgress';
import {messages} from './messages';

const useResumableRoomCheck = () => {
  const {clock} = useServices();
  const [roomCheck] = useAppSelector(selectRoomChecks);
  const scans = useAppSelector(
    state => roomCheck && selectRoomCheckScans(state, roomCheck.id),
  );
  if (roomCheck === undefined || scans === undefined) {
    return null;
  }
  const progress = getProgress(roomCheck, scans);
  return isResumable(roomCheck, progress, clock.getTimeMs())
    ? {id: roomCheck.id, progress}
    : null;
};

/** Starts a room check, or continues the latest one while it is recent and unfinished. */
export const RoomCheckLink = () => {
  const {navigator} = useServices();
  const dispatch = useAppDispatch();
  const resumable = useResumableRoomCheck();
  return (
    <Group>
      <ListRow
        icon="checklist"
        title={resumable ? messages.resume : messages.start.title}
        lines={[
          resumable
            ? describeStepCount(resumable.progress)
            : messages.start.text,
        ]}
        onPress={() =>
          navigator.push('RoomCheck', {
            roomCheckId: resumable?.id ?? dispatch(startRoomCheck()),
          })
        }
      />
    </Group>
  );
};
