import {FeedbackText} from '../../components/access/FeedbackText';
import {Button} from '../../components/controls/Button';
import {EmptyState} from '../../components/EmptyState';
import {ScrollBody} from '../../components/screen/ScrollBody';
import {useAnnouncement} from '../../helpers/useAnnouncement';
import {messages} from './messages';
import {PaywallLinks} from './PaywallLinks';
import {StatusLine} from './StatusLine';
import type {Checkout} from './useCheckout';

const {title, text, retry} = messages.unavailable;

export const StoreUnavailable = ({
  checkout,
  onRetry,
}: {
  checkout: Checkout;
  onRetry(): void;
}) => {
  useAnnouncement(title);
  return (
    <ScrollBody>
      <EmptyState icon="wifiOff" color="warning" title={title} text={text}>
        <Button label={retry} onPress={onRetry} />
      </EmptyState>
      {checkout.feedback && <FeedbackText {...checkout.feedback} />}
      <StatusLine />
      <PaywallLinks checkout={checkout} />
    </ScrollBody>
  );
};
