import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/controls/IconButton';
import {
  MAX_SPIKE_THRESHOLD_UT,
  MIN_SPIKE_THRESHOLD_UT,
} from '../../domain/settings';
import {createStylesHook, radii} from '../../helpers/theme';
import {messages} from './messages';

const STEP_UT = 5;

export const ThresholdRow = ({
  thresholdUt,
  onChange,
}: {
  thresholdUt: number;
  onChange(thresholdUt: number): void;
}) => {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View accessible style={styles.text}>
        <AppText variant="label">{messages.threshold}</AppText>
        <AppText variant="detail" color="textSecondary">
          {messages.thresholdHint}
        </AppText>
      </View>
      <View style={styles.stepper}>
        <IconButton
          icon="subtract"
          label={messages.decreaseThreshold}
          isDisabled={thresholdUt <= MIN_SPIKE_THRESHOLD_UT}
          onPress={() => onChange(thresholdUt - STEP_UT)}
          style={styles.button}
        />
        <AppText
          variant="label"
          isBold
          isCentered
          isTabular
          aria-live="polite"
          style={styles.value}>
          {messages.describeThreshold(thresholdUt)}
        </AppText>
        <IconButton
          icon="add"
          label={messages.increaseThreshold}
          isDisabled={thresholdUt >= MAX_SPIKE_THRESHOLD_UT}
          onPress={() => onChange(thresholdUt + STEP_UT)}
          style={styles.button}
        />
      </View>
    </View>
  );
};

const useStyles = createStylesHook(theme => ({
  row: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
  },
  text: {flexGrow: 1},
  stepper: {flexDirection: 'row', alignItems: 'center'},
  button: {borderRadius: radii.tile, backgroundColor: theme.surfaceRaised},
  value: {minWidth: 64, paddingHorizontal: 6},
}));
