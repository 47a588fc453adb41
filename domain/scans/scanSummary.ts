import type {Place} from '../location/place';
import {scanLimitations, type ScanLimitation} from './limitations';
import {scanTools, type ScanTool} from './scanResult';

/** What History lists: a scan without its result, which can be large. */
export interface ScanSummary {
  id: string;
  tool: ScanTool;
  title: string;
  isRenamed: boolean;
  /** ISO time in UTC. */
  startedAt: string;
  /** Of the time zone in which the scan was made. */
  utcOffsetMinutes: number;
  durationSec: number;
  networkName: string | null;
  place: Place | null;
  flagCount: number;
  /** Whether a flag points to a camera, as opposed to something merely unexplained. */
  hasCameraEvidence: boolean;
  /** A file name in `ImageStorage`. */
  imagePath: string | null;
  status: 'complete' | 'stopped';
  limitations: ScanLimitation[];
  roomCheckId: string | null;
}

const MINUTES_PER_DAY = 1440;

const isString = (value: unknown) => typeof value === 'string';
const isNullableString = (value: unknown) => value === null || isString(value);
const isBoolean = (value: unknown) => typeof value === 'boolean';
const isNonNegative = (value: unknown) =>
  typeof value === 'number' && value >= 0;
const isOneOf = (allowedValues: readonly unknown[]) => (value: unknown) =>
  allowedValues.includes(value);

// Every summary is checked at launch, where a yup schema took most of History's load time.
const fieldChecks: Record<keyof ScanSummary, (value: unknown) => boolean> = {
  id: isString,
  tool: isOneOf(scanTools),
  title: isString,
  isRenamed: isBoolean,
  startedAt: value => isString(value) && !Number.isNaN(Date.parse(value)),
  utcOffsetMinutes: value =>
    typeof value === 'number' && Math.abs(value) < MINUTES_PER_DAY,
  durationSec: isNonNegative,
  networkName: isNullableString,
  // Its fields are validated with the details.
  place: value => typeof value === 'object',
  flagCount: isNonNegative,
  hasCameraEvidence: isBoolean,
  imagePath: isNullableString,
  status: isOneOf(['complete', 'stopped']),
  limitations: value =>
    Array.isArray(value) && value.every(isOneOf(scanLimitations)),
  roomCheckId: isNullableString,
};

const fieldCheckEntries = Object.entries(fieldChecks);

/** Throws a `TypeError` when `value` is not a summary. */
export const parseScanSummary = (value: unknown): ScanSummary => {
  const fields: Record<string, unknown> = Object(value);
  for (const [name, isValid] of fieldCheckEntries) {
    if (!isValid(fields[name])) {
      throw new TypeError(`summary.${name} is missing or invalid.`);
    }
  }
  return value as ScanSummary;
};
