import {ActivityIndicator} from 'react-native';
import {useServices} from '../../helpers/services';
import {useIsNarrow} from '../../helpers/useIsNarrow';
import {useTheme} from '../../helpers/theme';
import {useAccessSelector, useAccessState} from '../../helpers/useAccessState';
import {useAnnouncement} from '../../helpers/useAnnouncement';
import {useBillingRequest} from '../../helpers/useBillingRequest';
import {
  restorePurchases,
  type RestoreResult,
} from '../../store/subscriptionThunks';
import {AppText} from '../AppText';
import {Group} from '../lists/Group';
import {ListRow} from '../lists/ListRow';
import {describeAccess} from './describeAccess';
import {messages} from './messages';

export const SubscriptionGroup = () => {
  const {navigator} = useServices();
  const theme = useTheme();
  const isNarrow = useIsNarrow();
  const accessState = useAccessState();
  const {title, detail} = useAccessSelector(describeAccess);
  const {result, pendingKind, sendRequest} = useBillingRequest<RestoreResult>();
  const isRestoring = pendingKind !== null;
  const resultText = result && messages.restoreFeedback[result].text;
  const restoreText = isRestoring ? messages.restoring : resultText;
  const actionLabel = accessState === 'pro' ? messages.manage : messages.goPro;
  useAnnouncement(restoreText);

  return (
    <Group>
      <ListRow
        aria-label={`${title}. ${detail}. ${actionLabel}`}
        icon={accessState === 'free' ? 'lock' : 'sparkle'}
        title={title}
        lines={[detail]}
        trailing={
          isNarrow ? undefined : (
            <AppText color="accent" isBold>
              {actionLabel}
            </AppText>
          )
        }
        onPress={() => navigator.push('Paywall', {})}
      />
      <ListRow
        aria-busy={isRestoring}
        title={messages.restorePurchases}
        lines={restoreText === null ? [] : [restoreText]}
        trailing={
          isRestoring ? <ActivityIndicator color={theme.accent} /> : undefined
        }
        onPress={() => sendRequest('restore', restorePurchases())}
      />
    </Group>
  );
};
