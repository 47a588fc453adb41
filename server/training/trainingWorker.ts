import * as tf from '@tensorflow/tfjs-core';
import path from 'node:path';
import sharp from 'sharp';
import {detectObjects, loadNetworks} from '../src/model/detector';
import {createInput, extractFeatures, loadNanoDet} from '../src/model/nanoDet';
import {predictCells, selectCandidates} from '../src/model/proposalStage';
import {resampleRegion} from '../src/model/rgbImage';
import {readHead, writeHead, type HeadName} from '../src/model/weightsFile';
import {readCacheFile, writeCacheFile} from './cache';
import type {ValidationResult} from './calibration';
import {fitHead, type FitOptions} from './fitHead';
import type {Photo} from './photoDirectory';
import {createRandom, type Random} from './random';
import {
  SCENE_SETS,
  SCENES_PER_SHARD,
  SPRITE_LABELS,
  SPRITES_PER_SHARD,
  type SceneSetName,
} from './recipe';
import {sampleCells, sampleCrops, TILE_SIZE, type Sample} from './samples';
import {cropPhoto, mirrorScene, readPhoto} from './scenes/backgrounds';
import {createSprite, type LabelledSprite} from './scenes/createSprite';

type SpriteTask = {kind: 'sprites'; photos: Photo[]};
type SampleTask = {
  kind: 'samples';
  photos: Photo[];
  sceneSet: SceneSetName;
  spritesPath: string;
  /** A proposal head that selects hard negatives and the crops. */
  miningHeadPath?: string;
};
type FitTask = {
  kind: 'fit';
  headName: HeadName;
  shardPaths: string[];
  options: FitOptions;
};
type ValidationTask = {
  kind: 'validation';
  photos: Photo[];
  headsDirectory: string;
};

export type Task = (SpriteTask | SampleTask | FitTask | ValidationTask) & {
  outputPath: string;
};

type SampleShard = Record<HeadName, Sample[]>;

const FULL_REGION = {x: 0, y: 0, w: 1, h: 1};

sharp.concurrency(1);
const nanoDet = await loadNanoDet();

const renderSprites = async ({photos}: SpriteTask, random: Random) => {
  const sprites: LabelledSprite[] = [];
  while (sprites.length < SPRITES_PER_SHARD) {
    const zoom = random.sampleLogUniform(0.8, 3);
    const {image} = await cropPhoto(random.pickItem(photos), zoom, random);
    sprites.push(createSprite(random.pickItem(SPRITE_LABELS), image, random));
  }
  return sprites;
};

const collectSamples = async (task: SampleTask, random: Random) => {
  const sprites = await readCacheFile<LabelledSprite[]>(task.spritesPath);
  const head = task.miningHeadPath && (await readHead(task.miningHeadPath));
  const {create, candidateLimits} = SCENE_SETS[task.sceneSet];
  const shard: SampleShard = {proposal: [], crop: []};
  for (let count = 0; count < SCENES_PER_SHARD; count++) {
    const scene = await create(task.photos, sprites, random);
    const tile = await resampleRegion(scene.image, FULL_REGION, TILE_SIZE);
    const maps = tf.tidy(() => extractFeatures(nanoDet, createInput(tile)));
    const predictions = head ? predictCells(head, maps, TILE_SIZE) : [];
    shard.proposal.push(...sampleCells(maps, scene.boxes, predictions, random));
    tf.dispose(maps);
    if (head) {
      const proposals = selectCandidates(predictions, candidateLimits);
      shard.crop.push(
        ...(await sampleCrops(nanoDet, scene, proposals, random)),
      );
    }
  }
  tf.dispose(head);
  return shard;
};

const trainHead = async (task: FitTask, name: string, random: Random) => {
  const sampleGroups: Sample[][] = [];
  for (const shardPath of task.shardPaths) {
    const shard = await readCacheFile<SampleShard>(shardPath);
    // Deserialised arrays are views of the whole file; copies let it be freed.
    sampleGroups.push(
      shard[task.headName].map(sample => ({
        ...sample,
        features: sample.features.slice(),
      })),
    );
  }
  const samples = sampleGroups.flat();
  return fitHead(samples, task.options, random, (epochNumber, meanLoss) =>
    console.log(
      `  ${name}: ${samples.length} samples, epoch ${epochNumber}/${task.options.epochCount}, loss ${meanLoss.toFixed(4)}`,
    ),
  );
};

/** Each photo also runs mirrored, which steadies the counts of a small set. */
const validateHeads = async ({photos, headsDirectory}: ValidationTask) => {
  const networks = await loadNetworks(headsDirectory);
  const results: ValidationResult[] = [];
  for (const photo of photos) {
    const scene = await readPhoto(photo);
    for (const {image, boxes} of [scene, await mirrorScene(scene)]) {
      results.push({boxes, detections: await detectObjects(networks, image)});
    }
  }
  return results;
};

/** The output's file name is the seed, so results do not depend on scheduling. */
export const runTask = async (task: Task): Promise<void> => {
  const {outputPath} = task;
  const name = path.basename(outputPath);
  const random = createRandom(name);
  switch (task.kind) {
    case 'sprites':
      return writeCacheFile(outputPath, await renderSprites(task, random));
    case 'samples':
      return writeCacheFile(outputPath, await collectSamples(task, random));
    case 'fit':
      return writeHead(outputPath, await trainHead(task, name, random));
    case 'validation':
      return writeCacheFile(outputPath, await validateHeads(task));
  }
};
