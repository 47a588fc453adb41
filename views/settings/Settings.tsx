import {StyleSheet, View} from 'react-native';
import {AdBanner} from '../../components/access/AdBanner';
import {SubscriptionGroup} from '../../components/access/SubscriptionGroup';
import {ChipGroup} from '../../components/controls/ChipGroup';
import {Group} from '../../components/lists/Group';
import {ListRow} from '../../components/lists/ListRow';
import {SwitchRow} from '../../components/lists/SwitchRow';
import {Screen} from '../../components/screen/Screen';
import {ScrollBody} from '../../components/screen/ScrollBody';
import {appearances} from '../../domain/settings';
import {useServices} from '../../helpers/services';
import {changeSettings, selectSettings} from '../../store/settings';
import {useAppDispatch, useAppSelector} from '../../store/store';
import {DeleteHistoryGroup} from './DeleteHistoryGroup';
import {messages} from './messages';
import {ThresholdRow} from './ThresholdRow';

const legalDocuments = ['disclaimer', 'privacy', 'terms'] as const;

export const Settings = () => {
  const {navigator} = useServices();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);

  return (
    <Screen title={messages.title}>
      <ScrollBody>
        <SubscriptionGroup />
        <AdBanner />
        <Group title={messages.magnetic}>
          <SwitchRow
            title={messages.vibrate}
            value={settings.vibrate}
            onChange={vibrate => dispatch(changeSettings({vibrate}))}
          />
          <ThresholdRow
            thresholdUt={settings.spikeThresholdUt}
            onChange={spikeThresholdUt =>
              dispatch(changeSettings({spikeThresholdUt}))
            }
          />
        </Group>
        <Group title={messages.appearance}>
          <View style={styles.chips}>
            <ChipGroup
              label={messages.appearance}
              values={appearances}
              valueLabels={messages.appearances}
              selectedValue={settings.appearance}
              onSelect={appearance => dispatch(changeSettings({appearance}))}
            />
          </View>
        </Group>
        <Group title={messages.about}>
          <ListRow
            title={messages.advice}
            onPress={() => navigator.push('Advice', {})}
          />
          {legalDocuments.map(document => (
            <ListRow
              key={document}
              title={messages[document]}
              onPress={() => navigator.push('Legal', {document})}
            />
          ))}
          <ListRow
            title={messages.licenses}
            onPress={() => navigator.push('Licenses', {})}
          />
        </Group>
        <DeleteHistoryGroup />
      </ScrollBody>
    </Screen>
  );
};

const styles = StyleSheet.create({
  chips: {paddingHorizontal: 14, paddingVertical: 10},
});
