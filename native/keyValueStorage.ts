import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../services/KeyValueStorage';

// The library binds each key as an SQL variable, and before Android 12 SQLite
// rejects a statement with more than 999 of them.
const MAX_KEYS_PER_QUERY = 999;

// BackupExclusion.swift and AndroidManifest.xml exclude the database from backups.
const storage = createAsyncStorage('app');

const splitIntoBatches = (keys: string[]): string[][] =>
  Array.from(
    {length: Math.ceil(keys.length / MAX_KEYS_PER_QUERY)},
    (_, index) =>
      keys.slice(index * MAX_KEYS_PER_QUERY, (index + 1) * MAX_KEYS_PER_QUERY),
  );

export const keyValueStorage: KeyValueStorage = {
  getItem: key => storage.getItem(key),
  getAllKeys: () => storage.getAllKeys(),
  setItem: (key, value) => storage.setItem(key, value),
  removeItem: key => storage.removeItem(key),
  getMany: async keys => {
    const values: Record<string, string | null> = {};
    for (const batch of splitIntoBatches(keys)) {
      Object.assign(values, await storage.getMany(batch));
    }
    return values;
  },
  removeMany: async keys => {
    for (const batch of splitIntoBatches(keys)) {
      await storage.removeMany(batch);
    }
  },
};
