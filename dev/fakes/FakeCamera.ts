import {useEffect, useImperativeHandle} from 'react';
import type {Point} from '../../domain/optical/photoGeometry';
import type {
  Camera,
  CameraFrame,
  CameraPreviewProps,
  CameraStatus,
  CaptureOptions,
} from '../../services/Camera';
import type {Clock} from '../../services/Clock';

const START_DELAY_MS = 10;
const CAPTURE_DELAY_MS = 10;
const ASPECT_RATIO = 3 / 4;
const SPOT_RADIUS_PX = 3;

/** A grey picture of 3 × 4 px. */
const JPEG_BASE64 =
  '/9j/2wBDABsSFBcUERsXFhceHBsgKEIrKCUlKFE6PTBCYFVlZF9VXVtqeJmBanGQc1tdhbWGkJ6jq62rZ4C8ybqmx5moq6T/2wBDARweHigjKE4rK06kbl1upKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKT/wAARCAAEAAMDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAT/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAAAQL/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwCABJf/2Q==';

const getFrameSize = (longSidePx: number) => ({
  width: Math.round(longSidePx * ASPECT_RATIO),
  height: longSidePx,
});

const drawSpots = (longSidePx: number, background: number, spots: Point[]) => {
  const {width, height} = getFrameSize(longSidePx);
  const pixels = new Uint8Array(width * height).fill(background);
  for (const spot of spots) {
    for (let dy = -SPOT_RADIUS_PX; dy <= SPOT_RADIUS_PX; dy++) {
      const halfWidth = Math.floor(Math.sqrt(SPOT_RADIUS_PX ** 2 - dy ** 2));
      const centerIndex =
        (Math.round(spot.y * height) + dy) * width + Math.round(spot.x * width);
      pixels.fill(255, centerIndex - halfWidth, centerIndex + halfWidth + 1);
    }
  }
  return {width, height, pixels};
};

const createPreview = (camera: FakeCamera) => (props: CameraPreviewProps) => {
  const {ref, onStatusChange} = props;
  useImperativeHandle(ref, () => camera, []);
  useEffect(() => camera.startSession(onStatusChange), [onStatusChange]);
  useEffect(() => {
    camera.setPreviewProps(props);
  });
  return null;
};

/** A camera in a room whose bright spots depend on the torch. Its preview draws nothing. */
export class FakeCamera implements Camera {
  status: CameraStatus = {state: 'ready', hasTorch: true, maxZoom: 8};
  canCapture = true;
  /** Visible to the back camera with the torch on, as fractions of the frame. */
  specularHighlights: Point[] = [
    {x: 0.675, y: 0.2},
    {x: 0.735, y: 0.565},
  ];
  /** Visible to the front camera. */
  infraredSources: Point[] = [{x: 0.675, y: 0.2}];
  isRoomDark = true;
  /** Null while the camera is off. */
  previewProps: CameraPreviewProps | null = null;
  torchChangeTimesMs: number[] = [];
  captureRequests: CaptureOptions[] = [];

  Preview = createPreview(this);

  constructor(private clock: Clock) {}

  isTorchOn = () => this.previewProps?.isTorchOn ?? false;

  setPreviewProps(props: CameraPreviewProps | null) {
    if (this.isTorchOn() !== (props?.isTorchOn ?? false)) {
      this.torchChangeTimesMs.push(this.clock.getMonotonicTimeMs());
    }
    this.previewProps = props;
  }

  startSession(onStatusChange: (status: CameraStatus) => void) {
    const cancelTimer = this.clock.startTimer(START_DELAY_MS, () =>
      onStatusChange(this.status),
    );
    return () => {
      cancelTimer();
      this.setPreviewProps(null);
    };
  }

  captureFrame = async (options: CaptureOptions): Promise<CameraFrame> => {
    this.captureRequests.push(options);
    await new Promise<void>(resolve =>
      this.clock.startTimer(CAPTURE_DELAY_MS, resolve),
    );
    if (!this.canCapture || this.previewProps === null) {
      throw new Error('FakeCamera: canCapture is false or the camera is off.');
    }
    const isFront = this.previewProps.position === 'front';
    const backSpots = this.isTorchOn() ? this.specularHighlights : [];
    const spots = isFront ? this.infraredSources : backSpots;
    const background = isFront && this.isRoomDark ? 12 : 110;
    return {
      jpegBase64: JPEG_BASE64,
      size: getFrameSize(options.longSidePx),
      computeLuminance: () =>
        drawSpots(options.luminanceLongSidePx, background, spots),
    };
  };
}
