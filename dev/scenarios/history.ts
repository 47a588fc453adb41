import type {Scenario} from './scenario';

export const historyScenarios: Record<string, Scenario> = {};
