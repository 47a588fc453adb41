import {createRandom} from '../random';
import {createSurface, type Scene} from './backgrounds';
import {simulateCamera} from './createScene';
import {createSprite, type SpriteLabel} from './createSprite';
import {pasteSprite} from './pasteSprite';

const OBJECT_SIDE = 0.45;

/** One object on a generated surface. It needs no photo, so tests and benchmarks use it. */
export const createWallScene = async (
  label: SpriteLabel,
  seed: string,
): Promise<Scene> => {
  const random = createRandom(seed);
  const sprite = createSprite(label, createSurface(random).image, random);
  const {image, boxes} = await pasteSprite(
    createSurface(random),
    sprite,
    OBJECT_SIDE,
    random,
  );
  return {image: await simulateCamera(image, random), boxes};
};
