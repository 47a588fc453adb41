import {useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {getPassAvailableTimeMs} from '../../domain/access/pass';
import {getLocalTime} from '../../domain/localTime';
import {useServices} from '../../helpers/services';
import {useAccessSelector} from '../../helpers/useAccessState';
import {selectIsAdShowing} from '../../store/access';
import {watchAdForPass} from '../../store/passThunks';
import {useAppDispatch, useAppSelector} from '../../store/store';
import {messages, type Feedback} from './messages';

export const usePassOffer = () => {
  const {clock} = useServices();
  const dispatch = useAppDispatch();
  const isAdShowing = useAppSelector(selectIsAdShowing);
  const [feedback, setFeedback] = useState<Feedback | null>(null);
  const availableTimeMs = useAccessSelector(({lastPassDate}, timeMs) =>
    getPassAvailableTimeMs(lastPassDate, timeMs, clock),
  );

  const watchAd = async () => {
    setFeedback(null);
    const outcome = await dispatch(watchAdForPass());
    if (outcome === 'earned') {
      // The gate has unmounted by now, so an effect cannot announce this.
      AccessibilityInfo.announceForAccessibility(messages.gate.passGranted);
    } else if (outcome !== 'refused') {
      setFeedback(messages.adFeedback[outcome]);
    }
  };

  return {
    /** The local time, HH:mm, of tomorrow's pass; null while today's is unused. */
    availableTime:
      availableTimeMs === null
        ? null
        : getLocalTime(
            availableTimeMs,
            clock.getUtcOffsetMinutes(availableTimeMs),
          ).time,
    isAdShowing,
    feedback,
    watchAd,
  };
};
