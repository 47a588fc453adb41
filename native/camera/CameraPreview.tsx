import {useEffect, useState} from 'react';
import {VisionCamera, type CameraDevice} from 'react-native-vision-camera';
import type {CameraPreviewProps} from '../../services/Camera';
import {DevicePreview} from './DevicePreview';

// Not `useCameraDevice`, which returns undefined both while loading and without a camera.
export const CameraPreview = (props: CameraPreviewProps) => {
  const {position, onStatusChange} = props;
  const [device, setDevice] = useState<CameraDevice>();

  useEffect(() => {
    let isCurrent = true;
    VisionCamera.createDeviceFactory()
      .then(factory => {
        const defaultDevice = factory.getDefaultCamera(position);
        if (isCurrent && defaultDevice === undefined) {
          onStatusChange({state: 'noCamera'});
        } else if (isCurrent) {
          setDevice(defaultDevice);
        }
      })
      .catch(() => isCurrent && onStatusChange({state: 'failed'}));
    return () => {
      isCurrent = false;
    };
  }, [position, onStatusChange]);

  return device && <DevicePreview {...props} device={device} />;
};
