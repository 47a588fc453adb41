import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/controls/Button';
import {messages as roomCheckMessages} from '../../components/room-check/messages';
import type {StepId} from '../../domain/room-check/steps';
import {useIsScreenVisible} from '../../helpers/screenState';
import {useAnnouncement} from '../../helpers/useAnnouncement';
import {messages} from './messages';

interface NextStepButtonsProps {
  stepId: StepId;
  onOpen(): void;
  onSkip(): void;
}

export const NextStepButtons = ({
  stepId,
  onOpen,
  onSkip,
}: NextStepButtonsProps) => {
  const label = messages.describeNextStep(roomCheckMessages.steps[stepId].name);
  useAnnouncement(useIsScreenVisible() ? label : null);
  return (
    <View style={styles.row}>
      <Button label={messages.skip} variant="secondary" onPress={onSkip} />
      <Button label={label} onPress={onOpen} style={styles.next} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 10},
  next: {flex: 1, paddingHorizontal: 10},
});
