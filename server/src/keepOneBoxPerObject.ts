import {
  getArea,
  getContainment,
  getIou,
  suppressOverlaps,
  type Detection,
} from './box';

const MAX_DISTINCT_IOU = 0.4;
const MAX_DISTINCT_CONTAINMENT = 0.7;

/** Labels whose box often encloses another object: a socket its charger, a plant a wall fitting. */
const ENCLOSING_LABELS = ['socket', 'potted plant'];

const isSameObject = (a: Detection, b: Detection): boolean => {
  const outer = getArea(a) > getArea(b) ? a : b;
  const canEnclose =
    a.label !== b.label && ENCLOSING_LABELS.includes(outer.label);
  return (
    getIou(a, b) > MAX_DISTINCT_IOU ||
    (!canEnclose && getContainment(a, b) > MAX_DISTINCT_CONTAINMENT)
  );
};

export const keepOneBoxPerObject = (detections: Detection[]): Detection[] =>
  suppressOverlaps(detections, isSameObject, Infinity);
