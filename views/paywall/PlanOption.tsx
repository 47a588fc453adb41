import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/controls/Touchable';
import {createStylesHook, MIN_TOUCH_SIZE, radii} from '../../helpers/theme';
import type {Plan} from '../../services/Billing';
import {messages} from './messages';

interface PlanOptionProps {
  plan: Plan;
  isSelected: boolean;
  isDisabled: boolean;
  /** Omits the plan's description. */
  isCompact: boolean;
  onSelect(): void;
}

export const PlanOption = ({
  plan,
  isSelected,
  isDisabled,
  isCompact,
  onSelect,
}: PlanOptionProps) => {
  const styles = useStyles();
  const {name, detail} = messages.plans[plan.period];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={messages.describePlan(plan)}
      disabled={isDisabled}
      onPress={onSelect}
      style={[styles.option, isCompact && styles.compact]}>
      {isSelected && <View style={styles.selectionBorder} />}
      <View style={[styles.radio, isSelected && styles.selectedRadio]} />
      <View style={styles.columns}>
        <View style={styles.description}>
          <AppText variant="label">{name}</AppText>
          {!isCompact && (
            <AppText variant="detail" color="textSecondary">
              {detail}
            </AppText>
          )}
        </View>
        <AppText variant="label" style={styles.price}>
          {messages.describePrice(plan)}
        </AppText>
      </View>
    </Touchable>
  );
};

const RADIO_SIZE = 22;

const useStyles = createStylesHook(theme => ({
  option: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 16,
    paddingVertical: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.surface,
  },
  compact: {paddingVertical: 12},
  // Drawn over the option's own border, so that selecting it moves nothing.
  selectionBorder: {
    position: 'absolute',
    inset: -1,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: theme.accent,
  },
  radio: {
    width: RADIO_SIZE,
    height: RADIO_SIZE,
    borderRadius: RADIO_SIZE / 2,
    borderWidth: 2,
    borderColor: theme.textSecondary,
  },
  selectedRadio: {borderWidth: 7, borderColor: theme.accent},
  // A long price or large text wraps below the name.
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  description: {maxWidth: '100%', gap: 1},
  price: {maxWidth: '100%'},
}));
