import {clamp} from '../../src/box';
import type {TrainedLabel} from '../../src/labels';
import {resampleRegion, toPipeline, toRgbImage} from '../../src/model/rgbImage';
import type {Photo} from '../photoDirectory';
import type {Random} from '../random';
import {readPhoto, SCENE_SIZE_PX, type Scene} from './backgrounds';
import {
  createRealObjectScene,
  createRealRoomScene,
  finishScene,
  pickRealObject,
  type SceneFactory,
} from './createScene';
import type {LabelledSprite} from './createSprite';
import {pasteSprite} from './pasteSprite';
import {SPRITE_SIZE_PX} from './renderSprite';

/** The cut-out's longest side as a fraction of its sprite, and the width of its soft edge. */
const CUTOUT_SIDE = 0.85;
const FEATHER_WIDTH = 0.04;

const cutOutRealObject = async (
  photos: Photo[],
  random: Random,
): Promise<LabelledSprite> => {
  const {photo, box} = pickRealObject(photos, random);
  const {image} = await readPhoto(photo);
  const aspectRatio =
    ((box.w * image.width) / (box.h * image.height)) *
    Math.exp(random.sampleJitter(0.4));
  const w = CUTOUT_SIDE * Math.min(1, aspectRatio);
  const h = CUTOUT_SIDE * Math.min(1, 1 / aspectRatio);
  const region = {
    x: box.x + (box.w - box.w / w) / 2,
    y: box.y + (box.h - box.h / h) / 2,
    w: box.w / w,
    h: box.h / h,
  };
  const crop = await resampleRegion(image, region, {
    width: SPRITE_SIZE_PX,
    height: SPRITE_SIZE_PX,
  });
  const pixels = await toPipeline(crop).ensureAlpha().raw().toBuffer();
  for (let index = 0; index < SPRITE_SIZE_PX ** 2; index++) {
    const distance = Math.max(
      Math.abs((index % SPRITE_SIZE_PX) / SPRITE_SIZE_PX - 0.5) - w / 2,
      Math.abs(index / SPRITE_SIZE_PX ** 2 - 0.5) - h / 2,
    );
    pixels[index * 4 + 3] = 255 * clamp(0.5 - distance / FEATHER_WIDTH, 0, 1);
  }
  return {
    pixels,
    label: box.label as TrainedLabel,
    box: {x: (1 - w) / 2, y: (1 - h) / 2, w, h},
  };
};

/** Real and rendered objects, small, on the walls of another room. */
const createCutoutScene: SceneFactory = async (photos, sprites, random) => {
  let scene = await createRealRoomScene(photos, sprites, random);
  for (const sprite of [
    await cutOutRealObject(photos, random),
    await cutOutRealObject(photos, random),
    random.pickItem(sprites),
    random.pickItem(sprites),
  ]) {
    scene = await pasteSprite(
      scene,
      sprite,
      random.sampleLogUniform(0.06, 0.22),
      random,
    );
  }
  return scene;
};

/** A quarter turn makes a familiar room a new source of background shapes. */
const createRotatedRoomScene: SceneFactory = async (
  photos,
  sprites,
  random,
) => {
  const {image, boxes} = await createRealRoomScene(photos, sprites, random);
  return {
    image: await toRgbImage(toPipeline(image).rotate(90)),
    boxes: boxes.map(({label, x, y, w, h}) => ({
      label,
      x: 1 - y - h,
      y: x,
      w: h,
      h: w,
    })),
  };
};

/** A vertical shear, which resembles a wall seen from one side. */
const shearScene = ({image, boxes}: Scene, slope: number): Scene => {
  const rowLength = SCENE_SIZE_PX * 3;
  const pixels = image.pixels.map((_, offset) => {
    const column = Math.floor((offset % rowLength) / 3);
    const sourceRow = clamp(
      Math.floor(offset / rowLength) - slope * (column - SCENE_SIZE_PX / 2),
      0,
      SCENE_SIZE_PX - 1.001,
    );
    const sourceOffset =
      Math.floor(sourceRow) * rowLength + (offset % rowLength);
    const weight = sourceRow % 1;
    return (
      (1 - weight) * (image.pixels[sourceOffset] ?? 0) +
      weight * (image.pixels[sourceOffset + rowLength] ?? 0)
    );
  });
  return {
    image: {...image, pixels},
    boxes: boxes.map(box => {
      const h = box.h + Math.abs(slope) * box.w;
      const shift = slope * (box.x + box.w / 2 - 0.5);
      return {...box, y: box.y + shift + (box.h - h) / 2, h};
    }),
  };
};

const SCENE_FACTORIES = [
  createRealObjectScene,
  createRealRoomScene,
  createRotatedRoomScene,
  createCutoutScene,
];

/** Varies the few real photos more than `createScene` does, so that the heads cannot memorise them. */
export const createAugmentedScene: SceneFactory = async (
  photos,
  sprites,
  random,
) => {
  const {image, boxes} = shearScene(
    await random.pickItem(SCENE_FACTORIES)(photos, sprites, random),
    random.sampleJitter(0.3),
  );
  const hue = Math.round(random.sampleJitter(random.pickItem([20, 180])));
  return finishScene(
    {image: await toRgbImage(toPipeline(image).modulate({hue})), boxes},
    random,
  );
};
