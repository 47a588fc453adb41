import {StyleSheet, View} from 'react-native';
import type {ThemeColor} from '../helpers/theme';
import {Button} from './controls/Button';
import type {IconName} from './icons/iconPaths';
import {Card} from './lists/Card';
import {ListRow} from './lists/ListRow';

interface NoticeProps {
  icon: IconName;
  color?: ThemeColor;
  title: string;
  text: string;
  action?: {label: string; onPress(): void};
}

/** An inline card for a limitation, a tip or a problem, with the action that resolves it. */
export const Notice = ({
  icon,
  color = 'warning',
  title,
  text,
  action,
}: NoticeProps) => (
  <Card style={styles.card}>
    <ListRow icon={icon} iconColor={color} title={title} lines={[text]} />
    {action && (
      <View style={styles.action}>
        <Button {...action} variant="secondary" isCompact />
      </View>
    )}
  </Card>
);

const styles = StyleSheet.create({
  card: {padding: 0, gap: 0},
  action: {paddingHorizontal: 14, paddingBottom: 14},
});
