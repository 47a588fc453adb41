import type {AccessibilityProps} from 'react-native';
import type {RoomCheckProgress} from '../../domain/room-check/progress';
import type {RoomCheck} from '../../domain/room-check/roomCheck';
import {
  formatShortPlace,
  formatShortTime,
  isolateDirection,
  joinWithDots,
} from '../../helpers/format';
import {useServices} from '../../helpers/services';
import type {BadgeProps} from '../Badge';
import {ListRow} from '../lists/ListRow';
import {
  describeOutcome,
  describeStepCount,
  statusColors,
} from './describeProgress';
import {messages} from './messages';
import {useRoomCheckProgress} from './useRoomCheckProgress';

const createBadges = (progress: RoomCheckProgress): BadgeProps[] => {
  const outcome = {
    label: describeOutcome(progress),
    color: statusColors[progress.verdict],
  };
  if (progress.nextStepId === null) {
    return [outcome];
  }
  const stepCount: BadgeProps = {
    label: describeStepCount(progress),
    color: 'accent',
  };
  return progress.flaggedCount > 0 ? [outcome, stepCount] : [stepCount];
};

export const RoomCheckRow = ({
  roomCheck,
  ...accessibilityProps
}: {roomCheck: RoomCheck} & AccessibilityProps) => {
  const {navigator} = useServices();
  const progress = useRoomCheckProgress(roomCheck);
  const scanCount = progress.steps.flatMap(({scans}) => scans).length;
  return (
    <ListRow
      {...accessibilityProps}
      icon="checklist"
      title={isolateDirection(roomCheck.title)}
      titleLineCount={2}
      lines={[
        formatShortPlace(roomCheck.place),
        joinWithDots([
          formatShortTime(roomCheck),
          scanCount > 0 && messages.describeScanCount(scanCount),
        ]),
      ]}
      badges={createBadges(progress)}
      onPress={() => navigator.push('RoomCheck', {roomCheckId: roomCheck.id})}
    />
  );
};
