import {Screen} from '../../components/screen/Screen';
import {messages} from './messages';
import {OffscreenLayer} from './pages/OffscreenLayer';
import type {ReportRequest} from './pages/reportContent';
import {ReportFailure} from './ReportFailure';
import {ReportProgress} from './ReportProgress';
import {ReportReady} from './ReportReady';
import {useReportGeneration} from './useReportGeneration';

interface ReportGenerationProps {
  request: ReportRequest;
  onRetry(): void;
  /** Returns to the form, and cancels a running generation. */
  onEdit(): void;
}

/** One attempt at generating the report, with its outcome. */
export const ReportGeneration = ({
  request,
  onRetry,
  onEdit,
}: ReportGenerationProps) => {
  const {state, offscreenContent} = useReportGeneration(request);
  return (
    <>
      <OffscreenLayer>{offscreenContent}</OffscreenLayer>
      <Screen title={messages.title}>
        {state.status === 'running' && (
          <ReportProgress progress={state.progress} onCancel={onEdit} />
        )}
        {state.status === 'ready' && (
          <ReportReady report={state.report} onEdit={onEdit} />
        )}
        {state.status === 'failed' && (
          <ReportFailure
            {...messages.failed}
            onRetry={onRetry}
            onEdit={onEdit}
          />
        )}
        {state.status === 'tooLong' && (
          <ReportFailure
            title={messages.tooLong.title}
            text={messages.tooLong.describe(state.pageCount)}
            onEdit={onEdit}
          />
        )}
      </Screen>
    </>
  );
};
