import type {ScanSummary} from '../../domain/scans/scanSummary';
import {getVerdict, type Verdict} from '../../domain/scans/verdict';
import type {ThemeColor} from '../../helpers/theme';
import {messages} from './messages';

const verdictColors: Record<Verdict, ThemeColor> = {
  cameraEvidence: 'danger',
  unexplained: 'warning',
  inconclusive: 'warning',
  nothingFlagged: 'text',
};

export const describeVerdict = (scan: ScanSummary) => {
  const verdict = getVerdict(scan);
  const isFlagged = verdict === 'cameraEvidence' || verdict === 'unexplained';
  return {
    headline: isFlagged
      ? messages.flagHeadlines[scan.tool](scan.flagCount)
      : messages[verdict],
    color: verdictColors[verdict],
  };
};

const interruptions = [
  'wifiLost',
  'networkChanged',
  'bluetoothInterrupted',
  'appBackgrounded',
];

/** Each limitation of the scan. An early end without a stored reason is the user's Stop. */
export const describeLimitations = (scan: ScanSummary) => {
  const isStoppedByUser =
    scan.status === 'stopped' &&
    !scan.limitations.some(limitation => interruptions.includes(limitation));
  return [
    ...(isStoppedByUser ? [messages.stoppedEarly] : []),
    ...scan.limitations.map(limitation => messages.limitations[limitation]),
  ];
};
