import {useRef} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/controls/Button';
import {ButtonRow} from '../../components/controls/ButtonRow';
import {TextButton} from '../../components/controls/TextButton';
import {Notice} from '../../components/Notice';
import {messages as resultMessages} from '../../components/results/messages';
import {NoteField} from '../../components/room-check/NoteField';
import {UnsavedNotice} from '../../components/room-check/UnsavedNotice';
import {ScrollBody} from '../../components/screen/ScrollBody';
import type {RoomCheck} from '../../domain/room-check/roomCheck';
import type {ManualStepId} from '../../domain/room-check/steps';
import {useServices} from '../../helpers/services';
import {useAnnouncement} from '../../helpers/useAnnouncement';
import {answerStep, updateRoomCheck} from '../../store/roomCheckThunks';
import {useAppDispatch} from '../../store/store';
import {Guide} from './Guide';
import {messages} from './messages';

interface ManualStepProps {
  roomCheck: RoomCheck;
  stepId: ManualStepId;
}

export const ManualStep = ({
  roomCheck: {id, answers, note},
  stepId,
}: ManualStepProps) => {
  const {navigator} = useServices();
  const dispatch = useAppDispatch();
  const isClosing = useRef(false);
  const hasNoticed = answers[stepId] === 'noticed';
  const {title, text, withdraw, done} = messages.afterNoticing;
  useAnnouncement(hasNoticed ? title : null);

  // A double tap must not also close the checklist.
  const closeScreen = () => {
    if (!isClosing.current) {
      isClosing.current = true;
      navigator.pop();
    }
  };

  const answerNothingNoticed = () => {
    dispatch(answerStep(id, stepId, 'nothingNoticed'));
    closeScreen();
  };

  if (hasNoticed) {
    return (
      <ScrollBody
        key="noticed"
        footer={<Button label={done} onPress={closeScreen} />}>
        <UnsavedNotice roomCheckId={id} />
        <Notice
          icon="alert"
          color="danger"
          title={title}
          text={text}
          action={{
            label: resultMessages.advice,
            onPress: () => navigator.push('Advice', {}),
          }}
        />
        <NoteField
          note={note}
          onChange={newNote => dispatch(updateRoomCheck(id, {note: newNote}))}
        />
        <TextButton label={withdraw} onPress={answerNothingNoticed} />
        <Guide stepId={stepId} />
      </ScrollBody>
    );
  }

  return (
    <ScrollBody
      footer={
        <ButtonRow>
          <Button
            label={messages.noticed}
            variant="secondary"
            onPress={() => dispatch(answerStep(id, stepId, 'noticed'))}
            style={styles.answer}
          />
          <Button
            label={messages.nothingNoticed}
            variant="secondary"
            onPress={answerNothingNoticed}
            style={styles.answer}
          />
        </ButtonRow>
      }>
      <Guide stepId={stepId} />
    </ScrollBody>
  );
};

const styles = StyleSheet.create({answer: {flexGrow: 1, paddingHorizontal: 8}});
