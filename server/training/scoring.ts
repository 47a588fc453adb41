import {getIou, type Detection} from '../src/box';
import type {LabelledBox} from './photoDirectory';
import {isIgnored} from './samples';

export const MIN_MATCH_IOU = 0.4;

export type ScoredDetection = Detection & {isCorrect: boolean};

/**
 * Matches each expected box to at most one detection of its label, in order of
 * confidence. An unmatched detection in an ignored region is dropped.
 */
export const matchDetections = (
  detections: Detection[],
  expectedBoxes: LabelledBox[],
): ScoredDetection[] => {
  const unmatchedBoxes = new Set(expectedBoxes);
  return detections
    .toSorted((a, b) => b.confidence - a.confidence)
    .map(detection => {
      const [match] = [...unmatchedBoxes]
        .filter(box => box.label === detection.label)
        .filter(box => getIou(box, detection) >= MIN_MATCH_IOU)
        .sort((a, b) => getIou(b, detection) - getIou(a, detection));
      return {...detection, isCorrect: !!match && unmatchedBoxes.delete(match)};
    })
    .filter(box => box.isCorrect || !isIgnored(box, expectedBoxes));
};

export type PhotoResult = {boxes: LabelledBox[]; detections: Detection[]};

/** Found, expected and false boxes among `labels`. */
export const countResults = (
  results: PhotoResult[],
  labels: readonly string[],
) => {
  const hasLabel = ({label}: LabelledBox) => labels.includes(label);
  const detections = results
    .flatMap(result => matchDetections(result.detections, result.boxes))
    .filter(hasLabel);
  return {
    found: detections.filter(({isCorrect}) => isCorrect).length,
    expected: results.flatMap(({boxes}) => boxes).filter(hasLabel).length,
    false: detections.filter(({isCorrect}) => !isCorrect).length,
  };
};

export const printResults = (
  results: PhotoResult[],
  labels: readonly string[],
) =>
  console.table({
    ...Object.fromEntries(
      labels.map(label => [label, countResults(results, [label])]),
    ),
    total: countResults(results, labels),
  });
