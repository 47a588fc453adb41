import {useEffect, useState} from 'react';
import {useIsScreenVisible} from '../../helpers/screenState';
import {useServices} from '../../helpers/services';
import {useAccessState} from '../../helpers/useAccessState';
import {useCountdown} from './useCountdown';

export const PROMOTION_DURATION_SEC = 15;

/** Counts only while the ad is on screen. The first call of `onClose` decides the outcome. */
export const usePromotion = (onClose: (isCompleted: boolean) => void) => {
  const {navigator} = useServices();
  const isVisible = useIsScreenVisible();
  const isPro = useAccessState() === 'pro';
  const [isDismissed, setIsDismissed] = useState(false);
  const isInterrupted = isDismissed || isPro;
  const remainingSec = useCountdown(
    PROMOTION_DURATION_SEC,
    isVisible && !isInterrupted,
  );
  const isCompleted = remainingSec === 0;
  const hasEnded = isCompleted || isInterrupted;

  useEffect(() => {
    if (isCompleted) {
      onClose(true);
    }
  }, [isCompleted, onClose]);

  // `pop` removes the top screen, which must not be the paywall above this one.
  useEffect(() => {
    if (hasEnded && isVisible) {
      navigator.pop();
    }
  }, [hasEnded, isVisible, navigator]);

  // Android's back button and iOS's back gesture only unmount the screen.
  useEffect(() => () => onClose(false), [onClose]);

  return {remainingSec, isVisible, dismiss: () => setIsDismissed(true)};
};
