import {useState} from 'react';
import {IconButton} from '../../components/controls/IconButton';
import {Dialog} from '../../components/Dialog';
import {ListRow} from '../../components/lists/ListRow';
import {deleteRoomCheckRecords} from '../../store/roomCheckThunks';
import {deleteScans} from '../../store/scanThunks';
import {useAppDispatch} from '../../store/store';
import {messages} from './messages';

const deleteThunks = {scan: deleteScans, roomCheck: deleteRoomCheckRecords};

export const UnreadableRow = ({
  recordType,
  id,
}: {
  recordType: keyof typeof deleteThunks;
  id: string;
}) => {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const {text, question, consequence, confirm} = messages.unreadable;
  return (
    <>
      <ListRow
        icon="alert"
        iconColor="warning"
        title={messages.unreadable[recordType]}
        lines={[text]}
        trailing={
          <IconButton
            icon="trash"
            label={messages.delete}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <Dialog
          title={question}
          text={consequence}
          actions={[
            {
              label: confirm,
              variant: 'danger',
              onPress: () => dispatch(deleteThunks[recordType]([id])),
            },
          ]}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};
