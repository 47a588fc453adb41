import type {PropsWithChildren} from 'react';
import {
  getGroupSteps,
  type RoomCheckProgress,
} from '../../domain/room-check/progress';
import {IconTile} from '../icons/IconTile';
import {HEADLINE_ICON_SIZE, HeadlineCard} from '../results/HeadlineCard';
import {describeOutcome, statusColors} from './describeProgress';
import {messages} from './messages';

const countedGroups = ['checked', 'inconclusive', 'unchecked'] as const;

/** The verdict of a whole room check. `children` are its actions. */
export const SummaryCard = ({
  progress,
  children,
}: PropsWithChildren<{progress: RoomCheckProgress}>) => {
  const isUnflagged = progress.verdict === 'nothingFlagged';
  const color = statusColors[progress.verdict];
  const countLines = countedGroups.flatMap(group => {
    const count = getGroupSteps(progress.steps, group).length;
    return count > 0
      ? messages.describeGroupCount(count, messages.summaryCounts[group])
      : [];
  });
  const icon = (
    <IconTile
      icon={isUnflagged ? 'search' : 'alert'}
      color={isUnflagged ? 'accent' : color}
      size={HEADLINE_ICON_SIZE}
    />
  );
  return (
    <HeadlineCard
      picture={icon}
      headline={describeOutcome(progress)}
      color={isUnflagged ? 'text' : color}
      lines={countLines}>
      {children}
    </HeadlineCard>
  );
};
