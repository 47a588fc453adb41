import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {RoomCheck} from '../domain/room-check/roomCheck';
import {compareNewestFirst} from '../domain/scans/history';
import type {ScanSummary} from '../domain/scans/scanSummary';
import {selectScanSummaries} from './scans';
import type {RootState} from './store';

/** What the user typed for a report that belongs to no room check. Kept until the app closes. */
interface ReportDraft {
  roomName: string;
  note: string;
}

interface RoomChecksState {
  byId: Record<string, RoomCheck>;
  unreadableIds: string[];
  /** Room checks whose latest write failed. */
  unsavedIds: string[];
  reportDraft: ReportDraft;
}

export const emptyReportDraft: ReportDraft = {roomName: '', note: ''};

const initialState: RoomChecksState = {
  byId: {},
  unreadableIds: [],
  unsavedIds: [],
  reportDraft: emptyReportDraft,
};

export const roomChecksSlice = createSlice({
  name: 'roomChecks',
  initialState,
  reducers: {
    addStoredRoomChecks: (
      state,
      action: PayloadAction<{values: RoomCheck[]; unreadableIds: string[]}>,
    ) => {
      action.payload.values.forEach(roomCheck => {
        state.byId[roomCheck.id] ??= roomCheck;
      });
      state.unreadableIds = action.payload.unreadableIds;
    },
    setRoomCheck: (state, action: PayloadAction<RoomCheck>) => {
      state.byId[action.payload.id] = action.payload;
    },
    setSaveOutcome: (
      state,
      {payload}: PayloadAction<{id: string; isSaved: boolean}>,
    ) => {
      const otherIds = state.unsavedIds.filter(id => id !== payload.id);
      state.unsavedIds = payload.isSaved ? otherIds : [...otherIds, payload.id];
    },
    removeRoomChecks: (state, {payload: ids}: PayloadAction<string[]>) => {
      ids.forEach(id => delete state.byId[id]);
      state.unreadableIds = state.unreadableIds.filter(id => !ids.includes(id));
      state.unsavedIds = state.unsavedIds.filter(id => !ids.includes(id));
    },
    updateReportDraft: (state, action: PayloadAction<Partial<ReportDraft>>) => {
      Object.assign(state.reportDraft, action.payload);
    },
  },
});

/** Every readable room check, newest first. */
export const selectRoomChecks = createSelector(
  (state: RootState) => state.roomChecks.byId,
  byId => Object.values(byId).sort(compareNewestFirst),
);

export const selectRoomCheck = (
  state: RootState,
  roomCheckId: string | undefined,
): RoomCheck | undefined =>
  roomCheckId === undefined ? undefined : state.roomChecks.byId[roomCheckId];

export const selectUnreadableRoomCheckIds = (state: RootState) =>
  state.roomChecks.unreadableIds;

export const selectHasSaveFailed = (state: RootState, roomCheckId: string) =>
  state.roomChecks.unsavedIds.includes(roomCheckId);

export const selectReportDraft = (state: RootState) =>
  state.roomChecks.reportDraft;

const selectScansByRoomCheckId = createSelector(selectScanSummaries, scans => {
  const scansById = new Map<string, ScanSummary[]>();
  for (const scan of scans) {
    if (scan.roomCheckId !== null) {
      const earlierScans = scansById.get(scan.roomCheckId) ?? [];
      scansById.set(scan.roomCheckId, [...earlierScans, scan]);
    }
  }
  return scansById;
});

const noScans: ScanSummary[] = [];

/** The scans that were made as steps of a room check, newest first. */
export const selectRoomCheckScans = (state: RootState, roomCheckId: string) =>
  selectScansByRoomCheckId(state).get(roomCheckId) ?? noScans;
