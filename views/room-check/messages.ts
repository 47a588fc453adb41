export const messages = {
  title: 'Room check',
  delete: 'Delete room check',
  sections: {
    tools: 'With your phone',
    optional: 'Optional',
    manual: 'By eye',
  },
  progressLabel: 'Room check progress',
  introduction:
    'Start with what faces the bed, the shower and where you change. You can stop and come back at any time.',
  withoutAccess:
    'The tools need a pass or Pro. The steps by eye are always free.',
  describeNextStep: (stepName: string) => `Next: ${stepName}`,
  skip: 'Skip',
  skipRest: 'Skip the rest and finish',
  createReport: 'Create a report',
  doneStep: {
    text: 'Running it again adds a scan. Anything flagged before stays flagged.',
    viewResult: 'View the result',
    repeat: 'Run it again',
  },
};
