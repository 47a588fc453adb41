import pLimit from 'p-limit';
import type {KeyValueStorage} from '../services/KeyValueStorage';

export type StoredRecord = Record<string, unknown>;

/** Returns null for a record that is missing, corrupt, invalid or of another schema version. */
const parseRecord = <Value>(
  json: string | null | undefined,
  schemaVersion: number,
  parse: (record: StoredRecord) => Value,
): Value | null => {
  try {
    const record: StoredRecord = JSON.parse(json ?? '');
    return record.schemaVersion === schemaVersion ? parse(record) : null;
  } catch {
    return null;
  }
};

/**
 * Versioned JSON records, one per key `<keyPrefix><id>`. There is no index
 * record, so every change is one atomic write. `parse` throws to reject a
 * record, which then stays in the storage untouched.
 */
export const createRecordStorage = (
  storage: KeyValueStorage,
  {keyPrefix, schemaVersion}: {keyPrefix: string; schemaVersion: number},
) => {
  const listKeys = async () =>
    (await storage.getAllKeys()).filter(key => key.startsWith(keyPrefix));

  return {
    /** Runs operations one at a time, so that a slow write cannot undo a later one. */
    enqueue: pLimit(1),

    readAll: async <Value>(parse: (record: StoredRecord) => Value) => {
      const keys = await listKeys();
      const jsonByKey = await storage.getMany(keys);
      const values: Value[] = [];
      const unreadableIds: string[] = [];
      for (const key of keys) {
        const value = parseRecord(jsonByKey[key], schemaVersion, parse);
        if (value === null) {
          unreadableIds.push(key.slice(keyPrefix.length));
        } else {
          values.push(value);
        }
      }
      return {values, unreadableIds};
    },

    read: async <Value>(id: string, parse: (record: StoredRecord) => Value) =>
      parseRecord(await storage.getItem(keyPrefix + id), schemaVersion, parse),

    write: (id: string, record: object) =>
      storage.setItem(
        keyPrefix + id,
        JSON.stringify({schemaVersion, ...record}),
      ),

    remove: (ids: string[]) =>
      storage.removeMany(ids.map(id => keyPrefix + id)),

    listIds: async () =>
      (await listKeys()).map(key => key.slice(keyPrefix.length)),
  };
};
