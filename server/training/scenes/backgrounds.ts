import sharp from 'sharp';
import {clamp, clipBox, getArea} from '../../src/box';
import {
  resampleRegion,
  toPipeline,
  toRegionCoordinates,
  toRgbImage,
  type RgbImage,
} from '../../src/model/rgbImage';
import {IGNORE_LABEL, type LabelledBox, type Photo} from '../photoDirectory';
import type {Random} from '../random';
import {pickAnyColor, pickWhite, pickWood} from './colors';
import {getCellNoise, isOnStripe} from './patterns';

export const SCENE_SIZE_PX = 320;
export const SCENE_SIZE = {width: SCENE_SIZE_PX, height: SCENE_SIZE_PX};

export type Scene = {image: RgbImage; boxes: LabelledBox[]};

/** Zoom factors are relative to a photo with this longest side. */
const REFERENCE_PHOTO_SIDE_PX = 640;
const MIN_VISIBLE_FRACTION = 0.6;

/** Clips the boxes, and relabels those that are mostly outside as ignored. */
export const keepVisibleBoxes = (boxes: LabelledBox[]): LabelledBox[] =>
  boxes
    .map(box => ({
      ...clipBox(box),
      label:
        getArea(clipBox(box)) < MIN_VISIBLE_FRACTION * getArea(box)
          ? IGNORE_LABEL
          : box.label,
    }))
    .filter(box => getArea(box) > 0);

export const mirrorScene = async ({image, boxes}: Scene): Promise<Scene> => ({
  image: await toRgbImage(toPipeline(image).flop()),
  boxes: boxes.map(box => ({...box, x: 1 - box.x - box.w})),
});

export const readPhoto = async ({filePath, boxes}: Photo): Promise<Scene> => ({
  image: await toRgbImage(sharp(filePath).autoOrient()),
  boxes,
});

/** A random crop, which contains the centre of `focus` when one is given. */
export const cropPhoto = async (
  photo: Photo,
  zoom: number,
  random: Random,
  focus?: LabelledBox,
): Promise<Scene> => {
  const {image} = await readPhoto(photo);
  const sidePx =
    (Math.max(image.width, image.height) * SCENE_SIZE_PX) /
    (REFERENCE_PHOTO_SIDE_PX * zoom);
  const stretch = Math.exp(random.sampleJitter(0.2));
  const w = (sidePx * stretch) / image.width;
  const h = sidePx / stretch / image.height;
  const pickStart = (length: number, focusCenter?: number) =>
    focusCenter === undefined || length > 1
      ? random.sampleUniform(0, 1 - length)
      : clamp(
          focusCenter - length * random.sampleUniform(0.2, 0.8),
          0,
          1 - length,
        );
  const region = {
    x: pickStart(w, focus && focus.x + focus.w / 2),
    y: pickStart(h, focus && focus.y + focus.h / 2),
    w,
    h,
  };
  return {
    image: await resampleRegion(image, region, SCENE_SIZE),
    boxes: keepVisibleBoxes(
      photo.boxes.map(box => ({...box, ...toRegionCoordinates(box, region)})),
    ),
  };
};

/** Paint, plaster, wood or tiles under uneven light. */
export const createSurface = (random: Random): Scene => {
  const period = random.sampleUniform(40, 220);
  const slope = random.sampleJitter(0.5);
  const grainPx = random.sampleUniform(1, 4);
  const roughness = random.sampleUniform(0, 0.16);
  const edgeY = random.sampleUniform(0, SCENE_SIZE_PX);
  const edgeShade = random.sampleUniform(0.55, 0.95);
  const textures: ((x: number, y: number) => number)[] = [
    () => 1,
    (x, y) => 1 - roughness * getCellNoise(x / grainPx, y / grainPx),
    (x, y) => (y > edgeY + x * slope ? edgeShade : 1),
    (x, y) => 1 - 0.25 * getCellNoise(x / period, (y + x * slope) / grainPx),
    (x, y) =>
      isOnStripe(x - y * slope, period, 0.97) &&
      isOnStripe(y + x * slope, period, 0.97)
        ? 1
        : edgeShade,
  ];
  const getTexture = random.pickItem(textures);
  const color = random.pickItem([pickWhite, pickWhite, pickWood, pickAnyColor])(
    random,
  );
  const brightness = 255 * random.sampleUniform(0.6, 1.1);
  const [gradientX, gradientY] = [
    random.sampleJitter(0.5),
    random.sampleJitter(0.5),
  ];

  const pixels = new Uint8ClampedArray(SCENE_SIZE_PX ** 2 * 3);
  for (let index = 0; index < SCENE_SIZE_PX ** 2; index++) {
    const x = index % SCENE_SIZE_PX;
    const y = Math.floor(index / SCENE_SIZE_PX);
    const shade =
      brightness *
      getTexture(x, y) *
      (1 +
        gradientX * (x / SCENE_SIZE_PX - 0.5) +
        gradientY * (y / SCENE_SIZE_PX - 0.5));
    color.forEach((albedo, channel) => {
      pixels[index * 3 + channel] = albedo * shade;
    });
  }
  return {
    image: {...SCENE_SIZE, pixels: new Uint8Array(pixels.buffer)},
    boxes: [],
  };
};
