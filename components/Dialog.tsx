import {useState} from 'react';
import {Modal, ScrollView, StyleSheet, View} from 'react-native';
import {fixedColors, spacing} from '../helpers/theme';
import {useAnnouncement} from '../helpers/useAnnouncement';
import {AppText} from './AppText';
import {Button} from './controls/Button';
import {Card} from './lists/Card';
import {messages} from './messages';

interface DialogAction {
  label: string;
  variant?: 'primary' | 'secondary' | 'danger';
  /** When it rejects, the dialog stays open and says so. */
  onPress(): void | Promise<void>;
}

interface DialogProps {
  title: string;
  text: string;
  actions: DialogAction[];
  /** Called after an action has succeeded, on Cancel and on Android's back button. */
  onClose(): void;
}

/** A question with its actions and Cancel. It is open while mounted. */
export const Dialog = ({title, text, actions, onClose}: DialogProps) => {
  const [pendingLabel, setPendingLabel] = useState<string | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  useAnnouncement(hasFailed ? messages.actionFailed : null);

  const runAction = async (action: DialogAction) => {
    setPendingLabel(action.label);
    try {
      await action.onPress();
      onClose();
    } catch {
      setHasFailed(true);
    } finally {
      setPendingLabel(null);
    }
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.content}>
        <Card
          role="alertdialog"
          aria-modal
          aria-label={title}
          style={styles.card}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color="textSecondary">{text}</AppText>
          {hasFailed && (
            <AppText role="alert" color="danger">
              {messages.actionFailed}
            </AppText>
          )}
          <View style={styles.actions}>
            {actions.map(action => (
              <Button
                key={action.label}
                label={action.label}
                variant={action.variant}
                isBusy={pendingLabel === action.label}
                onPress={() => runAction(action)}
              />
            ))}
            <Button
              label={messages.cancel}
              variant="secondary"
              onPress={onClose}
            />
          </View>
        </Card>
      </ScrollView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: {flex: 1, backgroundColor: fixedColors.scrim},
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignItems: 'center',
    paddingHorizontal: spacing.screen,
    paddingVertical: 56,
  },
  card: {width: '100%', maxWidth: 340, padding: 20, gap: 8},
  actions: {marginTop: 10, gap: 8},
});
