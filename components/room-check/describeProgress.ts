import type {
  RoomCheckProgress,
  StepStatus,
} from '../../domain/room-check/progress';
import type {ThemeColor} from '../../helpers/theme';
import {messages as resultMessages} from '../results/messages';
import {messages} from './messages';

export const statusColors: Record<StepStatus, ThemeColor> = {
  cameraEvidence: 'danger',
  unexplained: 'warning',
  inconclusive: 'warning',
  nothingFlagged: 'textSecondary',
  skipped: 'textSecondary',
  pending: 'accent',
};

export const describeStepCount = ({
  settledCount,
  requiredCount,
}: RoomCheckProgress) => messages.describeProgress(settledCount, requiredCount);

export const describeOutcome = ({verdict, flaggedCount}: RoomCheckProgress) =>
  verdict === 'inconclusive' || verdict === 'nothingFlagged'
    ? resultMessages[verdict]
    : messages.describeFlaggedSteps(flaggedCount);
