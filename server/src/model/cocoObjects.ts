import type {Detection} from '../box';
import {COCO_CLASS_INDEXES} from '../labels';
import {computeRows} from './computeRows';
import {sigmoid} from './head';
import {
  COCO_CLASS_COUNT,
  predictCoco,
  type FeatureMaps,
  type NanoDet,
} from './nanoDet';
import type {Size} from './rgbImage';

const DISTANCE_BIN_COUNT = 11;

/** The NanoDet score that is reported as `MIN_CONFIDENCE`. */
export const COCO_SCORE_CUTOFF = 0.4;

/** The softmax expectation over one side's bins, in strides. */
const decodeDistance = (cell: Float32Array, sideIndex: number): number => {
  const start = COCO_CLASS_COUNT + sideIndex * DISTANCE_BIN_COUNT;
  const weights = cell.slice(start, start + DISTANCE_BIN_COUNT).map(Math.exp);
  return (
    weights.reduce((sum, weight, bin) => sum + weight * bin, 0) /
    weights.reduce((sum, weight) => sum + weight)
  );
};

const decodeCell = (
  cell: Float32Array,
  column: number,
  row: number,
  cellSize: Size,
): Detection[] =>
  Object.entries(COCO_CLASS_INDEXES).flatMap(([label, classIndex]) => {
    const confidence = sigmoid(cell[classIndex] ?? -Infinity);
    if (confidence < COCO_SCORE_CUTOFF) {
      return [];
    }
    const left = decodeDistance(cell, 0);
    const top = decodeDistance(cell, 1);
    return {
      label,
      confidence,
      x: (column + 0.5 - left) * cellSize.width,
      y: (row + 0.5 - top) * cellSize.height,
      w: (left + decodeDistance(cell, 2)) * cellSize.width,
      h: (top + decodeDistance(cell, 3)) * cellSize.height,
    };
  });

/** NanoDet's own detections, before non-maximum suppression. */
export const detectCocoObjects = (
  nanoDet: NanoDet,
  maps: FeatureMaps,
): Detection[] =>
  (['head16', 'head32'] as const).flatMap(mapName => {
    const [, rowCount, columnCount] = maps[mapName].shape;
    return computeRows(() =>
      predictCoco(nanoDet, mapName, maps[mapName]),
    ).flatMap((cell, cellIndex) =>
      decodeCell(
        cell,
        cellIndex % columnCount,
        Math.floor(cellIndex / columnCount),
        {width: 1 / columnCount, height: 1 / rowCount},
      ),
    );
  });
