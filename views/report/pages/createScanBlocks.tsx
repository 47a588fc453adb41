import {createCardBlock} from '../../../components/lists/blocks';
import {createResultBlocks} from '../../../components/results/createResultBlocks';
import {
  describeResult,
  type ResultDescription,
} from '../../../components/results/describeResult';
import {PHOTO_BLOCK_KEY} from '../../../components/results/photo/describePhotoResult';
import {VerdictCard} from '../../../components/results/VerdictCard';
import {messages as sharingMessages} from '../../../components/sharing/messages';
import type {Scan} from '../../../domain/scans/scan';
import type {ScanSummary} from '../../../domain/scans/scanSummary';
import {
  formatDuration,
  formatFullPlace,
  formatFullTime,
  isolateDirection,
  joinWithDots,
} from '../../../helpers/format';
import {messages} from '../messages';
import {describeScanHeading} from './describeScanHeading';
import type {ReportBlock} from './reportContent';
import {ReportHeading} from './ReportHeading';
import {ReportPhoto} from './ReportPhoto';

const describeCircumstances = (scan: ScanSummary): string[] =>
  [
    scan.isRenamed && isolateDirection(scan.title),
    joinWithDots([
      formatFullTime(scan),
      formatDuration(scan.durationSec),
      formatFullPlace(scan.place),
    ]),
    scan.networkName !== null &&
      `${sharingMessages.network}: ${isolateDirection(scan.networkName)}`,
  ].filter(line => line !== false);

const unreadableDescription: ResultDescription = {
  summary: messages.document.unreadableScan,
  blocks: [],
  findings: [],
};

const describePrintedResult = (scan: Scan): ResultDescription => {
  const description = describeResult(scan);
  const photoBlock: ReportBlock = {
    ...createCardBlock(PHOTO_BLOCK_KEY, <ReportPhoto scan={scan} />),
    hasPhoto: true,
  };
  return {
    ...description,
    // The radar's dots animate, and a reader could take them for a map.
    picture: undefined,
    blocks: description.blocks.map(block =>
      block.key === PHOTO_BLOCK_KEY && scan.imagePath !== null
        ? photoBlock
        : block,
    ),
  };
};

/** One scan's section. `scan` is null when only its summary is readable. */
export const createScanBlocks = (
  scanNumber: number,
  summary: ScanSummary,
  scan: Scan | null,
): ReportBlock[] => {
  const heading = describeScanHeading(scanNumber, summary);
  const runningTitle = messages.document.describeContinuation(heading);
  const description = scan
    ? describePrintedResult(scan)
    : unreadableDescription;
  const bodyBlocks: ReportBlock[] = [
    createCardBlock(
      'verdict',
      <VerdictCard scan={summary} description={description} />,
    ),
    ...createResultBlocks(summary, description.blocks),
  ];
  // A photo on a page without its heading could be attributed to another scan.
  const keptBlockCount = Math.max(
    1,
    bodyBlocks.findIndex(({hasPhoto}) => hasPhoto),
  );
  return [
    {
      key: 'heading',
      type: 'title',
      element: (
        <ReportHeading
          variant="title"
          text={heading}
          lines={describeCircumstances(summary)}
        />
      ),
    },
    ...bodyBlocks.map((block, index) => ({
      ...block,
      runningTitle,
      isKeptWithNext: index < keptBlockCount,
    })),
  ];
};
