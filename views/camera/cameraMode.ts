import type {CameraPosition} from '../../services/Camera';

export const cameraModes = ['lens', 'ir', 'ai'] as const;

export type CameraMode = (typeof cameraModes)[number];
export type MarkerTool = Exclude<CameraMode, 'ai'>;

/** Rear cameras have a stronger infrared filter. */
export const cameraPositions: Record<CameraMode, CameraPosition> = {
  lens: 'back',
  ir: 'front',
  ai: 'back',
};
