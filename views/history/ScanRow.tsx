import type {AccessibilityProps} from 'react-native';
import {Badge, type BadgeProps} from '../../components/Badge';
import {toolIcons} from '../../components/icons/toolIcons';
import {ListRow} from '../../components/lists/ListRow';
import type {ScanSummary} from '../../domain/scans/scanSummary';
import {getVerdict, type Verdict} from '../../domain/scans/verdict';
import {
  formatDuration,
  formatShortPlace,
  formatShortTime,
  isolateDirection,
  joinWithDots,
} from '../../helpers/format';
import {useServices} from '../../helpers/services';
import {useIsNarrow} from '../../helpers/useIsNarrow';
import {selectOpenScan} from '../../store/scans';
import {useAppSelector} from '../../store/store';
import {messages} from './messages';

const describeFlagCount = (scan: ScanSummary): BadgeProps => {
  const label = messages.describeFlagCount(scan.flagCount);
  const badges: Record<Verdict, BadgeProps> = {
    cameraEvidence: {label, color: 'danger'},
    unexplained: {label, color: 'warning'},
    inconclusive: {label: messages.inconclusive, color: 'warning'},
    nothingFlagged: {label: messages.noFlags, color: 'textSecondary'},
  };
  return badges[getVerdict(scan)];
};

export const ScanRow = ({
  scan,
  ...accessibilityProps
}: {scan: ScanSummary} & AccessibilityProps) => {
  const {navigator} = useServices();
  const isUnsaved = useAppSelector(
    state => selectOpenScan(state, scan.id)?.saveStatus === 'failed',
  );
  const isNarrow = useIsNarrow();
  const flagBadge = describeFlagCount(scan);

  const badges: (BadgeProps | false)[] = [
    isNarrow && flagBadge,
    scan.status === 'stopped' && {
      label: messages.stopped,
      color: 'textSecondary',
    },
    isUnsaved && {label: messages.notSaved, color: 'danger'},
  ];

  return (
    <ListRow
      {...accessibilityProps}
      icon={toolIcons[scan.tool]}
      title={isolateDirection(scan.title)}
      titleLineCount={2}
      lines={[
        formatShortPlace(scan.place),
        joinWithDots([formatShortTime(scan), formatDuration(scan.durationSec)]),
      ]}
      badges={badges.filter(badge => badge !== false)}
      trailing={!isNarrow && <Badge {...flagBadge} />}
      onPress={() => navigator.push('ScanDetail', {scanId: scan.id})}
    />
  );
};
