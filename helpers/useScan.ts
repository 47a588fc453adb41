import {useEffect, useState} from 'react';
import {selectOpenScan} from '../store/scans';
import {loadScan} from '../store/scanThunks';
import {useAppDispatch, useAppSelector} from '../store/store';

/** A running or stored scan. After loading, `scan` is null when it is unreadable or deleted. */
export const useScan = (scanId: string) => {
  const dispatch = useAppDispatch();
  const scan = useAppSelector(
    state => selectOpenScan(state, scanId)?.scan ?? null,
  );
  const [loadedScanId, setLoadedScanId] = useState<string | null>(null);

  useEffect(() => {
    dispatch(loadScan(scanId)).then(() => setLoadedScanId(scanId));
  }, [dispatch, scanId]);

  return {scan, isLoading: scan === null && loadedScanId !== scanId};
};
