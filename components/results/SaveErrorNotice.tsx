import {useAnnouncement} from '../../helpers/useAnnouncement';
import {selectOpenScan} from '../../store/scans';
import {saveScan} from '../../store/scanThunks';
import {useAppDispatch, useAppSelector} from '../../store/store';
import {Notice} from '../Notice';
import {messages} from './messages';

/** Shown only while the scan's latest save has failed. */
export const SaveErrorNotice = ({scanId}: {scanId: string}) => {
  const dispatch = useAppDispatch();
  const hasFailed = useAppSelector(
    state => selectOpenScan(state, scanId)?.saveStatus === 'failed',
  );
  const {title, text, retry} = messages.saveFailed;
  useAnnouncement(hasFailed ? title : null);
  return (
    hasFailed && (
      <Notice
        icon="alert"
        color="danger"
        title={title}
        text={text}
        action={{label: retry, onPress: () => dispatch(saveScan(scanId))}}
      />
    )
  );
};
