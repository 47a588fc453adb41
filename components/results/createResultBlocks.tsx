import type {ScanSummary} from '../../domain/scans/scanSummary';
import {createCardBlock, type Block} from '../lists/blocks';
import {Notice} from '../Notice';
import {describeLimitations} from './describeVerdict';
import {messages} from './messages';

/** Surrounds a tool's blocks with the scan's limitations and the tool's blind spot. */
export const createResultBlocks = (
  scan: ScanSummary,
  toolBlocks: Block[],
): Block[] => {
  const limitationBlocks = describeLimitations(scan).map(({title, text}) =>
    createCardBlock(
      title,
      <Notice icon="question" title={title} text={text} />,
    ),
  );
  const blindSpotBlock = createCardBlock(
    'blindSpot',
    <Notice
      icon="info"
      color="textSecondary"
      title={messages.blindSpotTitle}
      text={messages.blindSpots[scan.tool]}
    />,
  );
  // Without a flag, the blind spot is what keeps the result from reassuring falsely.
  return scan.flagCount === 0
    ? [...limitationBlocks, blindSpotBlock, ...toolBlocks]
    : [...limitationBlocks, ...toolBlocks, blindSpotBlock];
};
