export const messages = {
  title: 'Find it',
  distanceUnit: 'metres, approx.',
  states: {
    rising: {
      title: 'Warmer',
      text: 'The signal is getting stronger. Keep going.',
    },
    falling: {
      title: 'Colder',
      text: 'The signal is getting weaker. Turn back.',
    },
    steady: {
      title: 'No change',
      text: 'Take a few slow steps in one direction.',
    },
    veryClose: {
      title: 'Very close',
      text: 'It is probably within reach. Look around here.',
    },
    searching: {title: 'Searching…', text: 'Listening for this device.'},
    lost: {
      title: 'Signal lost',
      text: 'Go back to where it was stronger. The device may also have gone to sleep.',
    },
    notFound: {
      title: 'No signal',
      text: 'It is out of range, asleep or has changed its identifier. A new scan may find it again.',
    },
  },
  tip: {
    title: 'Walk slowly, and pause',
    text: 'The meter shows strength, not direction. Your body and walls weaken the signal.',
  },
  findLens: 'Look for a lens',
};
