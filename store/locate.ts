import type {Place} from '../domain/location/place';
import {reverseGeocode} from '../domain/location/reverseGeocode';
import type {AppThunk} from './store';

/** Takes one fix and names it offline. Shows no prompt; null without permission or a fix. */
export const getCurrentPlace =
  (): AppThunk<Promise<Place | null>> =>
  async (_dispatch, _getState, {permissions, geolocation}) => {
    const position = (await permissions.isGranted('location'))
      ? await geolocation.getPosition()
      : null;
    return position && reverseGeocode(position);
  };
