import {useState} from 'react';
import {
  findRecentScans,
  limitSelection,
  MAX_SCAN_COUNT,
} from '../../domain/report/selection';
import type {ScanSummary} from '../../domain/scans/scanSummary';
import type {ScreenParams} from '../../services/Navigator';
import {selectRoomCheckScans} from '../../store/roomChecks';
import {selectScanSummaries} from '../../store/scans';
import {useAppSelector} from '../../store/store';

const findPreselectedScans = (
  scans: ScanSummary[],
  {roomCheckId, scanIds}: ScreenParams['Report'],
) => {
  if (scanIds !== undefined) {
    return scans.filter(({id}) => scanIds.includes(id));
  }
  return roomCheckId === undefined ? findRecentScans(scans) : scans;
};

/** The scans on offer, newest first, and the user's choice among them. */
export const useScanSelection = (params: ScreenParams['Report']) => {
  const scans = useAppSelector(state =>
    params.roomCheckId === undefined
      ? selectScanSummaries(state)
      : selectRoomCheckScans(state, params.roomCheckId),
  );
  // Null until the first change, so that the preselection follows scans that are still loading.
  const [chosenIds, setChosenIds] = useState<string[] | null>(null);
  const selectedIds =
    chosenIds ?? limitSelection(findPreselectedScans(scans, params));
  const selectedScans = scans.filter(({id}) => selectedIds.includes(id));

  return {
    scans,
    selectedScans,
    isFull: selectedScans.length >= MAX_SCAN_COUNT,
    toggleScan: (scanId: string) =>
      setChosenIds(
        selectedIds.includes(scanId)
          ? selectedIds.filter(id => id !== scanId)
          : [...selectedIds, scanId],
      ),
  };
};

export type ScanSelection = ReturnType<typeof useScanSelection>;
