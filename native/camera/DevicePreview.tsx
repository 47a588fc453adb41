import {useCallback, useEffect, useImperativeHandle, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
  type CameraController,
  type CameraDevice,
  type CameraRef,
} from 'react-native-vision-camera';
import type {CameraPreviewProps} from '../../services/Camera';
import {captureFrame} from './captureFrame';
import {useCameraControls} from './useCameraControls';

export const DevicePreview = ({
  ref,
  device,
  onStatusChange,
  ...controls
}: CameraPreviewProps & {device: CameraDevice}) => {
  const [controller, setController] = useState<CameraController>();
  const [isStarted, setIsStarted] = useState(false);
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
    // The less the shutter lags, the closer the frame is to the one that the user tapped.
    qualityPrioritization: device.supportsSpeedQualityPrioritization
      ? 'speed'
      : 'balanced',
  });
  // Android rejects the torch, the zoom and the exposure until the session has started.
  const runningController = isStarted ? controller : undefined;
  const {hasTorch} = useCameraControls(runningController, device, controls);

  useImperativeHandle(
    ref,
    () => ({captureFrame: options => captureFrame(photoOutput, options)}),
    [photoOutput],
  );

  useEffect(() => {
    if (runningController !== undefined) {
      const {maxZoom} = runningController;
      onStatusChange({state: 'ready', hasTorch, maxZoom});
    }
  }, [runningController, hasTorch, onStatusChange]);

  const readController = useCallback(
    (cameraRef: CameraRef | null) => setController(cameraRef?.controller),
    [],
  );
  const reportFailure = () => onStatusChange({state: 'failed'});

  return (
    <Camera
      ref={readController}
      isActive
      device={device}
      outputs={[photoOutput]}
      // Markers rely on the preview having the photo's aspect ratio.
      constraints={[{resolutionBias: photoOutput}]}
      // The default follows the tilt of the phone and would rotate the photo under the markers.
      orientationSource="interface"
      resizeMode="cover"
      onStarted={() => setIsStarted(true)}
      onError={reportFailure}
      onInterruptionStarted={reportFailure}
      style={StyleSheet.absoluteFill}
    />
  );
};
