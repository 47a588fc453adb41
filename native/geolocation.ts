import LocationService, {
  type GeoPosition,
} from 'react-native-geolocation-service';
import type {Coordinates, Geolocation} from '../services/Geolocation';

const FIX_TIMEOUT_MS = 10_000;
const MAX_CACHED_FIX_AGE_MS = 2 * 60_000;
// With approximate location the system renews its fix only a few times an hour.
const MAX_FIX_AGE_MS = 20 * 60_000;

// `maximumAge` limits only the library's cache lookup. The system can still
// answer a new request with a fix from the traveller's previous city.
const toRecentCoordinates = ({
  coords,
  timestamp,
}: GeoPosition): Coordinates | null =>
  Date.now() - timestamp <= MAX_FIX_AGE_MS
    ? {lat: coords.latitude, lon: coords.longitude}
    : null;

export const geolocation: Geolocation = {
  getPosition: () =>
    new Promise(resolve =>
      LocationService.getCurrentPosition(
        position => resolve(toRecentCoordinates(position)),
        () => resolve(null),
        {
          accuracy: {android: 'balanced', ios: 'hundredMeters'},
          timeout: FIX_TIMEOUT_MS,
          maximumAge: MAX_CACHED_FIX_AGE_MS,
          showLocationDialog: false,
          // The library's fused provider crashes with play-services-location 21.
          forceLocationManager: true,
        },
      ),
    ),
};
