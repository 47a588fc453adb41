import type {AccessibilityProps} from 'react-native';
import {AppText} from '../../components/AppText';
import {Badge, type BadgeProps} from '../../components/Badge';
import {toolIcons} from '../../components/icons/toolIcons';
import {ListRow} from '../../components/lists/ListRow';
import type {ScanSummary} from '../../domain/scans/scanSummary';
import {getVerdict} from '../../domain/scans/verdict';
import {
  formatDuration,
  formatShortPlace,
  formatShortTime,
  isolateDirection,
  joinWithDots,
} from '../../helpers/format';
import {useServices} from '../../helpers/services';
import {selectOpenScan} from '../../store/scans';
import {useAppSelector} from '../../store/store';
import {messages} from './messages';

export const ScanRow = ({
  scan,
  ...accessibilityProps
}: {scan: ScanSummary} & AccessibilityProps) => {
  const {navigator} = useServices();
  const isUnsaved = useAppSelector(
    state => selectOpenScan(state, scan.id)?.saveStatus === 'failed',
  );
  const verdict = getVerdict(scan);

  const badges: (BadgeProps | false)[] = [
    verdict === 'inconclusive' && {
      label: messages.inconclusive,
      color: 'warning',
    },
    scan.status === 'stopped' && {
      label: messages.stopped,
      color: 'textSecondary',
    },
    isUnsaved && {label: messages.notSaved, color: 'danger'},
  ];

  const flagCount =
    scan.flagCount > 0 ? (
      <Badge
        label={messages.describeFlagCount(scan.flagCount)}
        color={scan.hasCameraEvidence ? 'danger' : 'warning'}
      />
    ) : (
      <AppText variant="detail" color="textSecondary">
        {messages.noFlags}
      </AppText>
    );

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
      // "No flags" would make a scan that could not look read like one that found nothing.
      trailing={verdict === 'inconclusive' ? null : flagCount}
      onPress={() => navigator.push('ScanDetail', {scanId: scan.id})}
    />
  );
};
