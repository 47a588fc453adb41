import {array, number, object, string, type InferType} from 'yup';
import {sanitizeText} from '../sanitizeText';
import type {AiBox} from './annotations';
import {clamp, intersectRects} from './photoGeometry';

const MIN_CONFIDENCE = 0.3;
const MAX_BOX_COUNT = 20;
const MAX_LABEL_LENGTH = 30;
const MAX_BODY_LENGTH = 100_000;
const UNNAMED_LABEL = 'object';

const finiteNumber = number()
  .required()
  .test('finite', value => Number.isFinite(value));

const receivedBoxSchema = object({
  label: string().defined(),
  confidence: finiteNumber,
  x: finiteNumber,
  y: finiteNumber,
  w: finiteNumber,
  h: finiteNumber,
}).required();

const responseSchema = object({
  boxes: array(receivedBoxSchema).required(),
}).required();

const normalizeLabel = (label: string): string =>
  Array.from(sanitizeText(label.toLowerCase()))
    .slice(0, MAX_LABEL_LENGTH)
    .join('') || UNNAMED_LABEL;

const normalizeBox = (box: InferType<typeof receivedBoxSchema>): AiBox => {
  const {x, y, width, height} = intersectRects(
    {x: box.x, y: box.y, width: box.w, height: box.h},
    {x: 0, y: 0, width: 1, height: 1},
  );
  return {
    label: normalizeLabel(box.label),
    confidence: clamp(box.confidence, 0, 1),
    x,
    y,
    w: width,
    h: height,
  };
};

/**
 * Returns the response's boxes, clipped to the photo, most confident first.
 * Returns null when any part is malformed, which must not read as "nothing found".
 */
export const parseBoxes = (bodyText: string): AiBox[] | null => {
  if (bodyText.length > MAX_BODY_LENGTH) {
    return null;
  }
  try {
    return responseSchema
      .validateSync(JSON.parse(bodyText), {strict: true})
      .boxes.map(normalizeBox)
      .filter(box => box.confidence >= MIN_CONFIDENCE && box.w > 0 && box.h > 0)
      .sort((a, b) => b.confidence - a.confidence)
      .slice(0, MAX_BOX_COUNT);
  } catch {
    return null;
  }
};
