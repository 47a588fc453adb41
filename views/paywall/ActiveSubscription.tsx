import {useState} from 'react';
import {FeedbackText} from '../../components/access/FeedbackText';
import type {Feedback} from '../../components/access/messages';
import {Button} from '../../components/controls/Button';
import {EmptyState} from '../../components/EmptyState';
import {ScrollBody} from '../../components/screen/ScrollBody';
import {useServices} from '../../helpers/services';
import {useAnnouncement} from '../../helpers/useAnnouncement';
import {messages} from './messages';
import {PaywallLinks} from './PaywallLinks';

const {title, text, done, manage, manageFailed} = messages.pro;

export const ActiveSubscription = ({feedback}: {feedback: Feedback | null}) => {
  const {billing, device, navigator} = useServices();
  const [hasOpenFailed, setHasOpenFailed] = useState(false);
  useAnnouncement(title);

  const openManagementPage = () => {
    setHasOpenFailed(false);
    device.openUrl(billing.managementUrl).catch(() => setHasOpenFailed(true));
  };

  return (
    <ScrollBody>
      <EmptyState icon="sparkle" title={title} text={text}>
        {feedback && <FeedbackText {...feedback} />}
      </EmptyState>
      {hasOpenFailed && <FeedbackText text={manageFailed} color="warning" />}
      <Button label={done} onPress={navigator.pop} />
      <Button label={manage} variant="secondary" onPress={openManagementPage} />
      <PaywallLinks />
    </ScrollBody>
  );
};
