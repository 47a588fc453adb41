import type {Detection} from '../box';
import {createWorkerPool} from '../createWorkerPool';
import type {RgbImage} from '../model/rgbImage';
import type {Analyzer} from './Analyzer';

const WARM_UP_IMAGE = {
  width: 64,
  height: 48,
  pixels: new Uint8Array(64 * 48 * 3),
};

/** Resolves once the model has run, so that a broken installation fails at start-up. */
export const createBuiltInAnalyzer = async (
  threadCount: number,
): Promise<Analyzer> => {
  const pool = createWorkerPool<RgbImage, Detection[]>(
    new URL('./detectorWorker.ts', import.meta.url),
    threadCount,
  );
  await Promise.all(
    Array.from({length: threadCount}, () => pool.run(WARM_UP_IMAGE)),
  );
  return {
    // The abort signal is not passed on: Piscina aborts by terminating the
    // thread, and reloading the model costs more than finishing the frame.
    analyze: image => pool.run(image),
    close: () => pool.close(),
  };
};
