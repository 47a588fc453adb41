import {Dialog} from '../../components/Dialog';
import {messages} from './messages';
import type {CameraSession} from './useCameraSession';

interface UnsavedMarkersDialogProps {
  session: CameraSession;
  /** What the user was about to do. */
  onContinue(): void;
  onClose(): void;
}

export const UnsavedMarkersDialog = ({
  session,
  onContinue,
  onClose,
}: UnsavedMarkersDialogProps) => {
  const {title, text, save, discard} = messages.unsavedMarkers;
  const saveMarkers = async () => {
    if (await session.saveMarkers()) {
      session.restartScan();
      onContinue();
    }
  };
  const discardMarkers = () => {
    session.setUnsavedOutcome(null);
    onContinue();
  };
  return (
    <Dialog
      title={title}
      text={text}
      actions={[
        {label: save, onPress: saveMarkers},
        {label: discard, variant: 'danger', onPress: discardMarkers},
      ]}
      onClose={onClose}
    />
  );
};
