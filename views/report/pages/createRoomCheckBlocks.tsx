import {Footnote} from '../../../components/Footnote';
import {createCardBlock, type Block} from '../../../components/lists/blocks';
import {createSummaryBlocks} from '../../../components/room-check/createSummaryBlocks';
import type {RoomCheckProgress} from '../../../domain/room-check/progress';
import {messages} from '../messages';
import {ReportHeading} from './ReportHeading';

/** Every step, also those whose scans the user left out of the report. */
export const createRoomCheckBlocks = (
  progress: RoomCheckProgress,
  includedScanCount: number,
): Block[] => {
  const {steps, describeOmittedScans} = messages.document;
  const omittedCount =
    progress.steps.flatMap(({scans}) => scans).length - includedScanCount;
  const omissionBlock = createCardBlock(
    'omission',
    <Footnote text={describeOmittedScans(omittedCount)} />,
  );
  return [
    {
      key: 'heading',
      type: 'title',
      element: <ReportHeading variant="title" text={steps} />,
    },
    ...(omittedCount > 0 ? [omissionBlock] : []),
    ...createSummaryBlocks(progress),
  ];
};
