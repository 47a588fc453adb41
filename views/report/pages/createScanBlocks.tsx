import {createCardBlock} from '../../../components/lists/blocks';
import {Notice} from '../../../components/Notice';
import {createResultBlocks} from '../../../components/results/createResultBlocks';
import {describeResult} from '../../../components/results/describeResult';
import {VerdictCard} from '../../../components/results/VerdictCard';
import {messages as sharingMessages} from '../../../components/sharing/messages';
import type {Scan, ScanSummary} from '../../../domain/scans/scan';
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

/** The key of the photo among the blocks of a camera result. */
const PHOTO_BLOCK_KEY = 'photo';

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

const createBodyBlocks = (scan: Scan): ReportBlock[] => {
  // The picture is left out: the radar's dots animate, and a reader could take them for a map.
  const description = {...describeResult(scan), picture: undefined};
  const toolBlocks = description.blocks.map(block =>
    block.key === PHOTO_BLOCK_KEY && scan.imagePath !== null
      ? {
          ...createCardBlock(block.key, <ReportPhoto scan={scan} />),
          hasPhoto: true,
        }
      : block,
  );
  return [
    createCardBlock(
      'verdict',
      <VerdictCard scan={scan} description={description} />,
    ),
    ...createResultBlocks(scan, toolBlocks),
  ];
};

const unreadableBlock = createCardBlock(
  'unreadable',
  <Notice icon="alert" {...messages.document.unreadableScan} />,
);

/** One scan's section. `scan` is null when only its summary is readable. */
export const createScanBlocks = (
  scanNumber: number,
  summary: ScanSummary,
  scan: Scan | null,
): ReportBlock[] => {
  const heading = describeScanHeading(scanNumber, summary);
  const runningTitle = messages.document.describeContinuation(heading);
  const bodyBlocks = scan ? createBodyBlocks(scan) : [unreadableBlock];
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
    ...bodyBlocks.map(block => ({...block, runningTitle})),
  ];
};
