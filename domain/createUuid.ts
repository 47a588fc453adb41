import {v4} from 'uuid';

const UUID_BYTE_COUNT = 16;

/** Hermes has no `crypto`. These identifiers must be unique, not secret. */
export const createUuid = (): string =>
  v4({
    random: Uint8Array.from({length: UUID_BYTE_COUNT}, () =>
      Math.floor(Math.random() * 256),
    ),
  });
