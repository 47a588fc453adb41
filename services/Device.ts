import type {Unsubscribe} from './Unsubscribe';

export interface Device {
  vibrate(): void;
  /** Keeps the screen on until every returned function has been called. */
  acquireWakeLock(): Unsubscribe;
  /** Opens an `https:` or `tel:` URL. Rejects when no app handles it. */
  openUrl(url: string): Promise<void>;
  /** Opens that page of the system settings on Android, and the app's page on iOS. */
  openSystemSettings(page: 'wifi' | 'bluetooth' | 'location'): Promise<void>;
}
