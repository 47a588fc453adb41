import {View} from 'react-native';
import {Icon} from '../../components/icons/Icon';
import {toolIcons} from '../../components/icons/toolIcons';
import {ListRow} from '../../components/lists/ListRow';
import {describeVerdict} from '../../components/results/describeVerdict';
import type {ScanSummary} from '../../domain/scans/scanSummary';
import {
  formatShortTime,
  isolateDirection,
  joinWithDots,
} from '../../helpers/format';
import {createStylesHook, radii, useTheme} from '../../helpers/theme';

interface ScanChoiceRowProps {
  scan: ScanSummary;
  isSelected: boolean;
  isDisabled: boolean;
  onToggle(): void;
}

export const ScanChoiceRow = ({
  scan,
  isSelected,
  isDisabled,
  onToggle,
}: ScanChoiceRowProps) => {
  const theme = useTheme();
  const styles = useStyles();
  const {headline, color} = describeVerdict(scan);
  return (
    <ListRow
      accessible
      role="checkbox"
      aria-checked={isSelected}
      aria-disabled={isDisabled}
      icon={toolIcons[scan.tool]}
      iconColor={color === 'text' ? 'textSecondary' : color}
      title={isolateDirection(scan.title)}
      titleLineCount={2}
      lines={[joinWithDots([formatShortTime(scan), headline])]}
      onPress={isDisabled ? undefined : onToggle}
      trailing={
        <View
          style={[
            styles.box,
            isSelected && styles.selected,
            isDisabled && styles.disabled,
          ]}>
          {isSelected && <Icon name="check" color={theme.onAccent} size={18} />}
        </View>
      }
    />
  );
};

const useStyles = createStylesHook(theme => ({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
    borderWidth: 1.5,
    borderColor: theme.textSecondary,
  },
  selected: {borderColor: theme.accent, backgroundColor: theme.accent},
  disabled: {opacity: 0.3},
}));
