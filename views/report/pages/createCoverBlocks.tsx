import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Footnote} from '../../../components/Footnote';
import {
  createCardBlock,
  createGroupBlocks,
  type Block,
} from '../../../components/lists/blocks';
import {DetailRow} from '../../../components/lists/DetailRow';
import {SectionTitle} from '../../../components/lists/SectionTitle';
import {createSummaryBlocks} from '../../../components/room-check/createSummaryBlocks';
import {SummaryCard} from '../../../components/room-check/SummaryCard';
import {splitNote} from '../../../domain/report/splitNote';
import {formatFullPlace, formatFullTime} from '../../../helpers/format';
import {messages} from '../messages';
import type {ReportContent} from './reportContent';
import {ReportHeading} from './ReportHeading';
import {ScanOverviewRow} from './ScanOverviewRow';

const labels = messages.document;

const joinDistinct = (texts: (string | undefined)[], separator: string) =>
  [...new Set(texts.filter(Boolean))].join(separator);

const createDetailBlocks = ({
  roomName,
  roomCheck,
  summaries,
  createdAt,
}: ReportContent): Block[] => {
  const records = roomCheck ? [roomCheck, ...summaries] : summaries;
  const places = records.flatMap(({place}) => place ?? []);
  const times = records.map(formatFullTime);
  const details = [
    {label: labels.room, value: roomName},
    {
      label: labels.place,
      value:
        joinDistinct(places.map(formatFullPlace), '\n') ||
        formatFullPlace(null),
    },
    {
      label: labels.checkedAt,
      value: joinDistinct([times[0], times.at(-1)], ' to '),
    },
    {label: labels.createdAt, value: formatFullTime(createdAt)},
  ];
  return createGroupBlocks(
    null,
    details
      .filter(({value}) => value !== '')
      .map(detail => ({key: detail.label, element: <DetailRow {...detail} />})),
  );
};

const createNoteBlocks = (note: string): Block[] => {
  const partBlocks = splitNote(note).map((part, index) =>
    createCardBlock(
      `note:${index}`,
      <AppText style={styles.note}>{part}</AppText>,
    ),
  );
  const titleBlock: Block = {
    key: 'noteTitle',
    type: 'title',
    element: <SectionTitle title={labels.note} />,
  };
  return partBlocks.length === 0 ? [] : [titleBlock, ...partBlocks];
};

/** A room check lists all its steps below, so here it needs only the scans with flags. */
const createOverviewBlocks = ({roomCheck, summaries, scans}: ReportContent) =>
  createGroupBlocks(
    roomCheck ? labels.findings : labels.scans,
    summaries.flatMap((summary, index) =>
      roomCheck && summary.flagCount === 0
        ? []
        : {
            key: summary.id,
            element: (
              <ScanOverviewRow
                scanNumber={index + 1}
                summary={summary}
                scan={scans[index] ?? null}
              />
            ),
          },
    ),
  );

const createStepBlocks = ({roomCheck, summaries}: ReportContent): Block[] => {
  if (roomCheck === null) {
    return [];
  }
  const stepBlocks = createSummaryBlocks(roomCheck.progress);
  const omittedCount =
    roomCheck.progress.steps.flatMap(({scans}) => scans).length -
    summaries.length;
  const omissionBlock = createCardBlock(
    'omission',
    <Footnote text={labels.describeOmittedScans(omittedCount)} />,
  );
  return omittedCount > 0 ? [...stepBlocks, omissionBlock] : stepBlocks;
};

/** What a reader needs first: where, when, the verdict, the note and the findings. */
export const createCoverBlocks = (content: ReportContent): Block[] => {
  const verdictBlocks = content.roomCheck
    ? [
        createCardBlock(
          'verdict',
          <SummaryCard progress={content.roomCheck.progress} />,
        ),
      ]
    : [];
  return [
    {
      key: 'heading',
      type: 'title',
      element: <ReportHeading variant="display" text={labels.title} />,
    },
    ...createDetailBlocks(content),
    ...verdictBlocks,
    ...createNoteBlocks(content.note),
    ...createOverviewBlocks(content),
    ...createStepBlocks(content),
  ];
};

const styles = StyleSheet.create({note: {paddingHorizontal: 4}});
