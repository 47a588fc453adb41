import {createContext} from 'react';

/** Receives the identifier of each scan whose photo has loaded. Null while blocks are only measured. */
export const PhotoLoadContext = createContext<
  ((scanId: string) => void) | null
>(null);
