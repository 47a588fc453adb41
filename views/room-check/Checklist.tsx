import {TextButton} from '../../components/controls/TextButton';
import {Footnote} from '../../components/Footnote';
import {Group} from '../../components/lists/Group';
import {StepRow} from '../../components/room-check/StepRow';
import type {RoomCheckProgress, Step} from '../../domain/room-check/progress';
import {
  isManualStep,
  isOptionalStep,
  type StepId,
} from '../../domain/room-check/steps';
import {useAccessState} from '../../helpers/useAccessState';
import {messages} from './messages';
import {ProgressCard} from './ProgressCard';

interface ChecklistProps {
  progress: RoomCheckProgress;
  onSelectStep(step: Step): void;
  onSkipSteps(stepIds: StepId[]): void;
}

const sections = ['tools', 'optional', 'manual'] as const;

const getSection = (stepId: StepId): (typeof sections)[number] => {
  if (isManualStep(stepId)) {
    return 'manual';
  }
  return isOptionalStep(stepId) ? 'optional' : 'tools';
};

export const Checklist = ({
  progress,
  onSelectStep,
  onSkipSteps,
}: ChecklistProps) => {
  const hasAccess = useAccessState() !== 'free';
  const pendingStepIds = progress.steps
    .filter(({status}) => status === 'pending')
    .map(({id}) => id);
  return (
    <>
      <ProgressCard progress={progress} />
      {!hasAccess && <Footnote text={messages.withoutAccess} />}
      {sections.map(section => (
        <Group key={section} title={messages.sections[section]}>
          {progress.steps
            .filter(({id}) => getSection(id) === section)
            .map(step => (
              <StepRow
                key={step.id}
                step={step}
                onPress={() => onSelectStep(step)}
              />
            ))}
        </Group>
      ))}
      <TextButton
        label={messages.skipRest}
        onPress={() => onSkipSteps(pendingStepIds)}
      />
    </>
  );
};
