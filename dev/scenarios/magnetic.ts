import type {Scenario} from './scenario';

export const magneticScenarios: Record<string, Scenario> = {};
