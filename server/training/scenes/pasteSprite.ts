import sharp, {type OverlayOptions} from 'sharp';
import {clipBox, getIntersectionArea, type Box} from '../../src/box';
import {
  fromRegionCoordinates,
  toPipeline,
  toPixelRectangle,
  toRegionCoordinates,
  toRgbImage,
  type RgbImage,
} from '../../src/model/rgbImage';
import type {Random} from '../random';
import {SCENE_SIZE, SCENE_SIZE_PX, type Scene} from './backgrounds';
import type {Color} from './colors';
import type {LabelledSprite} from './createSprite';
import {SPRITE_SIZE_PX} from './renderSprite';

const POSITION_ATTEMPT_COUNT = 14;
const CABLE_PROBABILITIES: Record<string, number> = {
  charger: 0.4,
  distractor: 0.1,
};

const measureRegion = ({pixels, ...size}: RgbImage, region: Box) => {
  const {left, top, width, height} = toPixelRectangle(clipBox(region), size);
  const meanColor: Color = [0, 0, 0];
  let meanSquare = 0;
  for (let row = top; row < top + height; row++) {
    for (let column = left; column < left + width; column++) {
      const offset = (row * size.width + column) * 3;
      meanColor[0] += (pixels[offset] ?? 0) / (width * height);
      meanColor[1] += (pixels[offset + 1] ?? 0) / (width * height);
      meanColor[2] += (pixels[offset + 2] ?? 0) / (width * height);
      meanSquare += (pixels[offset + 1] ?? 0) ** 2 / (width * height);
    }
  }
  const variance = meanSquare - meanColor[1] ** 2;
  // The offset penalises black regions, where an object would be invisible.
  return {meanColor, roughness: (variance + 60) / (meanColor[1] + 1) ** 2};
};

/** The most uniform of several free regions, since fittings sit on bare walls. */
const findFreeRegion = (
  scene: Scene,
  sprite: LabelledSprite,
  side: number,
  random: Random,
) =>
  Array.from({length: side > 0.5 ? 2 : POSITION_ATTEMPT_COUNT}, () => {
    const pickStart = (start: number, length: number) =>
      random.sampleUniform(-0.02, 1.02 - length * side) - start * side;
    const x = pickStart(sprite.box.x, sprite.box.w);
    const y = pickStart(sprite.box.y, sprite.box.h);
    return {x, y, w: side, h: side};
  })
    .filter(region =>
      scene.boxes.every(
        box =>
          getIntersectionArea(
            box,
            fromRegionCoordinates(sprite.box, region),
          ) === 0,
      ),
    )
    .map(region => ({region, ...measureRegion(scene.image, region)}))
    .sort((a, b) => a.roughness - b.roughness)[0];

const createCable = (box: Box, random: Random): OverlayOptions => {
  const x = box.x + box.w / 2;
  const y = box.y + box.h / 2;
  const curve = [0.5, 0.8, 1.4].map(
    reach =>
      `${x + random.sampleJitter(reach)} ${y + reach * random.sampleUniform(0, 1)}`,
  );
  const stroke = random.pickItem(['#151515', '#d8d8d4']);
  return {
    input: Buffer.from(
      `<svg width="${SCENE_SIZE_PX}" height="${SCENE_SIZE_PX}" viewBox="0 0 1 1">
        <path d="M ${x} ${y} C ${curve.join(' ')}" fill="none" stroke="${stroke}" stroke-width="${box.w * 0.06}"/>
      </svg>`,
    ),
  };
};

/** Gains that give the sprite the brightness and part of the cast of its surroundings. */
const getChannelGains = (meanColor: Color, random: Random): number[] => {
  const peak = Math.max(...meanColor, 1);
  const exposure = Math.min(
    1.1,
    (0.4 + (0.7 * peak) / 255) * random.sampleUniform(0.9, 1.3),
  );
  const castStrength = random.sampleUniform(0.1, 0.6);
  return meanColor.map(
    mean => exposure * (1 - castStrength * (1 - mean / peak)),
  );
};

/** `objectSide` is the object's longest side as a fraction of the scene. */
export const pasteSprite = async (
  scene: Scene,
  sprite: LabelledSprite,
  objectSide: number,
  random: Random,
): Promise<Scene> => {
  const side = objectSide / Math.max(sprite.box.w, sprite.box.h);
  const placement = findFreeRegion(scene, sprite, side, random);
  if (!placement) {
    return scene;
  }
  const {region, meanColor} = placement;
  const box = fromRegionCoordinates(sprite.box, region);
  const spriteSize = {width: SPRITE_SIZE_PX, height: SPRITE_SIZE_PX};
  const {left, top, width, height} = toPixelRectangle(
    clipBox(region),
    SCENE_SIZE,
  );
  const input = await sharp(sprite.pixels, {raw: {...spriteSize, channels: 4}})
    .extract(
      toPixelRectangle(
        toRegionCoordinates(clipBox(region), region),
        spriteSize,
      ),
    )
    .resize(width, height, {fit: 'fill', kernel: 'mitchell'})
    // The ray marcher does not antialias, which shows at this magnification.
    .blur(side > 0.5 && side)
    .linear(getChannelGains(meanColor, random), [4, 4, 4])
    .raw()
    .toBuffer();
  const hasCable = random.sampleBoolean(CABLE_PROBABILITIES[sprite.label] ?? 0);
  return {
    image: await toRgbImage(
      sharp(
        await toPipeline(scene.image)
          .composite([
            ...(hasCable ? [createCable(box, random)] : []),
            {input, raw: {width, height, channels: 4}, left, top},
          ])
          .raw()
          .toBuffer(),
        {raw: {...SCENE_SIZE, channels: 4}},
      ),
    ),
    boxes: [...scene.boxes, {...box, label: sprite.label}],
  };
};
