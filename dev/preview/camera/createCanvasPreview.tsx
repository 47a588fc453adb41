import {useEffect, useImperativeHandle, useRef} from 'react';
import {convertToLuminance} from '../../../native/camera/convertToLuminance';
import type {
  CameraFrame,
  CameraPreviewProps,
  CaptureOptions,
} from '../../../services/Camera';
import type {FakeCamera} from '../../fakes/FakeCamera';
import {encodeJpeg} from '../encodeJpeg';
import {drawScene, type Scene} from './drawScene';
import {useChosenPhoto} from './useChosenPhoto';

const PREVIEW_LONG_SIDE_PX = 1400;

const canvasStyle = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

const renderFrame = (scene: Scene, options: CaptureOptions): CameraFrame => {
  const canvas = document.createElement('canvas');
  drawScene(canvas, options.longSidePx, scene);
  return {
    jpegBase64: encodeJpeg(canvas, options.jpegQuality),
    size: {width: canvas.width, height: canvas.height},
    computeLuminance: () => {
      const context = drawScene(canvas, options.luminanceLongSidePx, scene);
      const {width, height} = canvas;
      const {buffer} = context.getImageData(0, 0, width, height).data;
      return convertToLuminance({buffer, width, height, pixelFormat: 'RGBA'});
    },
  };
};

/** Gives `camera`, which supplies the states and failures, a picture. */
export const createCanvasPreview =
  (camera: FakeCamera) =>
  ({ref, ...props}: CameraPreviewProps) => {
    const canvasRef = useRef<HTMLCanvasElement>(null);
    const scene: Scene = {...props, camera, photo: useChosenPhoto()};

    useImperativeHandle(ref, () => ({
      captureFrame: async options => {
        await camera.captureFrame(options);
        return renderFrame(scene, options);
      },
    }));
    useEffect(() => {
      if (canvasRef.current !== null) {
        drawScene(canvasRef.current, PREVIEW_LONG_SIDE_PX, scene);
      }
    });

    return (
      <>
        <camera.Preview {...props} ref={null} />
        <canvas ref={canvasRef} style={canvasStyle} />
      </>
    );
  };
