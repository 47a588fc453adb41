import type {Advertisement} from '../../services/Bluetooth';
import {sanitizeText} from '../sanitizeText';

// Signatures read only the leading bytes; the rest holds counters and measurements.
const PAYLOAD_PREFIX_LENGTH = 20;
const SERVICE_DATA_PREFIX_LENGTH = 2;
const COMPANY_ID_LENGTH = 4;

// These bound the memory and the work for a device whose fields keep changing.
const MAX_NAME_COUNT = 4;
const MAX_PAYLOAD_COUNT = 4;
const MAX_SERVICE_COUNT = 32;

const BASE_UUID = /^0000([0-9a-f]{4})-0000-1000-8000-00805f9b34fb$/;

const shortenUuid = (uuid: string) => uuid.replace(BASE_UUID, '$1');

const parseCompanyId = (payloadHex: string) =>
  parseInt(payloadHex.slice(2, 4) + payloadHex.slice(0, 2), 16);

/** Everything that one device has said about itself, over all its packets. */
export class DeviceProfile {
  /** Increases whenever a packet adds a value. */
  revision = 0;
  private rawNames = new Set<string>();
  private payloads = new Set<string>();
  private services = new Set<string>();

  addAdvertisement(advertisement: Advertisement) {
    const {name, manufacturerDataHex, serviceUuids, serviceDataHex} =
      advertisement;
    if (name) {
      this.addValue(this.rawNames, name, MAX_NAME_COUNT);
    }
    if (
      manufacturerDataHex &&
      manufacturerDataHex.length >= COMPANY_ID_LENGTH
    ) {
      const prefix = manufacturerDataHex.slice(0, PAYLOAD_PREFIX_LENGTH);
      this.addValue(this.payloads, prefix, MAX_PAYLOAD_COUNT);
    }
    for (const uuid of serviceUuids) {
      this.addValue(this.services, uuid, MAX_SERVICE_COUNT);
    }
    for (const [uuid, dataHex] of Object.entries(serviceDataHex)) {
      const prefix = dataHex.slice(0, SERVICE_DATA_PREFIX_LENGTH);
      this.addValue(
        this.services,
        `${shortenUuid(uuid)}:${prefix}`,
        MAX_SERVICE_COUNT,
      );
    }
  }

  /** The longest name, since a device can also advertise a shortened one. */
  getName(): string | null {
    const names = [...this.rawNames].map(sanitizeText);
    return names.sort((a, b) => b.length - a.length)[0] || null;
  }

  /** The leading bytes of each manufacturer payload, in hexadecimal. */
  getPayloads(): string[] {
    return [...this.payloads];
  }

  getCompanyIds(): number[] {
    return this.getPayloads().map(parseCompanyId);
  }

  /** A 16-bit UUID such as `feaa`, or a 128-bit one. Service data appends its first byte: `feaa:40`. */
  getServices(): string[] {
    return [...this.services].map(shortenUuid);
  }

  private addValue(values: Set<string>, value: string, maxCount: number) {
    if (values.size < maxCount && !values.has(value)) {
      values.add(value);
      this.revision++;
    }
  }
}
