import {useEffect, useState} from 'react';
import {Platform} from 'react-native';
import type {CameraController, CameraDevice} from 'react-native-vision-camera';
import type {CameraPreviewProps} from '../../services/Camera';

/** More than this lifts a dark room's noise to the brightness of a faint LED. */
const MAX_EXPOSURE_BOOST_EV = 2;

type Controls = Pick<
  CameraPreviewProps,
  'isTorchOn' | 'isExposureBoosted' | 'zoom'
>;

/** iOS takes EV and allows 8. Android takes an integer index, whose maximum is about 2 EV. */
const getExposureBoost = ({maxExposureBias}: CameraDevice): number =>
  Platform.OS === 'ios'
    ? Math.min(MAX_EXPOSURE_BOOST_EV, maxExposureBias)
    : Math.floor(maxExposureBias);

/**
 * Calls the controller directly. The library's props pass every rejection to
 * `onError`, and Android rejects a request whenever a newer one replaces it.
 */
export const useCameraControls = (
  controller: CameraController | undefined,
  device: CameraDevice,
  {isTorchOn, isExposureBoosted, zoom}: Controls,
) => {
  const [hasTorchFailed, setHasTorchFailed] = useState(false);

  useEffect(() => {
    if (controller === undefined || !device.hasTorch || !isTorchOn) {
      return undefined;
    }
    let isCurrent = true;
    // A hot phone refuses the torch.
    controller
      .setTorchMode('on')
      .catch(() => isCurrent && setHasTorchFailed(true));
    return () => {
      isCurrent = false;
      // It rejects when the session has stopped, which also ends the torch.
      controller.setTorchMode('off').catch(() => {});
    };
  }, [controller, device, isTorchOn]);

  useEffect(() => {
    controller?.setZoom(Math.max(controller.minZoom, zoom)).catch(() => {});
  }, [controller, zoom]);

  // iOS keeps the bias on the device between sessions, so it is also set to 0.
  useEffect(() => {
    if (device.supportsExposureBias) {
      controller
        ?.setExposureBias(isExposureBoosted ? getExposureBoost(device) : 0)
        .catch(error => console.warn('setExposureBias failed.', error));
    }
  }, [controller, device, isExposureBoosted]);

  return {hasTorch: device.hasTorch && !hasTorchFailed};
};
