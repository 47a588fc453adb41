import {paginateBlocks} from '../../../domain/report/paginateBlocks';
import {createCoverBlocks} from './createCoverBlocks';
import type {PageRenderer} from './createPageRenderer';
import {createRoomCheckBlocks} from './createRoomCheckBlocks';
import {createScanBlocks} from './createScanBlocks';
import {BODY_HEIGHT} from './pageLayout';
import type {ReportContent} from './reportContent';
import type {Page} from './ReportPage';

/** Bounds the number of mounted views, whatever the size of the report. */
const MEASURE_BATCH_SIZE = 40;

export const layOutPages = async (
  content: ReportContent,
  renderer: PageRenderer,
): Promise<Page[]> => {
  const {roomCheck, summaries, scans} = content;
  const blocks = [
    ...createCoverBlocks(content),
    ...(roomCheck
      ? createRoomCheckBlocks(roomCheck.progress, summaries.length)
      : []),
    ...summaries.flatMap((summary, index) =>
      createScanBlocks(index + 1, summary, scans[index] ?? null),
    ),
  ];
  const measuredBlocks = [];
  for (let start = 0; start < blocks.length; start += MEASURE_BATCH_SIZE) {
    const batch = blocks.slice(start, start + MEASURE_BATCH_SIZE);
    measuredBlocks.push(...(await renderer.measureBlocks(batch)));
  }
  return paginateBlocks(measuredBlocks, BODY_HEIGHT).map(
    (placedBlocks, index, pages) => ({
      pageNumber: index + 1,
      pageCount: pages.length,
      roomName: content.roomName,
      placedBlocks,
    }),
  );
};
