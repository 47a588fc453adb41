import type {Bluetooth} from '../services/Bluetooth';

export const bluetooth: Bluetooth = {};
