import {NativeModules} from 'react-native';

const rows = new Map();

const checkVariableCount = keys => {
  if (keys.length > 999) {
    throw new Error('too many SQL variables');
  }
};

// The library reads its native module on import.
NativeModules.RNAsyncStorage = {
  getValues: async (_databaseName, keys) => {
    checkVariableCount(keys);
    return keys.map(key => ({key, value: rows.get(key) ?? null}));
  },
  removeValues: async (_databaseName, keys) => {
    checkVariableCount(keys);
    keys.forEach(key => rows.delete(key));
  },
};
const {keyValueStorage} = require('./keyValueStorage');

const keys = Array.from({length: 2000}, (_, index) => `scan/${index}`);

beforeEach(() => keys.forEach(key => rows.set(key, `value of ${key}`)));

test("getMany reads more keys than SQLite's variable limit", async () => {
  const values = await keyValueStorage.getMany(keys);

  expect(Object.keys(values)).toHaveLength(2000);
  expect(values['scan/1999']).toBe('value of scan/1999');
});

test("removeMany removes more keys than SQLite's variable limit", async () => {
  await keyValueStorage.removeMany(keys.slice(1));

  expect([...rows.keys()]).toEqual(['scan/0']);
});
