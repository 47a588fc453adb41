import {useEffect, useState} from 'react';
import {useServices} from '../../helpers/services';

const TICK_INTERVAL_MS = 1000;

/** The remaining seconds. A second that is interrupted by a pause does not count. */
export const useCountdown = (durationSec: number, isRunning: boolean) => {
  const {clock} = useServices();
  const [remainingSec, setRemainingSec] = useState(durationSec);

  useEffect(
    () =>
      isRunning && remainingSec > 0
        ? clock.startTimer(TICK_INTERVAL_MS, () =>
            setRemainingSec(remainingSec - 1),
          )
        : undefined,
    [clock, isRunning, remainingSec],
  );

  return remainingSec;
};
