import {useState} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {LoadingIndicator} from '../../components/LoadingIndicator';
import {RoomCheckLink} from '../../components/room-check/RoomCheckLink';
import {RoomCheckUnavailable} from '../../components/room-check/RoomCheckUnavailable';
import {Screen} from '../../components/screen/Screen';
import {ScrollBody} from '../../components/screen/ScrollBody';
import {getProgress} from '../../domain/room-check/progress';
import type {ScreenParams} from '../../services/Navigator';
import {selectRoomCheck} from '../../store/roomChecks';
import {selectScansLoadStatus} from '../../store/scans';
import {loadScans} from '../../store/scanThunks';
import {useAppDispatch, useAppSelector} from '../../store/store';
import {messages} from './messages';
import type {ReportRequest} from './pages/reportContent';
import {ReportFailure} from './ReportFailure';
import {ReportForm} from './ReportForm';
import {ReportGeneration} from './ReportGeneration';
import {useReportFields} from './useReportFields';
import {useScanSelection} from './useScanSelection';

export const Report = (params: ScreenParams['Report']) => {
  const {roomCheckId} = params;
  const dispatch = useAppDispatch();
  const loadStatus = useAppSelector(selectScansLoadStatus);
  const roomCheck = useAppSelector(state =>
    selectRoomCheck(state, roomCheckId),
  );
  const selection = useScanSelection(params);
  const fields = useReportFields(roomCheck);
  const [request, setRequest] = useState<ReportRequest | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  if (request !== null) {
    return (
      <ReportGeneration
        key={retryCount}
        request={request}
        onRetry={() => setRetryCount(retryCount + 1)}
        onEdit={() => setRequest(null)}
      />
    );
  }

  const createReport = () =>
    setRequest({
      roomName: fields.roomName,
      note: fields.note,
      roomCheck: roomCheck
        ? {...roomCheck, progress: getProgress(roomCheck, selection.scans)}
        : null,
      summaries: [...selection.selectedScans].reverse(),
    });

  const renderContent = () => {
    if (loadStatus === 'loading') {
      return <LoadingIndicator />;
    }
    if (loadStatus === 'failed') {
      return (
        <ReportFailure
          {...messages.loadFailed}
          onRetry={() => dispatch(loadScans())}
        />
      );
    }
    if (roomCheckId !== undefined && roomCheck === undefined) {
      return <RoomCheckUnavailable />;
    }
    if (roomCheck === undefined && selection.scans.length === 0) {
      return (
        <ScrollBody footer={<RoomCheckLink />}>
          <EmptyState icon="document" {...messages.empty} />
        </ScrollBody>
      );
    }
    return (
      <ReportForm
        roomCheckId={roomCheckId}
        fields={fields}
        selection={selection}
        onCreate={createReport}
      />
    );
  };

  return <Screen title={messages.title}>{renderContent()}</Screen>;
};
