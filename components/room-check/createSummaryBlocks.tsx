import {
  getGroupSteps,
  summaryGroups,
  type RoomCheckProgress,
  type Step,
} from '../../domain/room-check/progress';
import {createCardBlock, createGroupBlocks, type Block} from '../lists/blocks';
import {Notice} from '../Notice';
import {messages as resultMessages} from '../results/messages';
import {messages} from './messages';
import {StepRow} from './StepRow';

/** Every step under what became of it, as the summary and the report show them. */
export const createSummaryBlocks = (
  {steps, flaggedCount}: RoomCheckProgress,
  onOpenStep?: (step: Step) => void,
): Block[] => {
  const stepBlocks = summaryGroups.flatMap(group =>
    createGroupBlocks(
      messages.summaryGroups[group],
      getGroupSteps(steps, group).map(step => ({
        key: step.id,
        element: (
          <StepRow
            step={step}
            isInSummary
            onPress={onOpenStep && (() => onOpenStep(step))}
          />
        ),
      })),
    ),
  );
  const blindSpotBlock = createCardBlock(
    'blindSpot',
    <Notice
      icon="info"
      color="textSecondary"
      title={resultMessages.blindSpotTitle}
      text={messages.blindSpot}
    />,
  );
  return flaggedCount === 0
    ? [blindSpotBlock, ...stepBlocks]
    : [...stepBlocks, blindSpotBlock];
};
