import {readFile, rename, writeFile} from 'node:fs/promises';
import {deserialize, serialize} from 'node:v8';

export const readCacheFile = async <Value>(filePath: string): Promise<Value> =>
  deserialize(await readFile(filePath));

/** The rename keeps an interrupted run from leaving a partial file. */
export const writeCacheFile = async (filePath: string, value: unknown) => {
  await writeFile(`${filePath}.partial`, serialize(value));
  await rename(`${filePath}.partial`, filePath);
};
