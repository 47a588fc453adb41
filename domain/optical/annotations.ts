import {number, object, string, type InferType} from 'yup';

const unitInterval = number().min(0).max(1).required();

export const imageSizeSchema = object({
  width: number().positive().required(),
  height: number().positive().required(),
});

export type ImageSize = InferType<typeof imageSizeSchema>;

/** A point of the photo, as a share of its width and height. `index` starts at 1. */
export const markerSchema = object({
  x: unitInterval,
  y: unitInterval,
  index: number().integer().min(1).required(),
});

export type Marker = InferType<typeof markerSchema>;

export const aiBoxSchema = object({
  label: string().required(),
  confidence: unitInterval,
  x: unitInterval,
  y: unitInterval,
  w: unitInterval,
  h: unitInterval,
});

export type AiBox = InferType<typeof aiBoxSchema>;

export const getBoxCenter = ({x, y, w, h}: AiBox) => ({
  x: x + w / 2,
  y: y + h / 2,
});

export const createMarkers = (points: {x: number; y: number}[]): Marker[] =>
  points.map(({x, y}, position) => ({x, y, index: position + 1}));
