import type {Advertisement} from '../../services/Bluetooth';
import type {BleDevice} from './bleDevice';
import {classifyDevice, type DeviceIdentity} from './classifyDevice';
import {DeviceProfile} from './DeviceProfile';
import {MovingAverage} from './MovingAverage';
import {
  estimateDistanceM,
  isValidRssi,
  readAdvertisedTxPower,
  readBeaconTxPower,
} from './signal';

const RSSI_TIME_CONSTANT_MS = 2000;
const MAX_RSSI_WEIGHT = 0.3;

interface DeviceEntry {
  id: string;
  profile: DeviceProfile;
  averageRssi: MovingAverage;
  hasRssi: boolean;
  beaconTxPower: number | null;
  advertisedTxPower: number | null;
  /** Reused until the profile's revision changes. */
  classification: {revision: number; identity: DeviceIdentity} | null;
}

const createEntry = (id: string): DeviceEntry => ({
  id,
  profile: new DeviceProfile(),
  averageRssi: new MovingAverage(RSSI_TIME_CONSTANT_MS, MAX_RSSI_WEIGHT),
  hasRssi: false,
  beaconTxPower: null,
  advertisedTxPower: null,
  classification: null,
});

const createDevice = (entry: DeviceEntry): BleDevice => {
  const {id, profile} = entry;
  if (entry.classification?.revision !== profile.revision) {
    entry.classification = {
      revision: profile.revision,
      identity: classifyDevice(profile),
    };
  }
  const rssi = Math.round(entry.averageRssi.value);
  const txPower = entry.beaconTxPower ?? entry.advertisedTxPower;
  const distanceM = estimateDistanceM(rssi, txPower);
  return {id, rssi, txPower, distanceM, ...entry.classification.identity};
};

/** Merges packets per device. */
export class DeviceTable {
  private entries = new Map<string, DeviceEntry>();

  addAdvertisement(advertisement: Advertisement, timeMs: number) {
    const {deviceId, rssi} = advertisement;
    const entry = this.entries.get(deviceId) ?? this.addEntry(deviceId);
    entry.profile.addAdvertisement(advertisement);
    entry.beaconTxPower =
      readBeaconTxPower(advertisement) ?? entry.beaconTxPower;
    entry.advertisedTxPower =
      readAdvertisedTxPower(advertisement) ?? entry.advertisedTxPower;
    if (isValidRssi(rssi)) {
      entry.averageRssi.addSample(rssi, timeMs);
      entry.hasRssi = true;
    }
  }

  /** The devices with a valid RSSI, in the order of their discovery. */
  getDevices(): BleDevice[] {
    return [...this.entries.values()]
      .filter(({hasRssi}) => hasRssi)
      .map(createDevice);
  }

  private addEntry(deviceId: string): DeviceEntry {
    const entry = createEntry(deviceId);
    this.entries.set(deviceId, entry);
    return entry;
  }
}
