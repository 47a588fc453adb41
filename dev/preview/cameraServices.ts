import {createFrameAnalyzer} from '../../native/frameAnalyzer';
import type {Services} from '../../services/Services';
import type {FakeServices} from '../fakes/createFakeServices';
import {createCanvasPreview} from './camera/createCanvasPreview';

export const createCameraServices = ({
  camera,
  frameAnalyzer,
}: FakeServices): Pick<Services, 'camera' | 'frameAnalyzer'> => {
  // Vite forwards /analyze to the backend.
  const realAnalyzer = createFrameAnalyzer(window.location.origin);
  return {
    camera: {Preview: createCanvasPreview(camera)},
    frameAnalyzer: {
      sendFrame: (jpegBase64, signal) =>
        (frameAnalyzer.response === null
          ? realAnalyzer
          : frameAnalyzer
        ).sendFrame(jpegBase64, signal),
    },
  };
};
