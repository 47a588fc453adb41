import type {ComponentType, Ref} from 'react';

export type CameraPosition = 'back' | 'front';

export interface CaptureOptions {
  /** The JPEG's longest side. */
  longSidePx: number;
  /** From 0 to 1. */
  jpegQuality: number;
  luminanceLongSidePx: number;
}

/** Upright, mirrored as the preview is, without metadata, and held only in memory. */
export interface CameraFrame {
  jpegBase64: string;
  size: {width: number; height: number};
  /** One 8-bit value per pixel, row by row. */
  computeLuminance(): {width: number; height: number; pixels: Uint8Array};
}

export interface CameraHandle {
  captureFrame(options: CaptureOptions): Promise<CameraFrame>;
}

export type CameraStatus =
  | {state: 'starting' | 'noCamera' | 'failed'}
  | {state: 'ready'; hasTorch: boolean; maxZoom: number};

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  position: CameraPosition;
  isTorchOn: boolean;
  isExposureBoosted: boolean;
  /** 1 is the main lens without magnification. */
  zoom: number;
  /** Must keep its identity between renders. */
  onStatusChange(status: CameraStatus): void;
}

export interface Camera {
  /**
   * Fills its parent with the centre of the frame, cropping the rest. The camera
   * and the torch run only while it is mounted. It may suspend while it loads.
   */
  Preview: ComponentType<CameraPreviewProps>;
}
