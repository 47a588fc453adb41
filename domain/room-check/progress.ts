import {HOUR_MS} from '../durations';
import type {ScanSummary} from '../scans/scanSummary';
import {getVerdict, type Verdict} from '../scans/verdict';
import type {RoomCheck, StepAnswer} from './roomCheck';
import {isOptionalStep, stepIds, type StepId} from './steps';

export type StepStatus = Verdict | 'skipped' | 'pending';

export interface Step {
  id: StepId;
  status: StepStatus;
  /** Newest first; empty for a manual step. */
  scans: ScanSummary[];
}

export interface RoomCheckProgress {
  steps: Step[];
  /** The first required step that is pending; null when the check is finished. */
  nextStepId: StepId | null;
  requiredCount: number;
  /** Required steps that were done or skipped. */
  settledCount: number;
  flaggedCount: number;
  verdict: Verdict;
}

/** A later scan never hides a flag, but a complete scan supersedes an inconclusive one. */
const verdictsByPrecedence: Verdict[] = [
  'cameraEvidence',
  'unexplained',
  'nothingFlagged',
  'inconclusive',
];

const answerStatuses: Record<StepAnswer, StepStatus> = {
  noticed: 'cameraEvidence',
  nothingNoticed: 'nothingFlagged',
  skipped: 'skipped',
};

export const summaryGroups = [
  'flagged',
  'inconclusive',
  'unchecked',
  'checked',
] as const;

export type SummaryGroup = (typeof summaryGroups)[number];

const groupsByStatus: Record<StepStatus, SummaryGroup> = {
  cameraEvidence: 'flagged',
  unexplained: 'flagged',
  inconclusive: 'inconclusive',
  skipped: 'unchecked',
  pending: 'unchecked',
  nothingFlagged: 'checked',
};

export const getGroupSteps = (steps: Step[], group: SummaryGroup): Step[] =>
  steps.filter(({status}) => groupsByStatus[status] === group);

const getStepStatus = (
  answer: StepAnswer | undefined,
  scans: ScanSummary[],
): StepStatus => {
  const verdicts = scans.map(getVerdict);
  return (
    verdictsByPrecedence.find(verdict => verdicts.includes(verdict)) ??
    (answer === undefined ? 'pending' : answerStatuses[answer])
  );
};

const getOverallVerdict = (steps: Step[]): Verdict => {
  if (steps.some(({status}) => status === 'cameraEvidence')) {
    return 'cameraEvidence';
  }
  if (steps.some(({status}) => status === 'unexplained')) {
    return 'unexplained';
  }
  const isComplete = steps.every(
    ({id, status}) => isOptionalStep(id) || status === 'nothingFlagged',
  );
  return isComplete ? 'nothingFlagged' : 'inconclusive';
};

/** `scans` are the scans of this room check, newest first. */
export const getProgress = (
  {answers}: Pick<RoomCheck, 'answers'>,
  scans: ScanSummary[],
): RoomCheckProgress => {
  const steps = stepIds.map((id): Step => {
    const stepScans = scans.filter(({tool}) => tool === id);
    return {
      id,
      scans: stepScans,
      status: getStepStatus(answers[id], stepScans),
    };
  });
  const requiredSteps = steps.filter(({id}) => !isOptionalStep(id));
  const pendingSteps = requiredSteps.filter(({status}) => status === 'pending');
  return {
    steps,
    nextStepId: pendingSteps[0]?.id ?? null,
    requiredCount: requiredSteps.length,
    settledCount: requiredSteps.length - pendingSteps.length,
    flaggedCount: getGroupSteps(steps, 'flagged').length,
    verdict: getOverallVerdict(steps),
  };
};

/** The scan that gives a tool step its status: of those with that verdict, the one with most flags. */
export const findDecisiveScan = ({status, scans}: Step) =>
  scans
    .filter(scan => getVerdict(scan) === status)
    .sort((a, b) => b.flagCount - a.flagCount)[0];

/** After this long the traveller is probably in another room. */
const RESUME_WINDOW_MS = 12 * HOUR_MS;

export const isResumable = (
  {startedAt}: RoomCheck,
  {nextStepId}: RoomCheckProgress,
  timeMs: number,
): boolean =>
  nextStepId !== null && timeMs - Date.parse(startedAt) < RESUME_WINDOW_MS;
