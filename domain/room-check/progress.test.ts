import {findDecisiveScan, getProgress, isResumable} from './progress';
import {manualStepIds} from './steps';

const createScan = (tool, fields = {}) => ({
  tool,
  flagCount: 0,
  hasCameraEvidence: false,
  status: 'complete',
  limitations: [],
  ...fields,
});

const cameraFlag = {flagCount: 1, hasCameraEvidence: true};
const requiredScans = ['wifi', 'bluetooth', 'lens', 'ir'].map(tool =>
  createScan(tool),
);
const nothingNoticed = Object.fromEntries(
  manualStepIds.map(stepId => [stepId, 'nothingNoticed']),
);

const getWifiStep = (scans, answers = {}) =>
  getProgress({answers}, scans).steps[0];

const getVerdict = (answers, scans) =>
  getProgress({answers: {...nothingNoticed, ...answers}}, scans).verdict;

test('a repeated scan does not hide an earlier flag', () => {
  expect(
    getWifiStep([createScan('wifi'), createScan('wifi', cameraFlag)]).status,
  ).toBe('cameraEvidence');
});

test('a complete scan supersedes an inconclusive one', () => {
  expect(
    getWifiStep([createScan('wifi', {status: 'stopped'}), createScan('wifi')])
      .status,
  ).toBe('nothingFlagged');
});

test('a scan supersedes a skip', () => {
  expect(
    getWifiStep([createScan('wifi', cameraFlag)], {wifi: 'skipped'}).status,
  ).toBe('cameraEvidence');
});

test('the decisive scan is the one with most flags', () => {
  const step = getWifiStep([
    createScan('wifi', cameraFlag),
    createScan('wifi', {...cameraFlag, flagCount: 3}),
  ]);

  expect(findDecisiveScan(step).flagCount).toBe(3);
});

test('the next step passes over the optional tools', () => {
  expect(getProgress({answers: {}}, requiredScans).nextStepId).toBe(
    'smokeAlarm',
  );
});

test('the verdict is nothingFlagged when every required step is unflagged', () => {
  expect(getVerdict({}, requiredScans)).toBe('nothingFlagged');
});

test('a skipped required step makes the verdict inconclusive', () => {
  expect(getVerdict({vents: 'skipped'}, requiredScans)).toBe('inconclusive');
});

test('an inconclusive required scan makes the verdict inconclusive', () => {
  const scans = [
    createScan('wifi', {limitations: ['fewDevices']}),
    ...requiredScans.slice(1),
  ];

  expect(getVerdict({}, scans)).toBe('inconclusive');
});

test('a flag of an optional tool counts in the verdict', () => {
  expect(
    getVerdict({}, [...requiredScans, createScan('magnetic', {flagCount: 2})]),
  ).toBe('unexplained');
});

test('something noticed by eye counts as camera evidence', () => {
  expect(getVerdict({clock: 'noticed'}, requiredScans)).toBe('cameraEvidence');
});

test.each([
  ['2027-01-11T08:59:00Z', 'lens', true],
  ['2027-01-11T09:00:00Z', 'lens', false],
  ['2027-01-10T21:05:00Z', null, false],
])(
  'at %s with next step %s, isResumable returns %s',
  (time, nextStepId, expected) => {
    expect(
      isResumable(
        {startedAt: '2027-01-10T21:00:00Z'},
        {nextStepId},
        Date.parse(time),
      ),
    ).toBe(expected);
  },
);
