import {lazy} from 'react';
import type {Camera} from '../services/Camera';

export const camera: Camera = {
  // The library creates native objects when it is evaluated, which launch must not wait for.
  Preview: lazy(async () => ({
    default: (await import('./camera/CameraPreview')).CameraPreview,
  })),
};
