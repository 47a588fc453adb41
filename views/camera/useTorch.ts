import {useEffect, useRef, useState} from 'react';
import {useServices} from '../../helpers/services';

/** A flash takes two changes, so the torch stays under two flashes a second. */
const MIN_TORCH_INTERVAL_MS = 300;

/** Follows `shouldBeOn`, but never sooner than the minimum interval after the last change. */
export const useTorch = (shouldBeOn: boolean): boolean => {
  const {clock} = useServices();
  const [isOn, setIsOn] = useState(false);
  const changeTimeMs = useRef(-Infinity);

  useEffect(() => {
    if (isOn === shouldBeOn) {
      return undefined;
    }
    const elapsedMs = clock.getMonotonicTimeMs() - changeTimeMs.current;
    const applyChange = () => {
      changeTimeMs.current = clock.getMonotonicTimeMs();
      setIsOn(shouldBeOn);
    };
    return elapsedMs >= MIN_TORCH_INTERVAL_MS
      ? applyChange()
      : clock.startTimer(MIN_TORCH_INTERVAL_MS - elapsedMs, applyChange);
  }, [clock, isOn, shouldBeOn]);

  return isOn;
};
