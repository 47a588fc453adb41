import {availableParallelism} from 'node:os';
import {number, object, string, type InferType} from 'yup';
import {BOX_FORMAT_NAMES} from './analyzers/boxFormats';

const createIntegerSchema = (min: number, max: number, defaultValue: number) =>
  number()
    .typeError('${path} must be a number, but is "${originalValue}"')
    .integer()
    .min(min)
    .max(max)
    .default(defaultValue);

const isHttpUrl = (value?: string) =>
  value === undefined || (/^https?:\/\//.test(value) && URL.canParse(value));

const SETTING_PAIRS = [
  ['TLS_CERT_FILE', 'TLS_KEY_FILE'],
  ['VISION_SERVER_URL', 'VISION_MODEL'],
] as const;

const settingsSchema = object({
  HOST: string().default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65_535, 8787),
  LOG_LEVEL: string()
    .oneOf(['silent', 'error', 'warn', 'info'])
    .default('info'),
  RATE_LIMIT_PER_MINUTE: createIntegerSchema(1, 1_000_000, 60),
  WORKER_COUNT: createIntegerSchema(1, 64, Math.min(2, availableParallelism())),
  MAX_PENDING_FRAMES: createIntegerSchema(1, 1024, 8),
  TLS_CERT_FILE: string(),
  TLS_KEY_FILE: string(),
  TRUSTED_PROXIES: string(),
  VISION_SERVER_URL: string().test(
    'is-http-url',
    '${path} must be an http:// or https:// URL',
    isHttpUrl,
  ),
  VISION_MODEL: string(),
  VISION_API_KEY: string(),
  VISION_BOX_FORMAT: string().oneOf(BOX_FORMAT_NAMES).default('xyxy-1000'),
  // The app gives up after 30 s.
  VISION_TIMEOUT_MS: createIntegerSchema(1, 30_000, 25_000),
}).test('has-complete-pairs', (settings, {createError}) => {
  const incompletePair = SETTING_PAIRS.find(
    ([first, second]) => !settings[first] !== !settings[second],
  );
  return (
    !incompletePair ||
    createError({
      message: `${incompletePair.join(' and ')} must be set together`,
    })
  );
});

export type Settings = InferType<typeof settingsSchema>;

/** Throws a `ValidationError` that lists every invalid variable. An empty variable counts as unset. */
export const parseSettings = (environment: NodeJS.ProcessEnv): Settings =>
  settingsSchema.validateSync(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value),
    ),
    {abortEarly: false, stripUnknown: true},
  );
