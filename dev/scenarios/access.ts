import type {Scenario} from './scenario';

export const accessScenarios: Record<string, Scenario> = {};
