import {createScan} from '../domain/scans/createScan';
import type {Scan} from '../domain/scans/scan';
import type {ScanResult} from '../domain/scans/scanResult';
import {readAccessState} from './access';
import {getCurrentPlace} from './locate';
import {scansSlice} from './scans';
import {saveScan, updateScan} from './scanThunks';
import type {AppThunk} from './store';

export interface ScanRequest {
  /** The tool's empty result. */
  result: ScanResult;
  roomCheckId?: string;
  /** Settles the tool's own prompts before the scan is timed; false cancels the start. */
  requestPermissions?: () => Promise<boolean>;
}

export type ScanOutcome = Partial<
  Pick<Scan, 'result' | 'status' | 'limitations'>
> & {imageBase64?: string};

/** After `finish` or `discard`, further calls have no effect. */
export interface RunningScan {
  id: string;
  updateResult(result: ScanResult): void;
  /** Saves the scan. Never rejects: a failure sets its `saveStatus` to `failed`. */
  finish(outcome: ScanOutcome): Promise<void>;
  discard(): void;
}

const {setOpenScan, removeScans} = scansSlice.actions;

const openDraft =
  (scan: Scan): AppThunk<RunningScan> =>
  (dispatch, _getState, {clock, device}) => {
    const startMs = clock.getMonotonicTimeMs();
    const releaseWakeLock = device.acquireWakeLock();
    let isRunning = true;
    const stopRunning = () => {
      isRunning = false;
      releaseWakeLock();
    };
    dispatch(
      setOpenScan({scan, saveStatus: 'draft', unsavedImageBase64: null}),
    );

    return {
      id: scan.id,
      updateResult: result => {
        if (isRunning) {
          dispatch(updateScan(scan.id, {result}));
        }
      },
      finish: async ({imageBase64, ...changes}) => {
        if (isRunning) {
          stopRunning();
          const durationSec =
            Math.round(clock.getMonotonicTimeMs() - startMs) / 1000;
          await dispatch(
            saveScan(scan.id, {...changes, durationSec}, imageBase64),
          );
        }
      },
      discard: () => {
        if (isRunning) {
          stopRunning();
          dispatch(removeScans([scan.id]));
        }
      },
    };
  };

const addPlace =
  (scanId: string): AppThunk<Promise<void>> =>
  async dispatch => {
    const place = await dispatch(getCurrentPlace());
    if (place !== null) {
      await dispatch(updateScan(scanId, {place}));
    }
  };

/** The life cycle that all tools share. Resolves to null without access or the tool's permission. */
export const startScan =
  ({
    result,
    roomCheckId,
    requestPermissions,
  }: ScanRequest): AppThunk<Promise<RunningScan | null>> =>
  async (dispatch, _getState, {clock, network, permissions}) => {
    if (dispatch(readAccessState()) === 'free') {
      return null;
    }
    if (requestPermissions && !(await requestPermissions())) {
      return null;
    }
    await permissions.requestPermission('location');
    const connection = await network.getWifiConnection();
    const scan = createScan(clock, {
      result,
      networkName: connection?.ssid ?? null,
      roomCheckId: roomCheckId ?? null,
    });
    const runningScan = dispatch(openDraft(scan));
    // Not awaited: the fix must not delay the scan, and may arrive after it was saved.
    dispatch(addPlace(scan.id));
    return runningScan;
  };
