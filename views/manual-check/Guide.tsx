import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/controls/Button';
import {Icon} from '../../components/icons/Icon';
import {Card} from '../../components/lists/Card';
import {Group} from '../../components/lists/Group';
import {Notice} from '../../components/Notice';
import type {ManualStepId} from '../../domain/room-check/steps';
import {useServices} from '../../helpers/services';
import {useTheme} from '../../helpers/theme';
import {StepDrawing} from './drawings/StepDrawing';
import {messages} from './messages';

/** What to look for in one manual step. */
export const Guide = ({stepId}: {stepId: ManualStepId}) => {
  const {device} = useServices();
  const theme = useTheme();
  const {caption, signs, innocentExplanation} = messages.guides[stepId];
  return (
    <>
      <Card style={styles.figure}>
        <StepDrawing stepId={stepId} />
        <AppText variant="label" style={styles.caption}>
          {caption}
        </AppText>
      </Card>
      {stepId === 'hotspot' && (
        <Button
          label={messages.openWifiSettings}
          icon="wifi"
          isCompact
          onPress={() => device.openSystemSettings('wifi')}
        />
      )}
      <Group title={messages.signsTitle}>
        {signs.map(sign => (
          <View key={sign} style={styles.sign}>
            <Icon name="search" color={theme.accent} size={20} />
            <AppText style={styles.signText}>{sign}</AppText>
          </View>
        ))}
      </Group>
      <Notice
        icon="info"
        color="textSecondary"
        title={messages.innocentTitle}
        text={innocentExplanation}
      />
    </>
  );
};

const styles = StyleSheet.create({
  figure: {padding: 0, gap: 0, overflow: 'hidden'},
  caption: {paddingHorizontal: 14, paddingVertical: 12},
  sign: {
    paddingHorizontal: 14,
    paddingVertical: 11,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  signText: {flex: 1},
});
