import type {TrainedLabel} from '../../src/labels';
import type {RgbImage} from '../../src/model/rgbImage';
import type {Random} from '../random';
import {createCharger} from './objects/charger';
import {createAnalogClock, createDigitalClock} from './objects/clock';
import {DISTRACTOR_FACTORIES} from './objects/distractors';
import {createPictureFrame} from './objects/pictureFrame';
import {createSmokeDetector} from './objects/smokeDetector';
import {createSocket, createVent} from './objects/wallFittings';
import {renderSprite, type Sprite} from './renderSprite';
import type {ObjectFactory} from './solid';

export type SpriteLabel = TrainedLabel | 'distractor';
export type LabelledSprite = Sprite & {label: SpriteLabel};

const OBJECT_FACTORIES: Record<SpriteLabel, ObjectFactory[]> = {
  'smoke detector': [createSmokeDetector],
  charger: [createCharger],
  vent: [createVent],
  'picture frame': [createPictureFrame],
  socket: [createSocket],
  clock: [createAnalogClock, createAnalogClock, createDigitalClock],
  distractor: DISTRACTOR_FACTORIES,
};

export const createSprite = (
  label: SpriteLabel,
  picture: RgbImage,
  random: Random,
): LabelledSprite => ({
  label,
  ...renderSprite(
    random.pickItem(OBJECT_FACTORIES[label])(random, picture),
    random,
  ),
});
