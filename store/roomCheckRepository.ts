import {parseRoomCheck, type RoomCheck} from '../domain/room-check/roomCheck';
import type {KeyValueStorage} from '../services/KeyValueStorage';
import {createRecordStorage} from './recordStorage';

export const createRoomCheckRepository = (storage: KeyValueStorage) => {
  const records = createRecordStorage(storage, {
    keyPrefix: 'roomCheck:',
    schemaVersion: 1,
  });
  return {
    loadAll: () => records.readAll(({roomCheck}) => parseRoomCheck(roomCheck)),
    save: (roomCheck: RoomCheck) => records.write(roomCheck.id, {roomCheck}),
    deleteRecords: records.remove,
    listIds: records.listIds,
  };
};
