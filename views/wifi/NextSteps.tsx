import {Group} from '../../components/lists/Group';
import {ListRow} from '../../components/lists/ListRow';
import {useServices} from '../../helpers/services';
import {messages} from './messages';

export const NextSteps = () => {
  const {navigator} = useServices();
  return (
    <Group title={messages.checkNext}>
      <ListRow
        icon="camera"
        title={messages.lens.title}
        lines={[messages.lens.text]}
        onPress={() => navigator.push('Camera', {mode: 'lens'})}
      />
    </Group>
  );
};
