import {useState} from 'react';
import {AdBanner} from '../../components/access/AdBanner';
import {IconButton} from '../../components/controls/IconButton';
import {DeleteScanDialog} from '../../components/DeleteScanDialog';
import {BlockList} from '../../components/lists/BlockList';
import {LoadingIndicator} from '../../components/LoadingIndicator';
import {DeleteRoomCheckDialog} from '../../components/room-check/DeleteRoomCheckDialog';
import {RoomCheckLink} from '../../components/room-check/RoomCheckLink';
import {Screen} from '../../components/screen/Screen';
import {useScanSharing} from '../../components/sharing/useScanSharing';
import type {RoomCheck} from '../../domain/room-check/roomCheck';
import {useIsScreenVisible} from '../../helpers/screenState';
import {useServices} from '../../helpers/services';
import {selectScansLoadStatus, selectScanSummaries} from '../../store/scans';
import {useAppSelector} from '../../store/store';
import {EmptyHistory} from './EmptyHistory';
import {LoadError} from './LoadError';
import {messages} from './messages';
import {ToolFilter, type HistoryFilter} from './ToolFilter';
import {useHistoryBlocks} from './useHistoryBlocks';

export const History = () => {
  const {navigator} = useServices();
  // Re-renders on each return to the screen, so that "Today" follows the date.
  useIsScreenVisible();
  const loadStatus = useAppSelector(selectScansLoadStatus);
  const hasScans = useAppSelector(
    state => selectScanSummaries(state).length > 0,
  );
  const [selectedFilter, setSelectedFilter] = useState<HistoryFilter>('all');
  const [scanIdToDelete, setScanIdToDelete] = useState<string | null>(null);
  const [roomCheckToDelete, setRoomCheckToDelete] = useState<RoomCheck | null>(
    null,
  );
  const {shareScan, sharingViews} = useScanSharing();
  const filter = hasScans ? selectedFilter : 'all';
  const blocks = useHistoryBlocks(filter, {
    onShareScan: shareScan,
    onDeleteScan: setScanIdToDelete,
    onDeleteRoomCheck: setRoomCheckToDelete,
  });

  const renderContent = () => {
    if (loadStatus === 'loading') {
      return <LoadingIndicator />;
    }
    if (loadStatus === 'loaded' && blocks.length === 0) {
      return (
        <EmptyHistory
          filter={filter}
          onClearFilter={() => setSelectedFilter('all')}
        />
      );
    }
    const header = (
      <>
        {loadStatus === 'failed' && <LoadError />}
        <RoomCheckLink />
        <AdBanner />
      </>
    );
    return <BlockList key={filter} header={header} blocks={blocks} />;
  };

  const reportButton = hasScans && (
    <IconButton
      icon="document"
      label={messages.createReport}
      onPress={() => navigator.push('Report', {})}
    />
  );

  return (
    <>
      <Screen title={messages.title} actions={reportButton}>
        {hasScans && (
          <ToolFilter filter={filter} onChange={setSelectedFilter} />
        )}
        {renderContent()}
      </Screen>
      {sharingViews}
      {scanIdToDelete !== null && (
        <DeleteScanDialog
          scanId={scanIdToDelete}
          onClose={() => setScanIdToDelete(null)}
        />
      )}
      {roomCheckToDelete !== null && (
        <DeleteRoomCheckDialog
          roomCheck={roomCheckToDelete}
          onClose={() => setRoomCheckToDelete(null)}
        />
      )}
    </>
  );
};
