import {useContext, type ReactNode} from 'react';
import type {Scan} from '../../domain/scans/scan';
import {ScreenContext} from '../../helpers/screenState';
import {useServices} from '../../helpers/services';
import {useAnnouncement} from '../../helpers/useAnnouncement';
import {selectOpenScan} from '../../store/scans';
import {useAppSelector} from '../../store/store';
import {Button} from '../controls/Button';
import {ButtonRow} from '../controls/ButtonRow';
import {BlockList} from '../lists/BlockList';
import type {Block} from '../lists/blocks';
import {createResultBlocks} from './createResultBlocks';
import {describeResult} from './describeResult';
import {describeVerdict} from './describeVerdict';
import {Disclaimer} from './Disclaimer';
import {messages} from './messages';
import {SaveErrorNotice} from './SaveErrorNotice';
import {VerdictCard} from './VerdictCard';

interface FinishedScanProps {
  scan: Scan;
  onRestart(): void;
  restartLabel?: string;
  /** Replaces the tool's own blocks, such as with a sorted list. */
  blocks?: Block[];
  footer?: ReactNode;
}

/** A tool's screen after its scan has ended. */
export const FinishedScan = ({
  scan,
  onRestart,
  restartLabel = messages.scanAgain,
  blocks,
  footer,
}: FinishedScanProps) => {
  const {navigator} = useServices();
  const isPushed = useContext(ScreenContext).rootTab === null;
  const saveStatus = useAppSelector(
    state => selectOpenScan(state, scan.id)?.saveStatus,
  );
  const description = describeResult(scan);
  useAnnouncement(describeVerdict(scan).headline);

  const header = (
    <>
      <VerdictCard
        scan={scan}
        description={description}
        note={saveStatus && messages.saveStatuses[saveStatus]}>
        <ButtonRow>
          {isPushed && (
            <Button label={messages.done} isCompact onPress={navigator.pop} />
          )}
          {!isPushed && scan.hasCameraEvidence && (
            <Button
              label={messages.advice}
              isCompact
              onPress={() => navigator.push('Advice', {})}
            />
          )}
          <Button
            label={restartLabel}
            variant="secondary"
            isCompact
            onPress={onRestart}
          />
        </ButtonRow>
      </VerdictCard>
      <Disclaimer />
      <SaveErrorNotice scanId={scan.id} />
    </>
  );

  return (
    <BlockList
      header={header}
      blocks={createResultBlocks(scan, blocks ?? description.blocks)}
      footer={footer}
    />
  );
};
