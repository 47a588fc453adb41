import {LoadingIndicator} from '../../components/LoadingIndicator';
import {FinishedScan} from '../../components/results/FinishedScan';
import {AiMode} from './AiMode';
import {CameraDenied} from './CameraDenied';
import type {CameraMode} from './cameraMode';
import {Inset} from './Inset';
import {MarkerMode} from './MarkerMode';
import type {CameraSession} from './useCameraSession';

interface CameraContentProps {
  mode: CameraMode;
  session: CameraSession;
  topInset: number;
  confirmLeave(action: () => void): void;
}

export const CameraContent = (props: CameraContentProps) => {
  const {mode, session, topInset} = props;
  const {scan} = session;
  if (session.isDenied) {
    return <CameraDenied />;
  }
  if (scan === null) {
    return <LoadingIndicator />;
  }
  // An AI result stays over its frame until the user saves that frame.
  if (scan.imagePath !== null) {
    return (
      <Inset top={topInset}>
        <FinishedScan scan={scan} onRestart={session.restartScan} />
      </Inset>
    );
  }
  return mode === 'ai' ? (
    <AiMode key={scan.id} {...props} scan={scan} />
  ) : (
    <MarkerMode key={scan.id} {...props} tool={mode} />
  );
};
