import {isUserOwned, type Scan} from '../scans/scan';
import type {BleDevice} from './bleDevice';

export const sortOrders = ['flaggedFirst', 'nearestFirst'] as const;

export type SortOrder = (typeof sortOrders)[number];

const flagOrder: BleDevice['flag'][] = ['camera_like', 'unknown', null];

/** The device's flag, unless the user has marked the device as their own. */
export const getActiveFlag = (scan: Scan, device: BleDevice) =>
  isUserOwned(scan, device.id) ? null : device.flag;

export const sortDevices = (
  scan: Scan,
  devices: BleDevice[],
  sortOrder: SortOrder,
): BleDevice[] => {
  const nearestFirst = [...devices].sort((a, b) => a.distanceM - b.distanceM);
  if (sortOrder === 'nearestFirst') {
    return nearestFirst;
  }
  return flagOrder.flatMap(flag =>
    nearestFirst.filter(device => getActiveFlag(scan, device) === flag),
  );
};

/** Orders `devices` like `previousDevices`, and appends the new ones in their given order. */
export const preserveOrder = (
  devices: BleDevice[],
  previousDevices: BleDevice[],
): BleDevice[] => {
  // A Map keeps a key at the position of its first insertion.
  const devicesById = new Map<string, BleDevice | null>();
  previousDevices.forEach(({id}) => devicesById.set(id, null));
  devices.forEach(device => devicesById.set(device.id, device));
  return [...devicesById.values()].filter(device => device !== null);
};
