import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/AppText';
import {
  createCardBlock,
  createGroupBlocks,
  type Block,
} from '../../../components/lists/blocks';
import {DetailRow} from '../../../components/lists/DetailRow';
import {SectionTitle} from '../../../components/lists/SectionTitle';
import {StepRow} from '../../../components/room-check/StepRow';
import {SummaryCard} from '../../../components/room-check/SummaryCard';
import {getGroupSteps} from '../../../domain/room-check/progress';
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

/** Every scan; or, for a room check, whose steps follow in full, only what was flagged. */
const createOverviewBlocks = ({roomCheck, summaries, scans}: ReportContent) => {
  const scanRows = summaries.map((summary, index) => ({
    key: summary.id,
    isFlagged: summary.flagCount > 0,
    element: (
      <ScanOverviewRow
        scanNumber={index + 1}
        summary={summary}
        scan={scans[index] ?? null}
      />
    ),
  }));
  if (roomCheck === null) {
    return createGroupBlocks(labels.scans, scanRows);
  }
  const manualRows = getGroupSteps(roomCheck.progress.steps, 'flagged')
    .filter(step => step.scans.length === 0)
    .map(step => ({key: step.id, element: <StepRow step={step} />}));
  return createGroupBlocks(labels.findings, [
    ...manualRows,
    ...scanRows.filter(({isFlagged}) => isFlagged),
  ]);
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
  ];
};

const styles = StyleSheet.create({note: {paddingHorizontal: 4}});
