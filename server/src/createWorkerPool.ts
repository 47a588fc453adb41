import {Piscina} from 'piscina';

/** A fixed pool of threads that call the `runTask` export of a TypeScript module. */
export const createWorkerPool = <Task, Result>(
  moduleUrl: URL,
  threadCount: number,
) =>
  new Piscina<Task, Result>({
    filename: new URL('./workerEntry.js', import.meta.url).href,
    workerData: {moduleUrl: moduleUrl.href},
    minThreads: threadCount,
    maxThreads: threadCount,
  });
