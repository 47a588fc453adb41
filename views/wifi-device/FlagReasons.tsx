import {Group} from '../../components/lists/Group';
import {ListRow} from '../../components/lists/ListRow';
import {
  describeFlagReason,
  isStreamReason,
} from '../../components/results/wifi/describeDevice';
import type {NetworkDevice} from '../../domain/wifi/networkDevice';
import {messages} from './messages';

export const FlagReasons = ({device}: {device: NetworkDevice}) => (
  <Group title={messages.whyFlagged}>
    {device.evidence.map((reason, index) => {
      const {title, text, innocentExplanation} = describeFlagReason(
        device,
        reason,
      );
      return (
        <ListRow
          key={index}
          icon={isStreamReason(reason) ? 'play' : 'video'}
          iconColor="danger"
          title={title}
          lines={[`${text} ${innocentExplanation}`]}
        />
      );
    })}
  </Group>
);
