import {Button} from '../../components/controls/Button';
import {EmptyState} from '../../components/EmptyState';
import {ScrollBody} from '../../components/screen/ScrollBody';
import {useAnnouncement} from '../../helpers/useAnnouncement';
import {cameraPositions, type CameraMode} from './cameraMode';
import {Inset} from './Inset';
import {messages} from './messages';
import type {LiveCamera} from './useLiveCamera';

interface CameraUnavailableProps {
  mode: CameraMode;
  camera: LiveCamera;
  topInset: number;
}

export const CameraUnavailable = ({
  mode,
  camera,
  topInset,
}: CameraUnavailableProps) => {
  const message =
    camera.status.state === 'noCamera'
      ? messages.noCamera[cameraPositions[mode]]
      : messages.cameraFailed;
  useAnnouncement(message.title);
  return (
    <Inset top={topInset}>
      <ScrollBody>
        <EmptyState icon="cameraOff" color="warning" {...message}>
          <Button label={messages.retry} onPress={camera.resetStatus} />
        </EmptyState>
      </ScrollBody>
    </Inset>
  );
};
