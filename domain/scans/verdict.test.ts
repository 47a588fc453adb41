import {getVerdict} from './verdict';

const completeScan = {
  flagCount: 0,
  hasCameraEvidence: false,
  status: 'complete',
  limitations: [],
};

test.each([
  [{}, 'nothingFlagged'],
  [{limitations: ['largerSubnet', 'discoveryFailed']}, 'nothingFlagged'],
  [{limitations: ['fewDevices']}, 'inconclusive'],
  [{limitations: ['socketsBlocked']}, 'inconclusive'],
  [{status: 'stopped'}, 'inconclusive'],
  [{flagCount: 1}, 'unexplained'],
  [
    {flagCount: 1, hasCameraEvidence: true, status: 'stopped'},
    'cameraEvidence',
  ],
])('a scan with %j is %s', (fields, expected) => {
  expect(getVerdict({...completeScan, ...fields})).toBe(expected);
});
