import pLimit from 'p-limit';
import {
  applyRoomCheckChanges,
  createRoomCheck,
  type RoomCheck,
  type StepAnswer,
} from '../domain/room-check/roomCheck';
import type {ManualStepId, StepId} from '../domain/room-check/steps';
import {getCurrentPlace} from './locate';
import {createRoomCheckRepository} from './roomCheckRepository';
import {
  emptyReportDraft,
  roomChecksSlice,
  selectRoomCheck,
  selectRoomChecks,
  selectRoomCheckScans,
} from './roomChecks';
import {deleteScans} from './scanThunks';
import type {AppThunk} from './store';

const {
  addStoredRoomChecks,
  setRoomCheck,
  setSaveOutcome,
  removeRoomChecks,
  updateReportDraft,
} = roomChecksSlice.actions;

// Writes and deletions run one at a time, so that a late write cannot restore a deleted record.
const enqueue = pLimit(1);

export const loadRoomChecks =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {keyValueStorage}) => {
    try {
      const repository = createRoomCheckRepository(keyValueStorage);
      dispatch(addStoredRoomChecks(await repository.loadAll()));
    } catch (error) {
      console.warn('Loading the room checks failed.', error);
    }
  };

/** Writes the room check's latest state. Never rejects: a failure sets `selectHasSaveFailed`. */
export const saveRoomCheck =
  (id: string): AppThunk<Promise<void>> =>
  (dispatch, getState, {keyValueStorage}) =>
    enqueue(async () => {
      const roomCheck = selectRoomCheck(getState(), id);
      if (roomCheck !== undefined) {
        const isSaved = await createRoomCheckRepository(keyValueStorage)
          .save(roomCheck)
          .then(
            () => true,
            () => false,
          );
        dispatch(setSaveOutcome({id, isSaved}));
      }
    });

export const updateRoomCheck =
  (id: string, changes: Partial<RoomCheck>): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const roomCheck = selectRoomCheck(getState(), id);
    if (roomCheck !== undefined) {
      dispatch(setRoomCheck(applyRoomCheckChanges(roomCheck, changes)));
      await dispatch(saveRoomCheck(id));
    }
  };

export const renameRoomCheck = (id: string, title: string) =>
  updateRoomCheck(id, {title, isRenamed: true});

export const answerStep = (
  id: string,
  stepId: ManualStepId,
  answer: StepAnswer,
) => updateRoomCheck(id, {answers: {[stepId]: answer}});

export const skipSteps = (id: string, stepIds: StepId[]) =>
  updateRoomCheck(id, {
    answers: Object.fromEntries(stepIds.map(stepId => [stepId, 'skipped'])),
  });

const addPlace =
  (id: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {permissions}) => {
    await permissions.requestPermission('location');
    const place = await dispatch(getCurrentPlace());
    if (place !== null) {
      await dispatch(updateRoomCheck(id, {place}));
    }
  };

/** Returns the new room check's identifier without waiting for the write or the location fix. */
export const startRoomCheck =
  (): AppThunk<string> =>
  (dispatch, _getState, {clock}) => {
    const roomCheck = createRoomCheck(clock);
    dispatch(setRoomCheck(roomCheck));
    dispatch(saveRoomCheck(roomCheck.id));
    dispatch(addPlace(roomCheck.id));
    return roomCheck.id;
  };

/** Leaves their scans in History. Rejects, and keeps the room checks, when the storage fails. */
export const deleteRoomCheckRecords =
  (ids: string[]): AppThunk<Promise<void>> =>
  (dispatch, _getState, {keyValueStorage, sharing}) =>
    enqueue(async () => {
      await sharing.deleteSharedFiles();
      await createRoomCheckRepository(keyValueStorage).deleteRecords(ids);
      dispatch(removeRoomChecks(ids));
    });

/** The scans go first: after a kill or a failure, the room check remains and can be deleted again. */
export const deleteRoomCheckWithScans =
  (id: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const scans = selectRoomCheckScans(getState(), id);
    await dispatch(deleteScans(scans.map(scan => scan.id)));
    await dispatch(deleteRoomCheckRecords([id]));
  };

/** Rejects when the storage fails. */
export const deleteAllRoomChecks =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {keyValueStorage}) => {
    const storedIds =
      await createRoomCheckRepository(keyValueStorage).listIds();
    const listedIds = selectRoomChecks(getState()).map(({id}) => id);
    await dispatch(
      deleteRoomCheckRecords([...new Set([...storedIds, ...listedIds])]),
    );
    dispatch(updateReportDraft(emptyReportDraft));
  };
