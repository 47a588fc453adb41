import type {Magnetometer} from '../services/Magnetometer';

export const magnetometer: Magnetometer = {};
