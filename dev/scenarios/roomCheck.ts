import type {Scenario} from './scenario';

export const roomCheckScenarios: Record<string, Scenario> = {};
