import {Switch, View} from 'react-native';
import {fixedColors, useTheme} from '../../helpers/theme';
import {ListRow} from './ListRow';

interface SwitchRowProps {
  title: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the control, which gives the switch a large touch area. */
export const SwitchRow = ({
  title,
  description,
  value,
  onChange,
}: SwitchRowProps) => {
  const theme = useTheme();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      title={title}
      lines={description === undefined ? [] : [description]}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden pointerEvents="none">
          <Switch
            value={value}
            trackColor={{false: fixedColors.inactiveTab, true: theme.accent}}
            thumbColor={fixedColors.onFill}
          />
        </View>
      }
    />
  );
};
