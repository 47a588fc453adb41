import {number, object, string, type InferType} from 'yup';

const optionalName = string().nullable().defined();

export const placeSchema = object({
  lat: number().min(-90).max(90).required(),
  lon: number().min(-180).max(180).required(),
  neighbourhood: optionalName,
  district: optionalName,
  city: optionalName,
  country: optionalName,
  /** ISO 3166-1 alpha-2. */
  countryCode: optionalName,
});

export type Place = InferType<typeof placeSchema>;
