import {useState} from 'react';
import {Button} from '../../components/controls/Button';
import {EditableTitle} from '../../components/controls/EditableTitle';
import {UnsavedNotice} from '../../components/room-check/UnsavedNotice';
import {useRoomCheckProgress} from '../../components/room-check/useRoomCheckProgress';
import {ScrollBody} from '../../components/screen/ScrollBody';
import type {Step} from '../../domain/room-check/progress';
import type {RoomCheck} from '../../domain/room-check/roomCheck';
import {useServices} from '../../helpers/services';
import {renameRoomCheck, skipSteps} from '../../store/roomCheckThunks';
import {useAppDispatch} from '../../store/store';
import {Checklist} from './Checklist';
import {DoneStepDialog} from './DoneStepDialog';
import {messages} from './messages';
import {NextStepButtons} from './NextStepButtons';
import {Summary} from './Summary';
import {useOpenStep} from './useOpenStep';

/** The checklist until every required step is done or skipped, then the summary. */
export const RoomCheckContent = ({roomCheck}: {roomCheck: RoomCheck}) => {
  const {id, title} = roomCheck;
  const {navigator} = useServices();
  const dispatch = useAppDispatch();
  const progress = useRoomCheckProgress(roomCheck);
  const openStep = useOpenStep(id);
  const [doneStep, setDoneStep] = useState<Step | null>(null);
  const {nextStepId} = progress;
  const isFinished = nextStepId === null;

  const selectStep = (step: Step) =>
    step.scans.length > 0 ? setDoneStep(step) : openStep(step.id);

  const footer = isFinished ? (
    <Button
      label={messages.createReport}
      icon="document"
      onPress={() => navigator.push('Report', {roomCheckId: id})}
    />
  ) : (
    <NextStepButtons
      stepId={nextStepId}
      onOpen={() => openStep(nextStepId)}
      onSkip={() => dispatch(skipSteps(id, [nextStepId]))}
    />
  );

  return (
    // The key resets the scroll position, so that the summary opens at its verdict.
    <ScrollBody key={String(isFinished)} footer={footer}>
      <EditableTitle
        title={title}
        onRename={newTitle => dispatch(renameRoomCheck(id, newTitle))}
      />
      <UnsavedNotice roomCheckId={id} />
      {isFinished ? (
        <Summary
          roomCheck={roomCheck}
          progress={progress}
          onSelectStep={selectStep}
        />
      ) : (
        <Checklist
          progress={progress}
          onSelectStep={selectStep}
          onSkipSteps={stepIds => dispatch(skipSteps(id, stepIds))}
        />
      )}
      {doneStep && (
        <DoneStepDialog
          step={doneStep}
          onRepeat={() => openStep(doneStep.id)}
          onClose={() => setDoneStep(null)}
        />
      )}
    </ScrollBody>
  );
};
