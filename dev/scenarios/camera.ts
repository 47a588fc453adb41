import type {Scenario} from './scenario';

export const cameraScenarios: Record<string, Scenario> = {};
