import {ActionButton} from './ActionButton';
import {ActionIcon} from './ActionIcon';
import {ActionRow} from './ActionRow';
import {HintCard} from './HintCard';
import {messages} from './messages';

interface RemoteCheckPanelProps {
  onAnswer(isFlashVisible: boolean): void;
  onCancel(): void;
}

/** The user judges it, because a remote's pulses are too short for a still photo. */
export const RemoteCheckPanel = ({
  onAnswer,
  onCancel,
}: RemoteCheckPanelProps) => (
  <>
    <HintCard hint={messages.remoteCheck.question} isDimmed />
    <ActionRow>
      <ActionIcon icon="close" label={messages.cancel} onPress={onCancel} />
      <ActionButton
        label={messages.remoteCheck.no}
        onPress={() => onAnswer(false)}
      />
      <ActionButton
        label={messages.remoteCheck.yes}
        onPress={() => onAnswer(true)}
      />
    </ActionRow>
  </>
);
