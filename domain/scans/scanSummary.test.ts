import storedRecords from '../../test/fixtures/storageVersion1.json';
import {parseScanSummary} from './scanSummary';

const {summary} = storedRecords['scan:wifi'];

test.each(Object.keys(summary))('a summary without %s is rejected', name => {
  expect(() => parseScanSummary({...summary, [name]: undefined})).toThrow(
    `summary.${name} is missing or invalid.`,
  );
});

test.each([
  ['tool', 'radar'],
  ['startedAt', 'yesterday'],
  ['utcOffsetMinutes', 1e12],
  ['flagCount', -1],
  ['limitations', ['unknownLimitation']],
])('a summary whose %s is %j is rejected', (name, value) => {
  expect(() => parseScanSummary({...summary, [name]: value})).toThrow(
    `summary.${name} is missing or invalid.`,
  );
});
