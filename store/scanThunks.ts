import {applyScanChanges} from '../domain/scans/applyScanChanges';
import type {Scan} from '../domain/scans/scan';
import {getImageFileName} from './scanRepository';
import {
  scansSlice,
  selectOpenScan,
  selectScanSummaries,
  type OpenScan,
} from './scans';
import type {AppThunk} from './store';

const {setSummaries, setLoadFailed, setOpenScan, removeScans} =
  scansSlice.actions;

// A failure loses nothing: the next launch or deletion removes the files.
const deleteUnreferencedFiles =
  (): AppThunk<Promise<void>> =>
  (_dispatch, _getState, {scanRepository}) =>
    scanRepository
      .deleteUnreferencedFiles()
      .catch(error =>
        console.warn('Deleting unreferenced files failed.', error),
      );

export const loadScans =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {scanRepository}) => {
    try {
      dispatch(setSummaries(await scanRepository.loadSummaries()));
    } catch {
      dispatch(setLoadFailed());
      return;
    }
    dispatch(deleteUnreferencedFiles());
  };

/** Loads and validates a scan's details. Resolves to null when they are unreadable. */
export const loadScan =
  (scanId: string): AppThunk<Promise<Scan | null>> =>
  async (dispatch, getState, {scanRepository}) => {
    const getOpenScan = () => selectOpenScan(getState(), scanId)?.scan;
    const scan =
      getOpenScan() ??
      (await scanRepository.loadScan(scanId).catch(() => null));
    if (scan !== null && getOpenScan() === undefined) {
      dispatch(
        setOpenScan({scan, saveStatus: 'saved', unsavedImageBase64: null}),
      );
    }
    return scan;
  };

const writeScan =
  ({scan, unsavedImageBase64}: OpenScan): AppThunk<Promise<void>> =>
  async (dispatch, getState, {scanRepository}) => {
    dispatch(setOpenScan({scan, unsavedImageBase64, saveStatus: 'saving'}));
    const outcome: OpenScan = await scanRepository
      .saveScan(scan, unsavedImageBase64)
      .then(
        () => ({scan, saveStatus: 'saved', unsavedImageBase64: null}),
        () => ({scan, saveStatus: 'failed', unsavedImageBase64}),
      );
    // A later change or a deletion supersedes this outcome.
    if (selectOpenScan(getState(), scan.id)?.scan === scan) {
      dispatch(setOpenScan(outcome));
    }
  };

/** Changes an open scan and saves it. A failure sets its `saveStatus` to `failed`. */
export const saveScan =
  (
    scanId: string,
    changes: Partial<Scan> = {},
    imageBase64?: string,
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const openScan = selectOpenScan(getState(), scanId);
    if (openScan === undefined) {
      return;
    }
    const imageChanges =
      imageBase64 === undefined ? {} : {imagePath: getImageFileName(scanId)};
    await dispatch(
      writeScan({
        ...openScan,
        scan: applyScanChanges(openScan.scan, {...changes, ...imageChanges}),
        unsavedImageBase64: imageBase64 ?? openScan.unsavedImageBase64,
      }),
    );
  };

/** Changes an open scan, and saves it unless it is still running. */
export const updateScan =
  (scanId: string, changes: Partial<Scan>): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const openScan = selectOpenScan(getState(), scanId);
    if (openScan?.saveStatus === 'draft') {
      dispatch(
        setOpenScan({
          ...openScan,
          scan: applyScanChanges(openScan.scan, changes),
        }),
      );
    } else {
      await dispatch(saveScan(scanId, changes));
    }
  };

export const renameScan = (scanId: string, title: string) =>
  updateScan(scanId, {title, isRenamed: true});

export const setUserOwned = (
  scan: Scan,
  deviceId: string,
  isUserOwned: boolean,
) => {
  const otherIds = scan.userOwnedDeviceIds.filter(id => id !== deviceId);
  return updateScan(scan.id, {
    userOwnedDeviceIds: isUserOwned ? [...otherIds, deviceId] : otherIds,
  });
};

/** Rejects, and keeps the scans in History, when the storage fails. */
export const deleteScans =
  (scanIds: string[]): AppThunk<Promise<void>> =>
  async (dispatch, getState, {scanRepository}) => {
    const {openScans} = getState().scans;
    await scanRepository.deleteRecords(scanIds);
    // A location fix that arrived during the deletion has queued a write.
    const rewrittenIds = scanIds.filter(
      id => selectOpenScan(getState(), id)?.scan !== openScans[id]?.scan,
    );
    dispatch(removeScans(scanIds));
    if (rewrittenIds.length > 0) {
      await scanRepository.deleteRecords(rewrittenIds);
    }
    await dispatch(deleteUnreferencedFiles());
  };

export const deleteAllScans =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {scanRepository}) => {
    const storedIds = await scanRepository.listIds();
    const listedIds = selectScanSummaries(getState()).map(({id}) => id);
    await dispatch(deleteScans([...new Set([...storedIds, ...listedIds])]));
  };
