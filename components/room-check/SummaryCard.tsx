import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  getGroupSteps,
  type RoomCheckProgress,
} from '../../domain/room-check/progress';
import {AppText} from '../AppText';
import {IconTile} from '../icons/IconTile';
import {Card} from '../lists/Card';
import {describeOutcome, statusColors} from './describeProgress';
import {messages} from './messages';

const countedGroups = ['checked', 'inconclusive', 'unchecked'] as const;

/** The verdict of a whole room check. `children` are its actions. */
export const SummaryCard = ({
  progress,
  children,
}: PropsWithChildren<{progress: RoomCheckProgress}>) => {
  const isUnflagged = progress.verdict === 'nothingFlagged';
  const color = statusColors[progress.verdict];
  const countLines = countedGroups.flatMap(group => {
    const count = getGroupSteps(progress.steps, group).length;
    return count > 0
      ? messages.describeGroupCount(count, messages.summaryCounts[group])
      : [];
  });
  return (
    <Card>
      <View accessible style={styles.row}>
        <IconTile
          icon={isUnflagged ? 'search' : 'alert'}
          color={isUnflagged ? 'accent' : color}
          size={60}
        />
        <View style={styles.text}>
          <AppText variant="title" color={isUnflagged ? 'text' : color}>
            {describeOutcome(progress)}
          </AppText>
          {countLines.map(line => (
            <AppText key={line} variant="detail" color="textSecondary">
              {line}
            </AppText>
          ))}
        </View>
      </View>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  // With large text, the verdict wraps below the icon instead of breaking mid-word.
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 14},
  text: {flexShrink: 1, gap: 1},
});
