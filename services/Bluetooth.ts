export interface Bluetooth {}
