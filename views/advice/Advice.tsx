import {Button} from '../../components/controls/Button';
import {Group} from '../../components/lists/Group';
import {ListRow} from '../../components/lists/ListRow';
import {Screen} from '../../components/screen/Screen';
import {ScrollBody} from '../../components/screen/ScrollBody';
import {useServices} from '../../helpers/services';
import {EmergencyCard} from './EmergencyCard';
import {messages} from './messages';
import {StepNumber} from './StepNumber';

export const Advice = () => {
  const {navigator} = useServices();
  return (
    <Screen title={messages.title}>
      <ScrollBody
        footer={
          <Button
            label={messages.shareScans}
            icon="share"
            variant="secondary"
            onPress={() => navigator.push('Report', {})}
          />
        }>
        <EmergencyCard />
        <Group title={messages.stepsTitle}>
          {messages.steps.map(({title, text}, index) => (
            <ListRow
              key={title}
              leading={<StepNumber value={index + 1} />}
              title={title}
              lines={[text]}
            />
          ))}
        </Group>
      </ScrollBody>
    </Screen>
  );
};
