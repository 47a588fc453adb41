import {ActionButton} from './ActionButton';
import {ActionIcon} from './ActionIcon';
import {ActionRow} from './ActionRow';
import type {MarkerTool} from './cameraMode';
import {HintCard} from './HintCard';
import {messages, type Hint} from './messages';
import {RemoteCheckLink} from './RemoteCheckLink';
import type {MarkedFrame} from './useMarkedFrame';

interface MarkerPanelProps {
  tool: MarkerTool;
  markedFrame: MarkedFrame;
  isCameraReady: boolean;
  isTorchMissing: boolean;
  isTorchEnabled: boolean;
  onToggleTorch(): void;
  onStartRemoteCheck(): void;
  onRetake(): void;
  onSave(): void;
}

const getHint = ({
  tool,
  markedFrame,
  isTorchMissing,
}: MarkerPanelProps): Hint => {
  const {frozen, activity, notice} = markedFrame;
  if (activity !== 'idle') {
    return messages.markerHints.busy;
  }
  if (frozen === null) {
    return messages.markerHints[notice ?? (isTorchMissing ? 'noTorch' : tool)];
  }
  return frozen.candidates.length > 0
    ? messages.describeCandidates(tool, frozen.candidates.length)
    : messages.markerHints.frozen;
};

export const MarkerPanel = (props: MarkerPanelProps) => {
  const {tool, markedFrame, isTorchMissing, isTorchEnabled} = props;
  const {frozen, points, activity} = markedFrame;
  const isLens = tool === 'lens';
  const isDisabled = !props.isCameraReady || activity !== 'idle';

  return (
    <>
      <HintCard
        hint={getHint(props)}
        isBusy={activity !== 'idle'}
        isDimmed={!isLens}>
        {!isLens && frozen === null && activity === 'idle' && (
          <RemoteCheckLink onPress={props.onStartRemoteCheck} />
        )}
      </HintCard>
      <ActionRow>
        {frozen !== null && (
          <>
            <ActionIcon
              icon="undo"
              label={messages.undo}
              isDisabled={points.length === 0}
              onPress={markedFrame.undoMarker}
            />
            <ActionButton label={messages.retake} onPress={props.onRetake} />
          </>
        )}
        {frozen === null && !isTorchMissing && (
          <ActionButton
            label={messages.search[tool]}
            isDisabled={isDisabled}
            onPress={markedFrame.findCandidates}
          />
        )}
        <ActionButton
          label={messages.describeSave(frozen === null ? 0 : points.length)}
          isPrimary={isLens}
          isDisabled={isDisabled}
          onPress={props.onSave}
        />
        {frozen === null && isLens && !isTorchMissing && (
          <ActionIcon
            icon={isTorchEnabled ? 'torch' : 'torchOff'}
            label={
              isTorchEnabled ? messages.turnTorchOff : messages.turnTorchOn
            }
            isActive={isTorchEnabled}
            isDisabled={isDisabled}
            onPress={props.onToggleTorch}
          />
        )}
      </ActionRow>
    </>
  );
};
