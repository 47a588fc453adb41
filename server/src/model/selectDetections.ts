import {getArea, MIN_CONFIDENCE, type Detection} from '../box';
import {keepOneBoxPerObject} from '../keepOneBoxPerObject';
import {COCO_SCORE_CUTOFF} from './cocoObjects';
import type {RawDetections} from './detector';
import type {Cutoffs} from './weightsFile';

/** Maps scores in `cutoff`–1 linearly to `MIN_CONFIDENCE`–1. */
const calibrateConfidence = (
  detection: Detection,
  cutoff: number,
): Detection => ({
  ...detection,
  confidence:
    MIN_CONFIDENCE +
    (1 - MIN_CONFIDENCE) * ((detection.confidence - cutoff) / (1 - cutoff)),
});

export const selectDetections = (
  {trained, coco}: RawDetections,
  cutoffs: Cutoffs,
): Detection[] =>
  keepOneBoxPerObject(
    [
      ...trained.map(box => calibrateConfidence(box, cutoffs[box.label])),
      ...coco.map(box => calibrateConfidence(box, COCO_SCORE_CUTOFF)),
    ].filter(box => box.confidence >= MIN_CONFIDENCE && getArea(box) > 0),
  );
