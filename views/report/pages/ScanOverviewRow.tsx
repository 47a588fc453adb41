import {toolIcons} from '../../../components/icons/toolIcons';
import {ListRow} from '../../../components/lists/ListRow';
import {describeResult} from '../../../components/results/describeResult';
import {describeVerdict} from '../../../components/results/describeVerdict';
import type {Scan} from '../../../domain/scans/scan';
import type {ScanSummary} from '../../../domain/scans/scanSummary';
import {joinWithDots} from '../../../helpers/format';
import {messages} from '../messages';
import {describeScanHeading} from './describeScanHeading';

interface ScanOverviewRowProps {
  scanNumber: number;
  summary: ScanSummary;
  scan: Scan | null;
}

/** The scan's own section lists them all. */
const MAX_FINDING_COUNT = 4;

const listFindings = (scan: Scan): string[] => {
  const {findings} = describeResult(scan);
  const hiddenCount = findings.length - MAX_FINDING_COUNT;
  return hiddenCount > 0
    ? [
        ...findings.slice(0, MAX_FINDING_COUNT),
        messages.document.describeMoreFindings(hiddenCount),
      ]
    : findings;
};

export const ScanOverviewRow = ({
  scanNumber,
  summary,
  scan,
}: ScanOverviewRowProps) => {
  const {headline, color} = describeVerdict(summary);
  return (
    <ListRow
      icon={toolIcons[summary.tool]}
      iconColor={color === 'text' ? 'textSecondary' : color}
      title={joinWithDots([describeScanHeading(scanNumber, summary), headline])}
      lines={scan ? listFindings(scan) : [messages.document.unreadableScan]}
    />
  );
};
