import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {array, number, object, string} from 'yup';
import type {Box} from '../src/box';
import {TRAINED_LABELS} from '../src/labels';

export type LabelledBox = Box & {label: string};
export type Photo = {filePath: string; boxes: LabelledBox[]};

/** Marks a region that counts as neither an object nor background. */
export const IGNORE_LABEL = 'ignore';

export const hasTrainedLabel = (box: LabelledBox): boolean =>
  TRAINED_LABELS.some(label => label === box.label);

const coordinateSchema = number().required();

const annotationsSchema = object({
  images: array(
    object({
      file: string().required(),
      boxes: array(
        object({
          label: string().required(),
          x: coordinateSchema,
          y: coordinateSchema,
          w: coordinateSchema.positive(),
          h: coordinateSchema.positive(),
        }),
      ).required(),
    }),
  )
    .required()
    .min(1),
});

/** Reads the photos that `directory`/boxes.json lists. */
export const readPhotoDirectory = async (
  directory: string,
): Promise<Photo[]> => {
  const {images} = await annotationsSchema.validate(
    JSON.parse(await readFile(path.join(directory, 'boxes.json'), 'utf8')),
  );
  return images.map(({file, boxes}) => ({
    filePath: path.join(directory, file),
    // Every unlabelled region is background already.
    boxes: boxes.filter(({label}) => label !== 'background'),
  }));
};

/** npm runs a workspace's script in the workspace; INIT_CWD is the caller's directory. */
export const resolveArgumentPath = (argument: string): string =>
  path.resolve(process.env.INIT_CWD ?? '.', argument);
