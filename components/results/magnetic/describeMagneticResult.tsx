import type {Scan} from '../../../domain/scans/scan';
import type {ScanResult} from '../../../domain/scans/scanResult';
import {formatDuration} from '../../../helpers/format';
import {Footnote} from '../../Footnote';
import {createCardBlock} from '../../lists/blocks';
import {Notice} from '../../Notice';
import type {ResultDescription} from '../describeResult';
import {messages} from './messages';
import {SessionFigures} from './SessionFigures';

export const describeMagneticResult = (
  scan: Scan,
  {session}: ScanResult<'magnetic'>,
): ResultDescription => {
  const findings =
    session.spikeCount > 0
      ? [`${messages.describeSpikes(session)} ${messages.spikeText}`]
      : [];
  return {
    summary: messages.describeDuration(formatDuration(scan.durationSec)),
    blocks: [
      ...findings.map(text =>
        createCardBlock(
          'spikes',
          <Notice icon="magnet" title={messages.spikeTitle} text={text} />,
        ),
      ),
      createCardBlock('figures', <SessionFigures {...session} />),
      createCardBlock(
        'threshold',
        <Footnote text={messages.describeThreshold(session.thresholdUt)} />,
      ),
    ],
    findings,
  };
};
