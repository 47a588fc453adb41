import {boolean, number, object, string, type InferType} from 'yup';
import type {Clock} from '../../services/Clock';
import {createUuid} from '../createUuid';
import {getLocalStartTime} from '../localTime';
import {placeSchema} from '../location/place';
import {createDefaultTitle} from '../scans/title';

const TITLE_PREFIX = 'Room check';

const toolAnswer = string().oneOf(['skipped'] as const);
const manualAnswer = string().oneOf([
  'skipped',
  'noticed',
  'nothingNoticed',
] as const);

const roomCheckSchema = object({
  id: string().required(),
  title: string().required(),
  isRenamed: boolean().required(),
  startedAt: string().datetime().required(),
  utcOffsetMinutes: number().min(-1440).max(1440).required(),
  place: placeSchema.nullable().defined(),
  note: string().defined(),
  /** A tool step's result is not stored here: its scans carry `roomCheckId`. */
  answers: object({
    wifi: toolAnswer,
    bluetooth: toolAnswer,
    lens: toolAnswer,
    ir: toolAnswer,
    ai: toolAnswer,
    magnetic: toolAnswer,
    smokeAlarm: manualAnswer,
    clock: manualAnswer,
    chargers: manualAnswer,
    vents: manualAnswer,
    mirror: manualAnswer,
    hotspot: manualAnswer,
  }).required(),
});

export type RoomCheck = InferType<typeof roomCheckSchema>;

export type StepAnswer = NonNullable<InferType<typeof manualAnswer>>;

/** Throws a `ValidationError` when `value` is not a room check. */
export const parseRoomCheck = (value: unknown): RoomCheck =>
  roomCheckSchema.required().validateSync(value, {strict: true});

const createTitle = (roomCheck: RoomCheck): string =>
  roomCheck.place?.city
    ? createDefaultTitle(TITLE_PREFIX, roomCheck)
    : `${TITLE_PREFIX} · ${getLocalStartTime(roomCheck).time}`;

/** Merges `changes.answers` into the existing answers, and updates the default title. */
export const applyRoomCheckChanges = (
  roomCheck: RoomCheck,
  changes: Partial<RoomCheck>,
): RoomCheck => {
  const changed = {...roomCheck, ...changes};
  return {
    ...changed,
    answers: {...roomCheck.answers, ...changes.answers},
    title: changed.isRenamed ? changed.title : createTitle(changed),
  };
};

/** A room check that starts now. */
export const createRoomCheck = (
  clock: Clock,
  fields: Partial<RoomCheck> = {},
): RoomCheck => {
  const timeMs = clock.getTimeMs();
  return applyRoomCheckChanges(
    {
      id: createUuid(),
      title: '',
      isRenamed: false,
      startedAt: new Date(timeMs).toISOString(),
      utcOffsetMinutes: clock.getUtcOffsetMinutes(timeMs),
      place: null,
      note: '',
      answers: {},
    },
    fields,
  );
};
