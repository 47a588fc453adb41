import type {Scenario} from './scenario';

export const bluetoothScenarios: Record<string, Scenario> = {};
