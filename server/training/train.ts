import {createHash} from 'node:crypto';
import {existsSync} from 'node:fs';
import {cp, mkdir, readFile} from 'node:fs/promises';
import {availableParallelism} from 'node:os';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {number} from 'yup';
import {createWorkerPool} from '../src/createWorkerPool';
import {TRAINED_LABELS} from '../src/labels';
import {selectDetections} from '../src/model/selectDetections';
import {
  WEIGHTS_DIRECTORY,
  writeCutoffs,
  type HeadName,
} from '../src/model/weightsFile';
import {readCacheFile} from './cache';
import {chooseCutoffs, type ValidationResult} from './calibration';
import {readPhotoDirectory, resolveArgumentPath} from './photoDirectory';
import {
  FIT_OPTIONS,
  INITIAL_SHARD_COUNT,
  isHeldOut,
  SCENE_SETS,
  SPRITE_SHARD_COUNT,
  type SceneSetName,
} from './recipe';
import {printResults} from './scoring';
import type {Task} from './trainingWorker';

const {positionals, values} = parseArgs({
  allowPositionals: true,
  options: {threads: {type: 'string'}},
});
const [directoryArgument] = positionals;
if (directoryArgument === undefined) {
  console.error('Usage: train PHOTO_DIRECTORY [--threads COUNT]');
  process.exit(2);
}
const threadCount = number()
  .label('--threads')
  .integer()
  .min(1)
  .default(Math.min(4, availableParallelism()))
  .validateSync(values.threads);

const photoDirectory = resolveArgumentPath(directoryArgument);
const photos = await readPhotoDirectory(photoDirectory);
const trainingPhotos = photos.filter((_, index) => !isHeldOut(index));
const validationPhotos = photos.filter((_, index) => isHeldOut(index));

const annotationsHash = createHash('sha256')
  .update(await readFile(path.join(photoDirectory, 'boxes.json')))
  .digest('hex')
  .slice(0, 12);
const getCachePath = (name: string) =>
  path.join(import.meta.dirname, '../../out/training', annotationsHash, name);

const pool = createWorkerPool<Task, void>(
  new URL('./trainingWorker.ts', import.meta.url),
  threadCount,
);

/** Runs the tasks whose output is not cached, and returns every output path. */
const runStage = (title: string, tasks: Task[]): Promise<string[]> => {
  let completedCount = 0;
  return Promise.all(
    tasks.map(async task => {
      const {outputPath} = task;
      if (
        !existsSync(task.kind === 'fit' ? `${outputPath}.json` : outputPath)
      ) {
        await mkdir(path.dirname(outputPath), {recursive: true});
        await pool.run(task);
      }
      console.log(
        `[${Math.round(process.uptime())} s] ${title} ${++completedCount}/${tasks.length}`,
      );
      return outputPath;
    }),
  );
};

const createTasks = (count: number, createTask: (index: number) => Task) =>
  Array.from({length: count}, (_, index) => createTask(index));

const getSpritesPath = (index: number) =>
  getCachePath(`sprites-${index % SPRITE_SHARD_COUNT}`);

const createFitTask = (
  directoryName: string,
  headName: HeadName,
  shardPaths: string[],
): Task => ({
  kind: 'fit',
  headName,
  shardPaths,
  options: FIT_OPTIONS[headName],
  outputPath: getCachePath(`${directoryName}/${headName}`),
});

await runStage(
  'Rendering objects',
  createTasks(SPRITE_SHARD_COUNT, index => ({
    kind: 'sprites',
    photos: trainingPhotos,
    outputPath: getSpritesPath(index),
  })),
);

const initialShardPaths = await runStage(
  'Sampling scenes',
  createTasks(INITIAL_SHARD_COUNT, index => ({
    kind: 'samples',
    sceneSet: 'mixed',
    photos: trainingPhotos,
    spritesPath: getSpritesPath(index),
    outputPath: getCachePath(`initial-${index}`),
  })),
);

const [miningHeadPath] = await runStage('Fitting the mining head', [
  createFitTask('mining', 'proposal', initialShardPaths),
]);

const minedShardPaths = await runStage(
  'Mining hard samples',
  (Object.keys(SCENE_SETS) as SceneSetName[])
    .flatMap(name =>
      Array<SceneSetName>(SCENE_SETS[name].shardCount).fill(name),
    )
    .map((sceneSet, index) => ({
      kind: 'samples',
      sceneSet,
      photos: isHeldOut(index) ? validationPhotos : trainingPhotos,
      spritesPath: getSpritesPath(INITIAL_SHARD_COUNT + index),
      miningHeadPath,
      outputPath: getCachePath(`mined-${index}`),
    })),
);

// The cut-offs come from heads that never saw the held-out photos; the shipped
// heads are fitted the same way on all photos.
const allShardPaths = [...initialShardPaths, ...minedShardPaths];
const trainingShardPaths = [
  ...initialShardPaths,
  ...minedShardPaths.filter((_, index) => !isHeldOut(index)),
];
await runStage('Fitting the heads', [
  createFitTask('final', 'proposal', allShardPaths),
  createFitTask('held-out', 'proposal', trainingShardPaths),
  createFitTask('held-out', 'crop', trainingShardPaths),
  createFitTask('final', 'crop', allShardPaths),
]);

const resultPaths = await runStage(
  'Validating',
  createTasks(threadCount, index => ({
    kind: 'validation',
    photos: validationPhotos.filter(
      (_, photoIndex) => photoIndex % threadCount === index,
    ),
    headsDirectory: getCachePath('held-out'),
    outputPath: getCachePath(`held-out/results-${index}-of-${threadCount}`),
  })),
);
await pool.destroy();

const results = (
  await Promise.all(resultPaths.map(readCacheFile<ValidationResult[]>))
).flat();
const cutoffs = chooseCutoffs(results);
console.log('Cut-offs:', cutoffs);
console.log(`${validationPhotos.length} held-out photos, each also mirrored:`);
printResults(
  results.map(({boxes, detections}) => ({
    boxes,
    detections: selectDetections(detections, cutoffs),
  })),
  TRAINED_LABELS,
);

await cp(getCachePath('final'), WEIGHTS_DIRECTORY, {recursive: true});
await writeCutoffs(WEIGHTS_DIRECTORY, cutoffs);
console.log(`Wrote ${WEIGHTS_DIRECTORY}`);
