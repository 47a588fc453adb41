import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/lists/Card';
import {Disclaimer} from '../../components/results/Disclaimer';
import {
  describeOutcome,
  describeStepCount,
  statusColors,
} from '../../components/room-check/describeProgress';
import type {
  RoomCheckProgress,
  StepStatus,
} from '../../domain/room-check/progress';
import {isOptionalStep} from '../../domain/room-check/steps';
import {useTheme, type ThemeColor} from '../../helpers/theme';
import {messages} from './messages';

const segmentColors: Record<StepStatus, ThemeColor> = {
  ...statusColors,
  nothingFlagged: 'accent',
  pending: 'border',
};

export const ProgressCard = ({progress}: {progress: RoomCheckProgress}) => {
  const theme = useTheme();
  const hasFlags = progress.flaggedCount > 0;
  return (
    <Card>
      <View style={styles.heading}>
        <AppText variant="label" isBold isTabular>
          {describeStepCount(progress)}
        </AppText>
        {hasFlags && (
          <Badge
            label={describeOutcome(progress)}
            color={statusColors[progress.verdict]}
          />
        )}
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={messages.progressLabel}
        aria-valuemin={0}
        aria-valuemax={progress.requiredCount}
        aria-valuenow={progress.settledCount}
        style={styles.segments}>
        {progress.steps
          .filter(({id}) => !isOptionalStep(id))
          .map(({id, status}) => (
            <View
              key={id}
              style={[
                styles.segment,
                {backgroundColor: theme[segmentColors[status]]},
              ]}
            />
          ))}
      </View>
      {hasFlags ? (
        <Disclaimer isCentered={false} />
      ) : (
        <AppText variant="detail" color="textSecondary">
          {messages.introduction}
        </AppText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  segments: {flexDirection: 'row', gap: 4},
  segment: {flex: 1, height: 6, borderRadius: 3},
});
