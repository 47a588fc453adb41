export interface Magnetometer {}
