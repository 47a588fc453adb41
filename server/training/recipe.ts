import {TRAINED_LABELS} from '../src/labels';
import type {HeadName} from '../src/model/weightsFile';
import type {FitOptions} from './fitHead';
import {createAugmentedScene} from './scenes/createAugmentedScene';
import {createScene} from './scenes/createScene';
import type {SpriteLabel} from './scenes/createSprite';

export const SCENES_PER_SHARD = 100;
export const SPRITES_PER_SHARD = 100;
export const SPRITE_SHARD_COUNT = 24;

/** A label's share of the sprites is the number of its entries. */
export const SPRITE_LABELS: SpriteLabel[] = [
  ...TRAINED_LABELS,
  'picture frame',
  'charger',
  'distractor',
  'distractor',
];

/** Shards of the `mixed` set that fit the head which mines all later shards. */
export const INITIAL_SHARD_COUNT = 30;

/** The mining head scores the rooms that it was fitted on low, so `augmented` lowers `minConfidence`. */
export const SCENE_SETS = {
  mixed: {
    shardCount: 28,
    create: createScene,
    candidateLimits: {maxCount: 7, minConfidence: 0.1},
  },
  augmented: {
    shardCount: 24,
    create: createAugmentedScene,
    candidateLimits: {maxCount: 14, minConfidence: 0.01},
  },
} as const;
export type SceneSetName = keyof typeof SCENE_SETS;

/** Every fourth photo, and every fourth mined shard, is held out for validation. */
export const isHeldOut = (index: number): boolean => index % 4 === 3;

export const FIT_OPTIONS: Record<HeadName, FitOptions> = {
  proposal: {
    hiddenSizes: [192, 96],
    epochCount: 5,
    learningRate: 0.0015,
    weightDecay: 0.05,
    dropoutRate: 0.2,
  },
  crop: {
    hiddenSizes: [128, 64],
    epochCount: 10,
    learningRate: 0.0007,
    weightDecay: 0.3,
    dropoutRate: 0.4,
  },
};
