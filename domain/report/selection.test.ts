import {findRecentScans, limitSelection} from './selection';

test('recent scans are those within three hours of the newest', () => {
  const scans = [
    {id: 'newest', startedAt: '2027-01-10T21:00:00Z'},
    {id: 'recent', startedAt: '2027-01-10T18:00:00Z'},
    {id: 'old', startedAt: '2027-01-10T17:59:00Z'},
  ];

  expect(findRecentScans(scans).map(({id}) => id)).toEqual([
    'newest',
    'recent',
  ]);
});

test('a selection over the limit keeps its flagged scans', () => {
  const unflaggedScans = Array.from({length: 25}, (_, index) => ({
    id: `scan${index}`,
    flagCount: 0,
  }));
  const ids = limitSelection([
    ...unflaggedScans,
    {id: 'flagged', flagCount: 1},
  ]);

  expect(ids).toHaveLength(20);
  expect(ids).toContain('flagged');
});
