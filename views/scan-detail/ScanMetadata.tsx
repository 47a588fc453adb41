import {DetailRow} from '../../components/lists/DetailRow';
import {Group} from '../../components/lists/Group';
import type {ScanSummary} from '../../domain/scans/scanSummary';
import {toolNames} from '../../domain/scans/title';
import {
  formatDuration,
  formatFullPlace,
  formatFullTime,
} from '../../helpers/format';
import {messages} from './messages';

export const ScanMetadata = ({scan}: {scan: ScanSummary}) => (
  <Group title={messages.details}>
    <DetailRow label={messages.tool} value={toolNames[scan.tool]} />
    <DetailRow label={messages.time} value={formatFullTime(scan)} />
    <DetailRow
      label={messages.duration}
      value={formatDuration(scan.durationSec)}
    />
    <DetailRow label={messages.place} value={formatFullPlace(scan.place)} />
    {(scan.networkName !== null || scan.tool === 'wifi') && (
      <DetailRow
        label={messages.network}
        value={scan.networkName ?? messages.unknownNetwork}
      />
    )}
  </Group>
);
