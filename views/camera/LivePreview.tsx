import {Suspense} from 'react';
import {useServices} from '../../helpers/services';
import type {CameraPosition} from '../../services/Camera';
import type {LiveCamera} from './useLiveCamera';
import {useTorch} from './useTorch';

interface LivePreviewProps {
  camera: LiveCamera;
  position: CameraPosition;
  shouldTorchBeOn?: boolean;
  zoom?: number;
}

export const LivePreview = ({
  camera,
  position,
  shouldTorchBeOn = false,
  zoom = 1,
}: LivePreviewProps) => {
  const {Preview} = useServices().camera;
  const isTorchOn = useTorch(shouldTorchBeOn);
  return (
    <Suspense>
      <Preview
        ref={camera.handleRef}
        position={position}
        isTorchOn={isTorchOn}
        // Only IR mode uses the front camera.
        isExposureBoosted={position === 'front'}
        zoom={zoom}
        onStatusChange={camera.setStatus}
      />
    </Suspense>
  );
};
