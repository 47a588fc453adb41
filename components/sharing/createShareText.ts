import type {Scan} from '../../domain/scans/scan';
import {
  formatFullPlace,
  formatFullTime,
  isolateDirection,
} from '../../helpers/format';
import {describeResult} from '../results/describeResult';
import {describeLimitations, describeVerdict} from '../results/describeVerdict';
import {messages as resultMessages} from '../results/messages';
import {messages} from './messages';

export const shareFooter = `${resultMessages.disclaimer} · ${messages.appName}`;

/** Names the place but never its coordinates. */
export const createShareText = (scan: Scan): string => {
  const {summary, findings} = describeResult(scan);
  const networkLines =
    scan.networkName === null
      ? []
      : [`${messages.network}: ${isolateDirection(scan.networkName)}`];
  const paragraphs = [
    [
      scan.title,
      formatFullTime(scan),
      formatFullPlace(scan.place),
      ...networkLines,
    ],
    [
      describeVerdict(scan).headline,
      summary,
      ...findings.map(finding => `• ${finding}`),
    ],
    [
      ...describeLimitations(scan).map(({title}) => `${title}.`),
      resultMessages.blindSpots[scan.tool],
    ],
    [shareFooter],
  ];
  return paragraphs.map(lines => lines.join('\n')).join('\n\n');
};
