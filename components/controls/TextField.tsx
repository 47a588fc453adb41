import {TextInput, View, type TextInputProps} from 'react-native';
import {createStylesHook, radii, useTheme} from '../../helpers/theme';
import {useAnnouncement} from '../../helpers/useAnnouncement';
import {AppText} from '../AppText';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string | null;
}

export const TextField = ({
  label,
  error = null,
  ...inputProps
}: TextFieldProps) => {
  const theme = useTheme();
  const styles = useStyles();
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <AppText variant="detail" color="textSecondary" isBold aria-hidden>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={theme.textSecondary}
        selectionColor={theme.accent}
        {...inputProps}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          error !== null && styles.invalid,
        ]}
      />
      {error !== null && (
        <AppText variant="detail" color="danger">
          {error}
        </AppText>
      )}
    </View>
  );
};

const useStyles = createStylesHook(theme => ({
  field: {gap: 6},
  input: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.surface,
    color: theme.text,
    fontSize: 16,
  },
  multiline: {minHeight: 104, textAlignVertical: 'top'},
  invalid: {borderColor: theme.danger},
}));
