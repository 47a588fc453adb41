import {useEffect, useState, type ReactElement} from 'react';
import {useServices} from '../../helpers/services';
import {useAppDispatch} from '../../store/store';
import {
  generateReport,
  type PageProgress,
  type ReportOutcome,
} from './generateReport';
import {createPageRenderer} from './pages/createPageRenderer';
import type {ReportRequest} from './pages/reportContent';

export type GenerationState =
  | {
      status: 'running';
      progress: PageProgress | null;
    }
  | {status: 'failed'}
  | ReportOutcome;

/** Generates the report while mounted. `offscreenContent` belongs in an `OffscreenLayer`. */
export const useReportGeneration = (request: ReportRequest) => {
  const services = useServices();
  const dispatch = useAppDispatch();
  const [state, setState] = useState<GenerationState>({
    status: 'running',
    progress: null,
  });
  const [offscreenContent, setOffscreenContent] = useState<ReactElement>();

  useEffect(() => {
    const controller = new AbortController();
    const {signal} = controller;
    const releaseWakeLock = services.device.acquireWakeLock();
    const renderer = createPageRenderer(services, setOffscreenContent, signal);
    dispatch(
      generateReport(request, renderer, progress =>
        setState({status: 'running', progress}),
      ),
    )
      .then(setState, () => setState({status: 'failed'}))
      .finally(() => {
        setOffscreenContent(undefined);
        releaseWakeLock();
      });
    return () => controller.abort();
  }, [dispatch, request, services]);

  return {state, offscreenContent};
};
