import {Button} from '../../components/controls/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/screen/Screen';
import {ScrollBody} from '../../components/screen/ScrollBody';
import {messages} from './messages';

export const Recovery = ({onRetry}: {onRetry(): void}) => (
  <Screen title={messages.title}>
    <ScrollBody>
      <EmptyState
        icon="alert"
        color="warning"
        title={messages.headline}
        text={messages.text}>
        <Button label={messages.retry} onPress={onRetry} />
      </EmptyState>
    </ScrollBody>
  </Screen>
);
