export const messages = {
  title: 'Device',
  whyFlagged: 'Why flagged',
  details: 'Details',
  kind: 'Looks like',
  vendor: 'Maker',
  distance: 'Distance',
  signal: 'Signal',
  txPower: 'Signal at 1 m',
  manufacturerId: 'Maker code',
  identifier: 'Identifier',
  unknown: 'Unknown',
  tracker: {
    title: 'An item tracker, not a camera',
    text: 'It helps its owner find keys or luggage. If it turns up in your things and is not yours, keep it and tell the police.',
  },
  findIt: 'Find it',
};
