import {useRef, useState} from 'react';
import type {
  CameraFrame,
  CameraHandle,
  CameraStatus,
  CaptureOptions,
} from '../../services/Camera';

/** The state of the preview that `LivePreview` mounts. */
export const useLiveCamera = () => {
  const handleRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<CameraStatus>({state: 'starting'});

  /** Resolves to null when the capture fails or the preview is not mounted. */
  const captureFrame = async (
    options: CaptureOptions,
  ): Promise<CameraFrame | null> =>
    (await handleRef.current?.captureFrame(options).catch(() => null)) ?? null;

  return {
    handleRef,
    status,
    setStatus,
    captureFrame,
    isReady: status.state === 'ready',
    isUnavailable: status.state === 'noCamera' || status.state === 'failed',
    /** Call before the preview is mounted again. */
    resetStatus: () => setStatus({state: 'starting'}),
  };
};

export type LiveCamera = ReturnType<typeof useLiveCamera>;
