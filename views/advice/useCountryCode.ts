import {useEffect, useState} from 'react';
import {HOUR_MS} from '../../domain/durations';
import {useServices} from '../../helpers/services';
import {getCurrentPlace} from '../../store/locate';
import {selectScanSummaries} from '../../store/scans';
import {useAppDispatch, useAppSelector} from '../../store/store';

/** An older scan may be from the previous country of a journey. */
const MAX_SCAN_AGE_MS = 3 * HOUR_MS;

/** The user's choice, else a new fix, else a recent scan's country. The choice is not stored, since it would go stale. */
export const useCountryCode = () => {
  const {clock} = useServices();
  const dispatch = useAppDispatch();
  const [selectedCode, selectCountry] = useState<string | null>(null);
  const [locatedCode, setLocatedCode] = useState<string | null>(null);
  const latestLocatedScan = useAppSelector(state =>
    selectScanSummaries(state).find(({place}) => place?.countryCode),
  );

  useEffect(() => {
    dispatch(getCurrentPlace()).then(place =>
      setLocatedCode(place?.countryCode ?? null),
    );
  }, [dispatch]);

  const isRecent =
    latestLocatedScan !== undefined &&
    clock.getTimeMs() - Date.parse(latestLocatedScan.startedAt) <
      MAX_SCAN_AGE_MS;
  const recentCode = isRecent ? latestLocatedScan.place?.countryCode : null;
  return {
    countryCode: selectedCode ?? locatedCode ?? recentCode ?? null,
    selectCountry,
  };
};
