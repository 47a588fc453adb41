import sharp from 'sharp';
import {toPipeline, toRgbImage, type RgbImage} from '../../src/model/rgbImage';
import {hasTrainedLabel, type Photo} from '../photoDirectory';
import type {Random} from '../random';
import {
  createSurface,
  cropPhoto,
  keepVisibleBoxes,
  mirrorScene,
  type Scene,
} from './backgrounds';
import type {LabelledSprite} from './createSprite';
import {pasteSprite} from './pasteSprite';

export type SceneFactory = (
  photos: Photo[],
  sprites: LabelledSprite[],
  random: Random,
) => Promise<Scene>;

export const pickRealObject = (photos: Photo[], random: Random) =>
  random.pickItem(
    photos.flatMap(photo =>
      photo.boxes.filter(hasTrainedLabel).map(box => ({photo, box})),
    ),
  );

export const createRealObjectScene: SceneFactory = (photos, _, random) => {
  const {photo, box} = pickRealObject(photos, random);
  return cropPhoto(photo, random.sampleLogUniform(0.75, 2.6), random, box);
};

export const createRealRoomScene: SceneFactory = (photos, _, random) =>
  cropPhoto(random.pickItem(photos), random.sampleLogUniform(0.5, 2.5), random);

const createFurnishedRoomScene: SceneFactory = async (
  photos,
  sprites,
  random,
) => {
  let scene = await createRealRoomScene(photos, sprites, random);
  for (let count = random.sampleInteger(2, 5); count > 0; count--) {
    const objectSide = random.sampleLogUniform(0.055, 0.35);
    scene = await pasteSprite(
      scene,
      random.pickItem(sprites),
      objectSide,
      random,
    );
  }
  return scene;
};

const createCloseUpScene: SceneFactory = async (photos, sprites, random) => {
  let scene = random.sampleBoolean(0.55)
    ? createSurface(random)
    : await cropPhoto(
        random.pickItem(photos),
        random.sampleLogUniform(1.5, 6),
        random,
      );
  for (const objectSide of [
    random.sampleUniform(0.3, 0.95),
    random.sampleLogUniform(0.08, 0.45),
    random.sampleLogUniform(0.08, 0.3),
  ]) {
    scene = await pasteSprite(
      scene,
      random.pickItem(sprites),
      objectSide,
      random,
    );
  }
  return scene;
};

/** A factory's share of the scenes is the number of its entries. */
const SCENE_FACTORIES = [
  ...Array<SceneFactory>(2).fill(createRealObjectScene),
  ...Array<SceneFactory>(2).fill(createRealRoomScene),
  ...Array<SceneFactory>(3).fill(createFurnishedRoomScene),
  ...Array<SceneFactory>(3).fill(createCloseUpScene),
];

/** Exposure, white balance, gamma, noise, defocus and JPEG compression. */
export const simulateCamera = async (
  image: RgbImage,
  random: Random,
): Promise<RgbImage> => {
  const exposure = 255 * Math.exp(random.sampleJitter(0.35));
  const gamma = Math.exp(random.sampleJitter(0.4));
  const noiseLevel = random.sampleLogUniform(1, 10);
  const toneCurves = [0, 1, 2].map(() => {
    const gain = exposure * (1 + random.sampleJitter(0.1));
    return Float32Array.from(
      {length: 256},
      (_, v) => gain * (v / 255) ** gamma,
    );
  });
  const pixels = new Uint8ClampedArray(image.pixels).map(
    (value, index) =>
      (toneCurves[index % 3]?.[value] ?? 0) + random.sampleJitter(noiseLevel),
  );
  const jpeg = await toPipeline({
    ...image,
    pixels: new Uint8Array(pixels.buffer),
  })
    .modulate({saturation: random.sampleUniform(0.6, 1.3)})
    .blur(random.sampleBoolean(0.4) && random.sampleUniform(0.5, 1.2))
    .jpeg({quality: random.sampleInteger(50, 92)})
    .toBuffer();
  return toRgbImage(sharp(jpeg));
};

export const finishScene = async (
  {image, boxes}: Scene,
  random: Random,
): Promise<Scene> => {
  const scene = {
    image: await simulateCamera(image, random),
    boxes: keepVisibleBoxes(boxes),
  };
  return random.sampleBoolean(0.5) ? mirrorScene(scene) : scene;
};

export const createScene: SceneFactory = async (photos, sprites, random) =>
  finishScene(
    await random.pickItem(SCENE_FACTORIES)(photos, sprites, random),
    random,
  );
