import {useAnnouncement} from '../../helpers/useAnnouncement';
import {AppText} from '../AppText';
import type {Feedback} from './messages';

/** The outcome of an ad, a purchase or a restore, which is also announced. */
export const FeedbackText = ({text, color}: Feedback) => {
  useAnnouncement(text);
  return (
    <AppText role="alert" variant="detail" color={color} isCentered>
      {text}
    </AppText>
  );
};
