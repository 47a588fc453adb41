import type {Coordinates} from '../../services/Geolocation';
import type {Place} from './place';

let lookupModule: typeof import('./findPlace') | undefined;

/** Names a position offline. The tables load on the first call. */
export const reverseGeocode = async (
  coordinates: Coordinates,
): Promise<Place> => {
  lookupModule ??= await import('./findPlace');
  return lookupModule.findPlace(coordinates);
};
