import {mkdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import {parseArgs} from 'node:util';
import sharp from 'sharp';
import {createBuiltInAnalyzer} from '../src/analyzers/builtInAnalyzer';
import type {Detection} from '../src/box';
import {createServer} from '../src/http/createServer';
import {ANALYSIS_SIDE_PX} from '../src/http/decodeFrame';
import {TRAINED_LABELS} from '../src/labels';
import {parseSettings} from '../src/settings';
import {
  readPhotoDirectory,
  resolveArgumentPath,
  type Photo,
} from './photoDirectory';
import {readPhoto} from './scenes/backgrounds';
import {matchDetections, printResults, type PhotoResult} from './scoring';
import {writeAnnotatedImage} from './writeAnnotatedImage';

const APP_JPEG_QUALITY = 70;

/** A photo larger than the app's frame is reduced as the app reduces it. */
const readFrame = async (filePath: string) => {
  const {width, height} = await sharp(filePath).metadata();
  return Math.max(width, height) <= ANALYSIS_SIDE_PX
    ? readFile(filePath)
    : sharp(filePath)
        .autoOrient()
        .resize(ANALYSIS_SIDE_PX, ANALYSIS_SIDE_PX, {fit: 'inside'})
        .jpeg({quality: APP_JPEG_QUALITY})
        .toBuffer();
};

const analyzePhoto = async (
  url: string,
  photo: Photo,
): Promise<Detection[]> => {
  const response = await fetch(new URL('/analyze', url), {
    method: 'POST',
    headers: {'content-type': 'image/jpeg'},
    body: new Uint8Array(await readFrame(photo.filePath)),
  });
  if (!response.ok) {
    throw new Error(
      `POST /analyze returned ${response.status} for ${photo.filePath}: ${await response.text()}`,
    );
  }
  return (await response.json()).boxes;
};

const writeResultImage = async (
  outputDirectory: string,
  photo: Photo,
  detections: Detection[],
) => {
  const scoredDetections = matchDetections(detections, photo.boxes);
  const {dir, base} = path.parse(photo.filePath);
  await mkdir(outputDirectory, {recursive: true});
  await writeAnnotatedImage(
    path.join(outputDirectory, `${path.basename(dir)}-${base}`),
    (await readPhoto(photo)).image,
    {
      yellow: photo.boxes,
      lime: scoredDetections.filter(({isCorrect}) => isCorrect),
      red: scoredDetections.filter(({isCorrect}) => !isCorrect),
    },
  );
};

const startLocalServer = async () => {
  const settings = parseSettings({
    LOG_LEVEL: 'error',
    RATE_LIMIT_PER_MINUTE: '10000',
  });
  const server = await createServer(settings, await createBuiltInAnalyzer(1));
  return {
    url: await server.listen({host: settings.HOST, port: 0}),
    close: () => server.close(),
  };
};

const {positionals, values} = parseArgs({
  allowPositionals: true,
  options: {url: {type: 'string'}, 'output-directory': {type: 'string'}},
});
if (positionals.length === 0) {
  console.error(
    'Usage: evaluate PHOTO_DIRECTORY... [--url BACKEND_URL] [--output-directory DIRECTORY]',
  );
  process.exit(2);
}

const photos = await Promise.all(
  positionals.map(resolveArgumentPath).map(readPhotoDirectory),
);
const backend = values.url
  ? {url: values.url, close: undefined}
  : await startLocalServer();
const outputDirectory = values['output-directory'];

const results: PhotoResult[] = [];
for (const photo of photos.flat()) {
  const detections = await analyzePhoto(backend.url, photo);
  results.push({boxes: photo.boxes, detections});
  if (outputDirectory) {
    await writeResultImage(
      resolveArgumentPath(outputDirectory),
      photo,
      detections,
    );
  }
}
await backend.close?.();

console.log(`${results.length} photos:`);
printResults(results, TRAINED_LABELS);
