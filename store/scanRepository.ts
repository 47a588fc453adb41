import {parseScan, type Scan} from '../domain/scans/scan';
import {parseScanSummary} from '../domain/scans/scanSummary';
import type {Services} from '../services/Services';
import {createRecordStorage} from './recordStorage';

export const getImageFileName = (scanId: string) => `${scanId}.jpg`;

/**
 * An image is written before its record and deleted after it. A kill between
 * the two leaves only an unreferenced file, which `deleteUnreferencedFiles` removes.
 */
export const createScanRepository = ({
  keyValueStorage,
  imageStorage,
  sharing,
}: Pick<Services, 'keyValueStorage' | 'imageStorage' | 'sharing'>) => {
  const records = createRecordStorage(keyValueStorage, {
    keyPrefix: 'scan:',
    schemaVersion: 1,
  });

  return {
    loadSummaries: () =>
      records.enqueue(() =>
        records.readAll(({summary}) => parseScanSummary(summary)),
      ),

    /** Resolves to null when the record is missing or unreadable. */
    loadScan: (id: string) =>
      records.enqueue(() => records.read(id, parseScan)),

    saveScan: (scan: Scan, imageBase64: string | null = null) =>
      records.enqueue(async () => {
        if (imageBase64 !== null) {
          await imageStorage.writeImage(getImageFileName(scan.id), imageBase64);
        }
        const {result, userOwnedDeviceIds, ...summary} = scan;
        await records.write(scan.id, {summary, result, userOwnedDeviceIds});
      }),

    deleteRecords: (ids: string[]) =>
      records.enqueue(() => records.remove(ids)),

    listIds: () => records.enqueue(records.listIds),

    /** Deletes images without a record, and every shared copy. */
    deleteUnreferencedFiles: () =>
      records.enqueue(async () => {
        const referencedNames = new Set(
          (await records.listIds()).map(getImageFileName),
        );
        const fileNames = await imageStorage.listFileNames();
        await Promise.all([
          ...fileNames
            .filter(name => !referencedNames.has(name))
            .map(name => imageStorage.deleteImage(name)),
          sharing.deleteSharedFiles(),
        ]);
      }),
  };
};

export type ScanRepository = ReturnType<typeof createScanRepository>;
