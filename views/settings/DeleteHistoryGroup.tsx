import {useState} from 'react';
import {Dialog} from '../../components/Dialog';
import {Icon} from '../../components/icons/Icon';
import {Group} from '../../components/lists/Group';
import {ListRow} from '../../components/lists/ListRow';
import {useTheme} from '../../helpers/theme';
import {useAnnouncement} from '../../helpers/useAnnouncement';
import {deleteAllRoomChecks} from '../../store/roomCheckThunks';
import {deleteAllScans} from '../../store/scanThunks';
import {useAppDispatch} from '../../store/store';
import {messages} from './messages';

export const DeleteHistoryGroup = () => {
  const theme = useTheme();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isDeleted, setIsDeleted] = useState(false);
  const {label, title, text, confirm, done} = messages.deleteAll;
  useAnnouncement(isDeleted ? done : null);

  // Room checks go first: one that outlived its scans would report steps as not done.
  const deleteHistory = async () => {
    await dispatch(deleteAllRoomChecks());
    await dispatch(deleteAllScans());
    setIsDeleted(true);
  };

  return (
    <>
      <Group>
        <ListRow
          leading={<Icon name="trash" color={theme.danger} size={20} />}
          title={label}
          titleColor="danger"
          lines={isDeleted ? [done] : []}
          trailing={null}
          onPress={() => setIsConfirming(true)}
        />
      </Group>
      {isConfirming && (
        <Dialog
          title={title}
          text={text}
          actions={[
            {label: confirm, variant: 'danger', onPress: deleteHistory},
          ]}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};
