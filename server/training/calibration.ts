import type {RawDetections} from '../src/model/detector';
import {TRAINED_LABELS, type TrainedLabel} from '../src/labels';
import {keepOneBoxPerObject} from '../src/keepOneBoxPerObject';
import type {Cutoffs} from '../src/model/weightsFile';
import type {LabelledBox} from './photoDirectory';
import {matchDetections} from './scoring';

export type ValidationResult = {
  boxes: LabelledBox[];
  detections: RawDetections;
};

/**
 * The validation rooms hold too few objects to optimise recall per label, but
 * enough background to measure false boxes. Common objects get a larger budget.
 */
const FALSE_BOXES_PER_PHOTO: Record<TrainedLabel, number> = {
  'smoke detector': 0.03,
  charger: 0.04,
  vent: 0.03,
  'picture frame': 0.13,
  socket: 0.09,
  clock: 0.02,
};

/** Applies when the validation rooms hold nothing that resembles a label. */
const MIN_CUTOFF = 0.35;

/** Per label, the score of the last false box within its budget. */
export const chooseCutoffs = (results: ValidationResult[]): Cutoffs => {
  const falseBoxes = results
    .flatMap(({detections, boxes}) =>
      matchDetections(keepOneBoxPerObject(detections.trained), boxes),
    )
    .filter(({isCorrect}) => !isCorrect)
    .sort((a, b) => b.confidence - a.confidence);
  return Object.fromEntries(
    TRAINED_LABELS.map(label => {
      const budget = Math.max(
        1,
        Math.floor(FALSE_BOXES_PER_PHOTO[label] * results.length),
      );
      const lastAllowed = falseBoxes.filter(box => box.label === label)[
        budget - 1
      ];
      return [label, Math.max(MIN_CUTOFF, lastAllowed?.confidence ?? 0)];
    }),
  ) as Cutoffs;
};
