import {array, number, object, string, tuple} from 'yup';
import {getArea, type Detection} from '../box';
import {HttpError} from '../httpError';
import {LABELS} from '../labels';
import {toPipeline, type RgbImage, type Size} from '../model/rgbImage';
import {
  convertCoordinates,
  describeBoxFormat,
  type BoxFormatName,
} from './boxFormats';

const MAX_OBJECT_COUNT = 20;
const MAX_TOKEN_COUNT = 1500;
const JPEG_QUALITY = 90;

/** The vision server constrains its output to this schema. */
const OUTPUT_JSON_SCHEMA = {
  type: 'object',
  additionalProperties: false,
  required: ['objects'],
  properties: {
    objects: {
      type: 'array',
      maxItems: MAX_OBJECT_COUNT,
      items: {
        type: 'object',
        additionalProperties: false,
        required: ['label', 'box', 'confidence'],
        properties: {
          label: {type: 'string', enum: LABELS},
          box: {
            type: 'array',
            items: {type: 'number'},
            minItems: 4,
            maxItems: 4,
          },
          confidence: {type: 'number', minimum: 0, maximum: 1},
        },
      },
    },
  },
};

const requiredNumber = number().strict().required();

/** Checked again here, since a server may ignore `response_format`. */
const outputSchema = object({
  objects: array(
    object({
      label: string().required().oneOf(LABELS),
      box: tuple([
        requiredNumber,
        requiredNumber,
        requiredNumber,
        requiredNumber,
      ]).required(),
      confidence: requiredNumber.min(0).max(1),
    }),
  )
    .required()
    .max(MAX_OBJECT_COUNT),
});

export const createCompletionRequest = async (
  image: RgbImage,
  model: string,
  boxFormat: BoxFormatName,
) => {
  const jpeg = await toPipeline(image).jpeg({quality: JPEG_QUALITY}).toBuffer();
  const prompt = [
    `Locate every object in this photo that is one of: ${LABELS.join(', ')}.`,
    'A USB adapter is a charger, and a switch plate is a socket.',
    'Reply with JSON: {"objects": [{"label", "box", "confidence"}]}.',
    `"box" is ${describeBoxFormat(boxFormat, image)}.`,
    '"confidence" is from 0 to 1. The list is empty when there is no such object.',
  ].join(' ');
  const url = `data:image/jpeg;base64,${jpeg.toString('base64')}`;
  return {
    model,
    temperature: 0,
    max_tokens: MAX_TOKEN_COUNT,
    messages: [
      {
        role: 'user',
        content: [
          {type: 'image_url', image_url: {url}},
          {type: 'text', text: prompt},
        ],
      },
    ],
    response_format: {
      type: 'json_schema',
      json_schema: {name: 'objects', strict: true, schema: OUTPUT_JSON_SCHEMA},
    },
  };
};

const parseOutput = (responseBody: string) => {
  try {
    const {content} = JSON.parse(responseBody).choices[0].message;
    return outputSchema.validateSync(JSON.parse(content));
  } catch {
    // The cause is dropped because it quotes the reply, which describes the frame.
    throw new HttpError(
      502,
      "The vision server's reply does not match the requested schema.",
    );
  }
};

/** A malformed reply is an error: an empty list would read as "nothing found". */
export const parseCompletion = (
  responseBody: string,
  boxFormat: BoxFormatName,
  imageSize: Size,
): Detection[] => {
  const detections = parseOutput(responseBody).objects.map(
    ({label, confidence, box}) => ({
      label,
      confidence,
      ...convertCoordinates(box, boxFormat, imageSize),
    }),
  );
  const visibleDetections = detections.filter(box => getArea(box) > 0);
  if (detections.length > 0 && visibleDetections.length === 0) {
    throw new HttpError(
      502,
      `No box in the vision server's reply lies in the image with VISION_BOX_FORMAT=${boxFormat}.`,
    );
  }
  return visibleDetections;
};
