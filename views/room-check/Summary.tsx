import {Fragment} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/controls/Button';
import {Footnote} from '../../components/Footnote';
import {Disclaimer} from '../../components/results/Disclaimer';
import {messages as resultMessages} from '../../components/results/messages';
import {createSummaryBlocks} from '../../components/room-check/createSummaryBlocks';
import {describeOutcome} from '../../components/room-check/describeProgress';
import {NoteField} from '../../components/room-check/NoteField';
import {SummaryCard} from '../../components/room-check/SummaryCard';
import type {RoomCheckProgress, Step} from '../../domain/room-check/progress';
import type {RoomCheck} from '../../domain/room-check/roomCheck';
import {
  formatFullPlace,
  formatFullTime,
  joinWithDots,
} from '../../helpers/format';
import {useIsScreenVisible} from '../../helpers/screenState';
import {useServices} from '../../helpers/services';
import {useAnnouncement} from '../../helpers/useAnnouncement';
import {updateRoomCheck} from '../../store/roomCheckThunks';
import {useAppDispatch} from '../../store/store';

interface SummaryProps {
  roomCheck: RoomCheck;
  progress: RoomCheckProgress;
  onSelectStep(step: Step): void;
}

export const Summary = ({roomCheck, progress, onSelectStep}: SummaryProps) => {
  const {navigator} = useServices();
  const dispatch = useAppDispatch();
  useAnnouncement(useIsScreenVisible() ? describeOutcome(progress) : null);
  return (
    <>
      <SummaryCard progress={progress}>
        {progress.verdict === 'cameraEvidence' && (
          <Button
            label={resultMessages.advice}
            variant="secondary"
            isCompact
            onPress={() => navigator.push('Advice', {})}
          />
        )}
      </SummaryCard>
      <Disclaimer />
      <View>
        {createSummaryBlocks(progress, onSelectStep).map(({key, element}) => (
          <Fragment key={key}>{element}</Fragment>
        ))}
        <NoteField
          note={roomCheck.note}
          onChange={note => dispatch(updateRoomCheck(roomCheck.id, {note}))}
        />
      </View>
      <Footnote
        text={joinWithDots([
          formatFullPlace(roomCheck.place),
          formatFullTime(roomCheck),
        ])}
      />
    </>
  );
};
