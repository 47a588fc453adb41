import type {RoomCheck} from '../../domain/room-check/roomCheck';
import {selectRoomCheckScans} from '../../store/roomChecks';
import {
  deleteRoomCheckRecords,
  deleteRoomCheckWithScans,
} from '../../store/roomCheckThunks';
import {useAppDispatch, useAppSelector, type AppThunk} from '../../store/store';
import {Dialog} from '../Dialog';
import {messages} from './messages';

interface DeleteRoomCheckDialogProps {
  roomCheck: RoomCheck;
  onClose(): void;
  onDeleted?: () => void;
}

export const DeleteRoomCheckDialog = ({
  roomCheck: {id},
  onClose,
  onDeleted,
}: DeleteRoomCheckDialogProps) => {
  const dispatch = useAppDispatch();
  const scanCount = useAppSelector(
    state => selectRoomCheckScans(state, id).length,
  );
  const {deletion} = messages;

  const createAction = (label: string, thunk: AppThunk<Promise<void>>) => ({
    label,
    variant: 'danger' as const,
    onPress: async () => {
      await dispatch(thunk);
      onDeleted?.();
    },
  });

  return (
    <Dialog
      title={deletion.title}
      text={
        scanCount > 0
          ? deletion.describeScans(scanCount)
          : deletion.withoutScans
      }
      actions={
        scanCount > 0
          ? [
              createAction(deletion.keepScans, deleteRoomCheckRecords([id])),
              createAction(
                deletion.deleteWithScans,
                deleteRoomCheckWithScans(id),
              ),
            ]
          : [createAction(deletion.delete, deleteRoomCheckRecords([id]))]
      }
      onClose={onClose}
    />
  );
};
