import {useState} from 'react';
import {Dialog} from '../../components/Dialog';
import type {MarkerTool} from './cameraMode';
import {CameraUnavailable} from './CameraUnavailable';
import {MarkerPanel} from './MarkerPanel';
import {MarkerPicture} from './MarkerPicture';
import {messages} from './messages';
import {RemoteCheckPanel} from './RemoteCheckPanel';
import type {CameraSession} from './useCameraSession';
import {useLiveCamera} from './useLiveCamera';
import {useMarkedFrame} from './useMarkedFrame';
import {useMarkerSaving} from './useMarkerSaving';
import {useViewfinderLayout} from './useViewfinderLayout';
import {Viewfinder} from './Viewfinder';

interface MarkerModeProps {
  tool: MarkerTool;
  session: CameraSession;
  topInset: number;
  /** Runs `action`, after asking about unsaved markers. */
  confirmLeave(action: () => void): void;
}

/** Lens and IR mode, in which the user marks points by hand. */
export const MarkerMode = ({
  tool,
  session,
  topInset,
  confirmLeave,
}: MarkerModeProps) => {
  const camera = useLiveCamera();
  const layout = useViewfinderLayout(topInset);
  const markedFrame = useMarkedFrame(tool, camera, layout.viewport);
  const [isTorchEnabled, setIsTorchEnabled] = useState(true);
  const [isRemoteCheckOpen, setIsRemoteCheckOpen] = useState(false);
  const [hasFailedRemoteCheck, setHasFailedRemoteCheck] = useState(false);
  const {status} = camera;
  const canUseTorch =
    tool === 'lens' && status.state === 'ready' && status.hasTorch;
  const isTorchMissing = tool === 'lens' && camera.isReady && !canUseTorch;
  const saving = useMarkerSaving(tool, session, markedFrame, {
    hasFailedRemoteCheck,
    isTorchMissing,
  });

  if (camera.isUnavailable && markedFrame.frozen === null) {
    return (
      <CameraUnavailable mode={tool} camera={camera} topInset={topInset} />
    );
  }

  const finishRemoteCheck = (isFlashVisible: boolean) => {
    setIsRemoteCheckOpen(false);
    setHasFailedRemoteCheck(!isFlashVisible);
    markedFrame.showNotice(
      isFlashVisible ? 'infraredConfirmed' : 'infraredUnconfirmed',
    );
  };

  const panel = isRemoteCheckOpen ? (
    <RemoteCheckPanel
      onAnswer={finishRemoteCheck}
      onCancel={() => setIsRemoteCheckOpen(false)}
    />
  ) : (
    <MarkerPanel
      tool={tool}
      markedFrame={markedFrame}
      isCameraReady={camera.isReady || markedFrame.frozen !== null}
      isTorchMissing={isTorchMissing}
      isTorchEnabled={isTorchEnabled}
      onToggleTorch={() => setIsTorchEnabled(!isTorchEnabled)}
      onStartRemoteCheck={() => setIsRemoteCheckOpen(true)}
      onRetake={() => confirmLeave(markedFrame.resumePreview)}
      onSave={saving.saveFrame}
    />
  );

  return (
    <Viewfinder layout={layout} panel={panel}>
      <MarkerPicture
        tool={tool}
        camera={camera}
        markedFrame={markedFrame}
        layout={layout}
        shouldTorchBeOn={
          canUseTorch && (markedFrame.torchOverride ?? isTorchEnabled)
        }
        isMarkingDisabled={isRemoteCheckOpen}
      />
      {saving.inconclusiveReason !== null && (
        <Dialog
          {...messages.inconclusiveSave[saving.inconclusiveReason]}
          actions={[
            {
              label: messages.inconclusiveSave.confirm,
              variant: 'secondary',
              onPress: saving.saveAsInconclusive,
            },
          ]}
          onClose={() => {
            saving.clearInconclusiveReason();
            markedFrame.resumePreview();
          }}
        />
      )}
    </Viewfinder>
  );
};
