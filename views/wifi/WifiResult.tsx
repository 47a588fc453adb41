import {createCardBlock} from '../../components/lists/blocks';
import {describeResult} from '../../components/results/describeResult';
import {FinishedScan} from '../../components/results/FinishedScan';
import {RoomCheckLink} from '../../components/room-check/RoomCheckLink';
import type {Scan} from '../../domain/scans/scan';
import {NextSteps} from './NextSteps';

export const WifiResult = ({
  scan,
  onRestart,
}: {
  scan: Scan;
  onRestart(): void;
}) => {
  // A room check has its own next step.
  if (scan.roomCheckId !== null) {
    return <FinishedScan scan={scan} onRestart={onRestart} />;
  }
  const {blocks} = describeResult(scan);
  const nextSteps = createCardBlock('nextSteps', <NextSteps />);
  return (
    <FinishedScan
      scan={scan}
      onRestart={onRestart}
      blocks={
        scan.flagCount === 0 ? [nextSteps, ...blocks] : [...blocks, nextSteps]
      }
      footer={<RoomCheckLink />}
    />
  );
};
