import type {Point} from '../../../domain/optical/photoGeometry';
import type {CameraPreviewProps} from '../../../services/Camera';
import type {FakeCamera} from '../../fakes/FakeCamera';
import {drawRoom, ROOM_SIZE} from './drawRoom';

type Context = CanvasRenderingContext2D;

export interface Scene extends Pick<
  CameraPreviewProps,
  'position' | 'isTorchOn' | 'zoom'
> {
  camera: FakeCamera;
  /** Replaces the room and its lights. */
  photo: ImageBitmap | null;
}

const {width, height} = ROOM_SIZE;

const drawGradient = (
  context: Context,
  center: Point,
  radius: number,
  colors: string[],
) => {
  const x = center.x * width;
  const y = center.y * height;
  const gradient = context.createRadialGradient(x, y, 0, x, y, radius);
  colors.forEach((color, index) =>
    gradient.addColorStop(index / (colors.length - 1), color),
  );
  context.fillStyle = gradient;
  context.fillRect(0, 0, width, height);
};

const drawLighting = (context: Context, scene: Scene) => {
  const {camera, position, isTorchOn} = scene;
  const drawShade = (colors: string[]) =>
    drawGradient(context, {x: 0.5, y: 0.42}, 480, colors);
  if (position === 'front' && camera.isRoomDark) {
    drawShade(['#040308E0', '#040308F5']);
    camera.infraredSources.forEach(point =>
      drawGradient(context, point, 9, ['#FFF', '#D9A8FFB0', '#9040E000']),
    );
  } else if (isTorchOn) {
    drawShade(['#0000000D', '#000000B0']);
    camera.specularHighlights.forEach(point =>
      drawGradient(context, point, 5, ['#FFF', '#FFF', '#FFFFFF00']),
    );
  } else {
    drawShade(['#00000040', '#000000A0']);
  }
};

/** Resizes `canvas` to the aspect ratio of the room or the photo, and draws what the camera sees. */
export const drawScene = (
  canvas: HTMLCanvasElement,
  longSidePx: number,
  scene: Scene,
): Context => {
  const source = scene.photo ?? ROOM_SIZE;
  const fitScale = longSidePx / Math.max(source.width, source.height);
  canvas.width = Math.round(source.width * fitScale);
  canvas.height = Math.round(source.height * fitScale);
  const context = canvas.getContext('2d') as Context;
  const scale = fitScale * scene.zoom;
  context.translate(canvas.width / 2, canvas.height / 2);
  context.scale(scene.position === 'front' ? -scale : scale, scale);
  context.translate(-source.width / 2, -source.height / 2);
  if (scene.photo === null) {
    drawRoom(context);
    drawLighting(context, scene);
  } else {
    context.drawImage(scene.photo, 0, 0);
  }
  return context;
};
