import type {Advertisement} from '../../services/Bluetooth';

const DEFAULT_TX_POWER_DBM = -59;
const PATH_LOSS_EXPONENT = 2.5;
const LOSS_AT_ONE_METRE_DB = 59;
const MIN_DISTANCE_M = 0.1;

const IBEACON_PAYLOAD = /^4c000215[0-9a-f]{40}([0-9a-f]{2})/;

const isInRange = (
  value: number | null,
  min: number,
  max: number,
): value is number => value !== null && value >= min && value <= max;

/** Radios report 127 or 0 for "unavailable". */
export const isValidRssi = (rssi: number | null): rssi is number =>
  isInRange(rssi, -127, -1);

/** An iBeacon's own RSSI at 1 m. Null for other packets and for an uncalibrated beacon. */
export const readBeaconTxPower = ({
  manufacturerDataHex,
}: Advertisement): number | null => {
  const byteHex = manufacturerDataHex?.match(IBEACON_PAYLOAD)?.[1];
  const txPower = byteHex === undefined ? null : parseInt(byteHex, 16) - 256;
  return isInRange(txPower, -100, -20) ? txPower : null;
};

/** The RSSI at 1 m that the advertised transmit power implies. */
export const readAdvertisedTxPower = ({
  txPowerLevel,
}: Advertisement): number | null =>
  isInRange(txPowerLevel, -100, 20)
    ? txPowerLevel - LOSS_AT_ONE_METRE_DB
    : null;

/** Rounded to 0.1 m. `txPower` is the expected RSSI at 1 m. */
export const estimateDistanceM = (
  rssi: number,
  txPower: number | null,
): number => {
  const lossDb = (txPower ?? DEFAULT_TX_POWER_DBM) - rssi;
  const distanceM = 10 ** (lossDb / (10 * PATH_LOSS_EXPONENT));
  return Math.max(MIN_DISTANCE_M, Math.round(distanceM * 10) / 10);
};
