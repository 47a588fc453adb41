import {messages as sharingMessages} from '../../components/sharing/messages';
import {getLocalStartTime} from '../../domain/localTime';
import {createPdf} from '../../domain/report/createPdf';
import {MAX_PAGE_COUNT} from '../../domain/report/selection';
import {joinWithDots} from '../../helpers/format';
import type {SharedFile} from '../../services/Sharing';
import {loadScan} from '../../store/scanThunks';
import type {AppThunk} from '../../store/store';
import {messages} from './messages';
import type {PageRenderer} from './pages/createPageRenderer';
import {layOutPages} from './pages/layOutPages';
import type {ReportContent, ReportRequest} from './pages/reportContent';

export interface GeneratedReport {
  title: string;
  file: SharedFile;
  pageCount: number;
  byteCount: number;
  firstPageBase64: string;
  unreadableScanTitles: string[];
}

export interface PageProgress {
  pageNumber: number;
  pageCount: number;
}

export type ReportOutcome =
  | {status: 'ready'; report: GeneratedReport}
  | {status: 'tooLong'; pageCount: number};

const loadContent =
  (request: ReportRequest): AppThunk<Promise<ReportContent>> =>
  async (dispatch, _getState, {clock}) => {
    const timeMs = clock.getTimeMs();
    return {
      ...request,
      createdAt: {
        startedAt: new Date(timeMs).toISOString(),
        utcOffsetMinutes: clock.getUtcOffsetMinutes(timeMs),
      },
      scans: await Promise.all(
        request.summaries.map(({id}) => dispatch(loadScan(id))),
      ),
    };
  };

export const generateReport =
  (
    request: ReportRequest,
    renderer: PageRenderer,
    onProgress: (progress: PageProgress) => void,
  ): AppThunk<Promise<ReportOutcome>> =>
  async dispatch => {
    const content = await dispatch(loadContent(request));
    const pages = await layOutPages(content, renderer);
    if (pages.length > MAX_PAGE_COUNT) {
      return {status: 'tooLong', pageCount: pages.length};
    }

    const title = joinWithDots([messages.document.title, content.roomName]);
    const pdf = await createPdf({
      title,
      creator: sharingMessages.appName,
      timeMs: Date.parse(content.createdAt.startedAt),
    });
    let firstPageBase64 = '';
    for (const page of pages) {
      onProgress(page);
      const jpegBase64 = await renderer.capturePage(page);
      firstPageBase64 ||= jpegBase64;
      await pdf.addPage(jpegBase64);
    }

    const {base64, byteCount} = await pdf.save();
    const fileName = `room-report-${getLocalStartTime(content.createdAt).date}.pdf`;
    return {
      status: 'ready',
      report: {
        title,
        file: {fileName, mimeType: 'application/pdf', base64},
        pageCount: pages.length,
        byteCount,
        firstPageBase64,
        unreadableScanTitles: content.summaries
          .filter((_summary, index) => content.scans[index] === null)
          .map(summary => summary.title),
      },
    };
  };
