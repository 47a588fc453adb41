import {View, type ViewProps} from 'react-native';
import {createStylesHook, radii, spacing} from '../../helpers/theme';

export const Card = ({style, ...viewProps}: ViewProps) => {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
};

const useStyles = createStylesHook(theme => ({
  card: {
    padding: spacing.screen,
    gap: spacing.betweenCards,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.surface,
  },
}));
