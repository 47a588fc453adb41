import {useServices} from '../../helpers/services';
import {useIsScreenVisible} from '../../helpers/screenState';
import {useAnnouncement} from '../../helpers/useAnnouncement';
import {selectHasRenewalCheckFailed} from '../../store/access';
import {useAppSelector} from '../../store/store';
import {AppText} from '../AppText';
import {Button} from '../controls/Button';
import {EmptyState} from '../EmptyState';
import {ScrollBody} from '../screen/ScrollBody';
import {FeedbackText} from './FeedbackText';
import {messages} from './messages';
import {usePassOffer} from './usePassOffer';

const {gate} = messages;

export const AccessGate = () => {
  const {navigator} = useServices();
  const {availableTime, isAdShowing, feedback, watchAd} = usePassOffer();
  const isProUnconfirmed = useAppSelector(selectHasRenewalCheckFailed);
  const reason = isProUnconfirmed ? gate.proUnconfirmed : gate.trialEnded;
  // Every mounted tool has a gate, and only the visible one is announced.
  const isVisible = useIsScreenVisible();
  useAnnouncement(isVisible && feedback === null ? reason.title : null);

  return (
    <ScrollBody>
      <EmptyState icon="lock" {...reason} />
      <Button
        label={messages.goPro}
        onPress={() => navigator.push('Paywall', {})}
      />
      <Button
        label={gate.watchAd}
        variant="secondary"
        icon="play"
        isDisabled={availableTime !== null}
        isBusy={isAdShowing}
        onPress={watchAd}
      />
      {feedback === null ? (
        <AppText variant="detail" color="textSecondary" isCentered>
          {availableTime === null
            ? gate.passAvailable
            : gate.describePassUsed(availableTime)}
        </AppText>
      ) : (
        <FeedbackText {...feedback} />
      )}
    </ScrollBody>
  );
};
