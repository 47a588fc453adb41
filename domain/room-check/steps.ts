import {scanTools, type ScanTool} from '../scans/scanResult';

/** The steps that the user does by eye. Their identifiers are stored. */
export const manualStepIds = [
  'smokeAlarm',
  'clock',
  'chargers',
  'vents',
  'mirror',
  'hotspot',
] as const;

export type ManualStepId = (typeof manualStepIds)[number];

export type StepId = ScanTool | ManualStepId;

export const stepIds: readonly StepId[] = [...scanTools, ...manualStepIds];

export const isManualStep = (stepId: string): stepId is ManualStepId =>
  manualStepIds.some(manualStepId => manualStepId === stepId);

/** AI needs the internet, and many phones have no magnetometer. */
export const isOptionalStep = (stepId: StepId): boolean =>
  stepId === 'ai' || stepId === 'magnetic';
