import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {compareNewestFirst} from '../domain/scans/history';
import type {Scan} from '../domain/scans/scan';
import type {ScanSummary} from '../domain/scans/scanSummary';
import type {RootState} from './store';

/** A `draft` is still running and is not in History. */
export type SaveStatus = 'draft' | 'saving' | 'saved' | 'failed';

/** A scan that was made or opened since launch, with its details. */
export interface OpenScan {
  scan: Scan;
  saveStatus: SaveStatus;
  /** Held until it has been written, so that a failed save can be retried. */
  unsavedImageBase64: string | null;
}

interface ScansState {
  loadStatus: 'loading' | 'loaded' | 'failed';
  /** As read at launch. An entry of `openScans` takes precedence. */
  storedSummaries: ScanSummary[];
  unreadableIds: string[];
  openScans: Record<string, OpenScan>;
}

const initialState: ScansState = {
  loadStatus: 'loading',
  storedSummaries: [],
  unreadableIds: [],
  openScans: {},
};

export const scansSlice = createSlice({
  name: 'scans',
  initialState,
  reducers: {
    setSummaries: (
      state,
      action: PayloadAction<{values: ScanSummary[]; unreadableIds: string[]}>,
    ) => {
      state.loadStatus = 'loaded';
      state.storedSummaries = action.payload.values;
      state.unreadableIds = action.payload.unreadableIds;
    },
    setLoadFailed: state => {
      state.loadStatus = 'failed';
    },
    setOpenScan: (state, action: PayloadAction<OpenScan>) => {
      state.openScans[action.payload.scan.id] = action.payload;
    },
    removeScans: (state, action: PayloadAction<string[]>) => {
      const removedIds = new Set(action.payload);
      state.storedSummaries = state.storedSummaries.filter(
        ({id}) => !removedIds.has(id),
      );
      state.unreadableIds = state.unreadableIds.filter(
        id => !removedIds.has(id),
      );
      removedIds.forEach(id => delete state.openScans[id]);
    },
  },
});

export const selectScansLoadStatus = (state: RootState) =>
  state.scans.loadStatus;

export const selectUnreadableScanIds = (state: RootState) =>
  state.scans.unreadableIds;

export const selectOpenScan = (
  state: RootState,
  scanId: string | null,
): OpenScan | undefined =>
  scanId === null ? undefined : state.scans.openScans[scanId];

// Returns the same array while only a draft changes, so that a running scan does not re-render History.
const selectFinishedScans = createSelector(
  (state: RootState) => state.scans.openScans,
  openScans =>
    Object.values(openScans)
      .filter(({saveStatus}) => saveStatus !== 'draft')
      .map(({scan}) => scan),
  {memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

/** Every finished scan, newest first. */
export const selectScanSummaries = createSelector(
  (state: RootState) => state.scans.storedSummaries,
  selectFinishedScans,
  (storedSummaries, finishedScans): ScanSummary[] => {
    const openIds = new Set(finishedScans.map(({id}) => id));
    return [
      ...finishedScans,
      ...storedSummaries.filter(({id}) => !openIds.has(id)),
    ].sort(compareNewestFirst);
  },
);
