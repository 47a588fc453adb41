import {useState} from 'react';
import {IconButton} from '../../components/controls/IconButton';
import {DeleteScanDialog} from '../../components/DeleteScanDialog';
import {ScanUnavailable} from '../../components/results/ScanUnavailable';
import {Screen} from '../../components/screen/Screen';
import {useScanSharing} from '../../components/sharing/useScanSharing';
import {useServices} from '../../helpers/services';
import {useScan} from '../../helpers/useScan';
import type {ScreenParams} from '../../services/Navigator';
import {messages} from './messages';
import {SavedScan} from './SavedScan';

export const ScanDetail = ({scanId}: ScreenParams['ScanDetail']) => {
  const {navigator} = useServices();
  const {scan, isLoading} = useScan(scanId);
  const {shareScan, sharingViews} = useScanSharing();
  const [deletionState, setDeletionState] = useState<
    'none' | 'confirming' | 'deleted'
  >('none');

  const actions = (
    <>
      <IconButton
        icon="share"
        label={messages.share}
        isDisabled={scan === null}
        onPress={() => shareScan(scanId)}
      />
      <IconButton
        icon="trash"
        label={messages.delete}
        onPress={() => setDeletionState('confirming')}
      />
    </>
  );

  const closeScreen = () => {
    setDeletionState('deleted');
    navigator.pop();
  };

  return (
    <>
      <Screen title={messages.title} actions={actions}>
        {scan !== null && <SavedScan scan={scan} />}
        {scan === null && deletionState === 'none' && (
          <ScanUnavailable isLoading={isLoading} />
        )}
      </Screen>
      {sharingViews}
      {deletionState === 'confirming' && (
        <DeleteScanDialog
          scanId={scanId}
          onDeleted={closeScreen}
          onClose={() =>
            setDeletionState(state => (state === 'deleted' ? state : 'none'))
          }
        />
      )}
    </>
  );
};
