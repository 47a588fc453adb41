import type {Device} from '../../services/Device';

export class FakeDevice implements Device {
  vibrationCount = 0;
  wakeLocks = new Set<symbol>();
  openedUrls: string[] = [];
  openedSettingsPages: string[] = [];
  canOpenUrls = true;

  vibrate = () => {
    this.vibrationCount++;
  };

  acquireWakeLock = () => {
    const wakeLock = Symbol();
    this.wakeLocks.add(wakeLock);
    return () => {
      this.wakeLocks.delete(wakeLock);
    };
  };

  openUrl = async (url: string) => {
    if (!this.canOpenUrls) {
      throw new Error(`FakeDevice: no app handles ${url}.`);
    }
    this.openedUrls.push(url);
  };

  openSystemSettings = async (page: string) => {
    this.openedSettingsPages.push(page);
  };
}
