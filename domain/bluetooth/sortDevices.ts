import {isUserOwned, type Scan} from '../scans/scan';
import type {BleDevice} from './bleDevice';

export const sortOrders = ['flaggedFirst', 'nearestFirst'] as const;

export type SortOrder = (typeof sortOrders)[number];

const flagRanks = {camera_like: 0, unknown: 1, none: 2};

/** The device's flag, unless the user has marked the device as their own. */
export const getActiveFlag = (scan: Scan, device: BleDevice) =>
  isUserOwned(scan, device.id) ? null : device.flag;

export const sortDevices = (
  scan: Scan,
  devices: BleDevice[],
  sortOrder: SortOrder,
): BleDevice[] => {
  const getRank = (device: BleDevice) =>
    sortOrder === 'flaggedFirst'
      ? flagRanks[getActiveFlag(scan, device) ?? 'none']
      : 0;
  return [...devices].sort(
    (a, b) => getRank(a) - getRank(b) || a.distanceM - b.distanceM,
  );
};

/** Orders `devices` like `previousDevices`, and appends the new ones in their given order. */
export const preserveOrder = (
  devices: BleDevice[],
  previousDevices: BleDevice[],
): BleDevice[] => {
  const indexes = new Map(previousDevices.map(({id}, index) => [id, index]));
  const getIndex = ({id}: BleDevice) => indexes.get(id) ?? indexes.size;
  return [...devices].sort((a, b) => getIndex(a) - getIndex(b));
};
