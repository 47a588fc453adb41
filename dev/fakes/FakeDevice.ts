import type {Device} from '../../services/Device';

export class FakeDevice implements Device {
  vibrationCount = 0;
  wakeLocks = new Set<symbol>();
  openedUrls: string[] = [];
  openedRadioSettings: string[] = [];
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

  openRadioSettings = async (radio: string) => {
    this.openedRadioSettings.push(radio);
  };
}
