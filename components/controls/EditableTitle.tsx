import {useEffect, useEffectEvent, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  normalizeTitle,
  validateTitle,
  type TitleError,
} from '../../domain/scans/title';
import {isolateDirection} from '../../helpers/format';
import {spacing, useTheme} from '../../helpers/theme';
import {AppText} from '../AppText';
import {messages} from '../messages';
import {Button} from './Button';
import {ButtonRow} from './ButtonRow';
import {IconButton} from './IconButton';
import {TextField} from './TextField';

interface EditableTitleProps {
  title: string;
  onRename(title: string): void;
}

/** A heading with an inline rename field. Put it first, where the keyboard cannot cover it. */
export const EditableTitle = ({title, onRename}: EditableTitleProps) => {
  const theme = useTheme();
  const [input, setInput] = useState<string | null>(null);
  const [error, setError] = useState<TitleError | null>(null);

  const changeInput = (text: string | null) => {
    setInput(text);
    setError(null);
  };

  /** Returns the reason when the input is not a valid title. */
  const saveInput = (): TitleError | null => {
    const newTitle = normalizeTitle(input ?? title);
    const titleError = validateTitle(newTitle);
    if (titleError === null && newTitle !== title) {
      onRename(newTitle);
    }
    return titleError;
  };

  // Leaving the screen keeps a typed name; only Cancel discards it.
  const saveOnUnmount = useEffectEvent(saveInput);
  useEffect(
    () => () => {
      saveOnUnmount();
    },
    [],
  );

  if (input === null) {
    return (
      <View style={styles.heading}>
        <AppText role="heading" variant="title" style={styles.title}>
          {isolateDirection(title)}
        </AppText>
        <IconButton
          icon="edit"
          label={messages.rename}
          color={theme.accent}
          onPress={() => changeInput(title)}
        />
      </View>
    );
  }

  const submitInput = () => {
    const titleError = saveInput();
    setError(titleError);
    if (titleError === null) {
      setInput(null);
    }
  };

  return (
    <View style={styles.form}>
      <TextField
        label={messages.name}
        value={input}
        error={error && messages.titleErrors[error]}
        onChangeText={changeInput}
        onSubmitEditing={submitInput}
        submitBehavior="submit"
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
      />
      <ButtonRow>
        <Button
          label={messages.cancel}
          variant="secondary"
          isCompact
          onPress={() => changeInput(null)}
        />
        <Button label={messages.save} isCompact onPress={submitInput} />
      </ButtonRow>
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'center', gap: 4, paddingLeft: 4},
  title: {flex: 1},
  form: {gap: spacing.betweenCards},
});
