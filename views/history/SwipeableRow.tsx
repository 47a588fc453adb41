import {useEffect, useRef, useState, type ReactNode} from 'react';
import {View, type AccessibilityProps} from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/controls/Touchable';
import {Icon} from '../../components/icons/Icon';
import {createStylesHook, fixedColors} from '../../helpers/theme';
import {messages} from './messages';

interface SwipeableRowProps {
  /** The list recycles rows; a row closes when its record changes. */
  recordId: string;
  onShare(): void;
  onDelete(): void;
  /** Receives the props that offer both actions to a screen reader. */
  renderRow(rowProps: AccessibilityProps & {disabled: boolean}): ReactNode;
}

export const SwipeableRow = ({
  recordId,
  onShare,
  onDelete,
  renderRow,
}: SwipeableRowProps) => {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  const [openRecordId, setOpenRecordId] = useState<string | null>(null);
  const isOpen = openRecordId === recordId;

  useEffect(() => {
    if (openRecordId !== null && !isOpen) {
      swipeable.current?.reset();
      setOpenRecordId(null);
    }
  }, [openRecordId, isOpen]);

  const actions = [
    {
      name: 'share',
      label: messages.share,
      icon: 'share',
      fill: fixedColors.accentFill,
      onPress: onShare,
    },
    {
      name: 'delete',
      label: messages.delete,
      icon: 'trash',
      fill: fixedColors.dangerFill,
      onPress: onDelete,
    },
  ] as const;

  const renderActions = () => (
    <View aria-hidden={!isOpen} style={styles.actions}>
      {actions.map(({name, label, icon, fill, onPress}) => (
        <Touchable
          key={name}
          onPress={() => {
            swipeable.current?.close();
            onPress();
          }}
          style={[styles.action, {backgroundColor: fill}]}>
          <Icon name={icon} color={fixedColors.onFill} size={20} />
          <AppText
            variant="caption"
            maxFontSizeMultiplier={1.4}
            style={styles.actionLabel}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setOpenRecordId(recordId)}
      onSwipeableWillClose={() => setOpenRecordId(null)}
      childrenContainerStyle={styles.row}>
      {renderRow({
        // A tap on an open row closes it instead of opening the record.
        disabled: isOpen,
        accessibilityActions: actions.map(({name, label}) => ({name, label})),
        onAccessibilityAction: ({nativeEvent}) =>
          actions.find(({name}) => name === nativeEvent.actionName)?.onPress(),
      })}
    </ReanimatedSwipeable>
  );
};

const useStyles = createStylesHook(theme => ({
  row: {backgroundColor: theme.surface},
  actions: {flexDirection: 'row'},
  action: {width: 72, alignItems: 'center', justifyContent: 'center', gap: 4},
  actionLabel: {color: fixedColors.onFill},
}));
