import {findDecisiveScan, type Step} from '../../domain/room-check/progress';
import {
  isManualStep,
  isOptionalStep,
  type StepId,
} from '../../domain/room-check/steps';
import {joinWithDots} from '../../helpers/format';
import type {IconName} from '../icons/iconPaths';
import {toolIcons} from '../icons/toolIcons';
import {ListRow} from '../lists/ListRow';
import {describeLimitations, describeVerdict} from '../results/describeVerdict';
import {statusColors} from './describeProgress';
import {messages} from './messages';

interface StepRowProps {
  step: Step;
  /** In a summary, a pending step says that it was not done instead of what it is for. */
  isInSummary?: boolean;
  onPress?: () => void;
}

const stepIcons: Record<StepId, IconName> = {
  ...toolIcons,
  smokeAlarm: 'locate',
  clock: 'clock',
  chargers: 'torch',
  vents: 'storage',
  mirror: 'eye',
  hotspot: 'router',
};

const describeStatus = (step: Step): string => {
  const {statuses} = messages;
  const scan = findDecisiveScan(step);
  if (scan !== undefined) {
    return joinWithDots([
      describeVerdict(scan).headline,
      step.status === 'inconclusive' && describeLimitations(scan)[0]?.title,
      step.scans.length > 1 && messages.describeScanCount(step.scans.length),
    ]);
  }
  if (step.status === 'pending') {
    return isOptionalStep(step.id)
      ? statuses.pendingOptional
      : statuses.pending;
  }
  if (isManualStep(step.id) && step.status !== 'skipped') {
    return step.status === 'nothingFlagged'
      ? statuses.nothingNoticed
      : statuses.noticed;
  }
  return statuses.skipped;
};

export const StepRow = ({step, isInSummary, onPress}: StepRowProps) => {
  const {name, purpose} = messages.steps[step.id];
  const isAhead = step.status === 'pending' && !isInSummary;
  const color =
    step.status === 'pending' && isInSummary
      ? 'textSecondary'
      : statusColors[step.status];
  const hasFlag =
    step.status === 'cameraEvidence' || step.status === 'unexplained';
  const text = isAhead ? purpose : describeStatus(step);
  return (
    <ListRow
      icon={stepIcons[step.id]}
      iconColor={color}
      title={name}
      lines={hasFlag ? [] : [text]}
      badges={hasFlag ? [{label: text, color}] : []}
      onPress={onPress}
    />
  );
};
