import {deleteScans} from '../store/scanThunks';
import {useAppDispatch} from '../store/store';
import {Dialog} from './Dialog';
import {messages} from './messages';

interface DeleteScanDialogProps {
  scanId: string;
  onClose(): void;
  onDeleted?: () => void;
}

export const DeleteScanDialog = ({
  scanId,
  onClose,
  onDeleted,
}: DeleteScanDialogProps) => {
  const dispatch = useAppDispatch();
  const {title, text, confirm} = messages.deleteScan;
  const deleteScan = () => dispatch(deleteScans([scanId])).then(onDeleted);
  return (
    <Dialog
      title={title}
      text={text}
      actions={[{label: confirm, variant: 'danger', onPress: deleteScan}]}
      onClose={onClose}
    />
  );
};
