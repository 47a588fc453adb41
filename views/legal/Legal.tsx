import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Group} from '../../components/lists/Group';
import {Screen} from '../../components/screen/Screen';
import {ScrollBody} from '../../components/screen/ScrollBody';
import {spacing} from '../../helpers/theme';
import type {ScreenParams} from '../../services/Navigator';
import {messages} from './messages';

export const Legal = ({document}: ScreenParams['Legal']) => {
  const {title, sections} = messages[document];
  return (
    <Screen title={title}>
      <ScrollBody>
        <Group>
          {sections.map(({heading, text}) => (
            <View key={heading} style={styles.section}>
              <AppText role="heading" variant="label">
                {heading}
              </AppText>
              <AppText color="textSecondary">{text}</AppText>
            </View>
          ))}
        </Group>
      </ScrollBody>
    </Screen>
  );
};

const styles = StyleSheet.create({section: {padding: spacing.screen, gap: 4}});
