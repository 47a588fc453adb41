import {View} from 'react-native';
import {createStylesHook, MIN_TOUCH_SIZE} from '../../helpers/theme';
import {AppText} from '../AppText';
import {Touchable} from './Touchable';

interface ChipGroupProps<Value extends string> {
  /** Read by the screen reader. */
  label: string;
  values: readonly Value[];
  valueLabels: Record<Value, string>;
  selectedValue: Value;
  onSelect(value: Value): void;
}

/** A single choice among a few values. */
export const ChipGroup = <Value extends string>({
  label,
  values,
  valueLabels,
  selectedValue,
  onSelect,
}: ChipGroupProps<Value>) => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {values.map(value => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={styles.touchArea}>
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <AppText
                color={isSelected ? 'onAccent' : 'text'}
                isBold
                isCentered
                style={styles.text}>
                {valueLabels[value]}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createStylesHook(theme => ({
  group: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 8},
  touchArea: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingVertical: 4,
    justifyContent: 'center',
  },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 7.5,
    borderRadius: 999,
    backgroundColor: theme.surfaceRaised,
  },
  selectedChip: {backgroundColor: theme.accent},
  text: {fontSize: 14},
}));
