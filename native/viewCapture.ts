import {captureRef} from 'react-native-view-shot';
import type {ViewCapture} from '../services/ViewCapture';

const JPEG_QUALITY = 0.9;

export const viewCapture: ViewCapture = {
  captureJpeg: view =>
    captureRef(view, {format: 'jpg', quality: JPEG_QUALITY, result: 'base64'}),
};
