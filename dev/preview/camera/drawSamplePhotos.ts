import type {FakeServices} from '../../fakes/createFakeServices';
import {blankJpegBase64} from '../../fakes/FakeViewCapture';
import {encodeJpeg} from '../encodeJpeg';
import {drawScene} from './drawScene';

/** Replaces the blank photos of a scenario's saved scans with the simulated room. */
export const drawSamplePhotos = ({camera, disk}: FakeServices) => {
  const canvas = document.createElement('canvas');
  drawScene(canvas, 1024, {
    camera,
    position: 'back',
    isTorchOn: true,
    zoom: 1,
    photo: null,
  });
  for (const [name, content] of Object.entries(disk.entries)) {
    if (content === blankJpegBase64) {
      disk.entries[name] = encodeJpeg(canvas, 0.8);
    }
  }
};
