import {getBoxCenter} from '../../../domain/optical/annotations';
import type {Scan} from '../../../domain/scans/scan';
import type {ScanResult} from '../../../domain/scans/scanResult';
import {formatDuration} from '../../../helpers/format';
import {Footnote} from '../../Footnote';
import {
  createCardBlock,
  createGroupBlocks,
  type Block,
} from '../../lists/blocks';
import {ListRow} from '../../lists/ListRow';
import type {ResultDescription} from '../describeResult';
import {MarkerNumber} from './MarkerNumber';
import {messages} from './messages';
import {PhotoCard} from './PhotoCard';

/** The report replaces this block with one that reports when the photo has loaded. */
export const PHOTO_BLOCK_KEY = 'photo';

const createPhotoBlock = (scan: Scan): Block =>
  createCardBlock(
    PHOTO_BLOCK_KEY,
    scan.imagePath === null ? (
      <Footnote text={messages.photoNotSaved} />
    ) : (
      <PhotoCard scan={scan} />
    ),
  );

const appendNote = (rowBlocks: Block[], text: string): Block[] =>
  rowBlocks.length === 0
    ? []
    : [...rowBlocks, createCardBlock('note', <Footnote text={text} />)];

const describeMarkers = (
  scan: Scan,
  {tool, markers}: ScanResult<'lens' | 'ir'>,
): ResultDescription => {
  const rows = markers.map(marker => ({
    key: `marker:${marker.index}`,
    element: (
      <ListRow
        leading={<MarkerNumber index={marker.index} />}
        title={messages.describeMarker(marker.index)}
        lines={[messages.describeLocation(messages.describePosition(marker))]}
      />
    ),
  }));
  return {
    summary: messages.describeSearch(
      formatDuration(scan.durationSec),
      markers.length,
    ),
    blocks: [
      createPhotoBlock(scan),
      ...appendNote(
        createGroupBlocks(messages.markersTitle, rows),
        messages.innocentExplanations[tool],
      ),
    ],
    findings: markers.map(
      marker =>
        `${messages.describeMarker(marker.index)} (${messages.describePosition(marker)}): ${messages.markerKinds[tool]}.`,
    ),
  };
};

const describeBoxes = (
  scan: Scan,
  {boxes}: ScanResult<'ai'>,
): ResultDescription => {
  const rows = boxes.map((box, index) => ({
    key: `box:${index}`,
    element: (
      <ListRow
        icon="eye"
        iconColor="warning"
        title={messages.describeBox(box)}
        lines={[
          `${messages.describeLocation(messages.describePosition(getBoxCenter(box)))}. ${messages.describeObjectTip(box.label)}`,
        ]}
      />
    ),
  }));
  return {
    summary: boxes.length === 0 ? messages.noBoxes : messages.analysisSummary,
    blocks: [
      createPhotoBlock(scan),
      ...appendNote(
        createGroupBlocks(messages.boxesTitle, rows),
        messages.confidenceNote,
      ),
    ],
    findings: boxes.map(
      box =>
        `${messages.describeBox(box)} (${messages.describePosition(getBoxCenter(box))}): ${messages.boxKind}.`,
    ),
  };
};

export const describePhotoResult = (
  scan: Scan,
  result: ScanResult<'lens' | 'ir' | 'ai'>,
): ResultDescription =>
  result.tool === 'ai'
    ? describeBoxes(scan, result)
    : describeMarkers(scan, result);
