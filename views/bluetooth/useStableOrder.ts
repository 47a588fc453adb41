import {useState} from 'react';
import type {BleDevice} from '../../domain/bluetooth/bleDevice';
import {preserveOrder} from '../../domain/bluetooth/sortDevices';

/**
 * Keeps rows from moving under a finger. The list takes the order of
 * `sortedDevices` only when `sortKey` changes, and stands still during a touch.
 * `sortedDevices` must be memoised.
 */
export const useStableOrder = (sortedDevices: BleDevice[], sortKey: string) => {
  const [isTouched, setIsTouched] = useState(false);
  const [list, setList] = useState({
    sortedDevices,
    sortKey,
    devices: sortedDevices,
  });

  const isOutdated =
    list.sortedDevices !== sortedDevices || list.sortKey !== sortKey;
  if (isOutdated && !isTouched) {
    const devices =
      list.sortKey === sortKey
        ? preserveOrder(sortedDevices, list.devices)
        : sortedDevices;
    setList({sortedDevices, sortKey, devices});
  }

  const endTouch = () => setIsTouched(false);
  return {
    devices: list.devices,
    touchHandlers: {
      onTouchStart: () => setIsTouched(true),
      onTouchEnd: endTouch,
      onTouchCancel: endTouch,
      onScrollEndDrag: endTouch,
    },
  };
};
