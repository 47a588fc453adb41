export const messages = {
  title: 'If you find a camera',
  describeCountry: (countryName: string) =>
    `Emergency number in ${countryName}`,
  call: 'Call',
  callHint: 'Call if you feel in danger. Otherwise contact the local police.',
  describeCallFailure: (policeNumber: string) =>
    `This device cannot make calls. Dial ${policeNumber} from a phone.`,
  changeCountry: 'Change country',
  unknownCountry: {
    title: 'Which country are you in?',
    text: 'Choose it to see the number that reaches the police.',
    action: 'Choose country',
  },
  unlistedCountry: {
    title: 'No police number is listed for this country',
    text: 'Ask someone you trust, or try 112 from a mobile phone: it reaches the emergency services in many countries.',
    action: 'Choose another country',
  },
  stepsTitle: 'What to do now',
  steps: [
    {
      title: 'Put your safety first',
      text: 'Leave the room if you feel unsafe. You do not have to confront anyone.',
    },
    {
      title: 'Leave it as it is',
      text: 'Do not unplug or open it. Never cover, open or disable a smoke alarm.',
    },
    {
      title: 'Photograph it',
      text: 'One close picture, and one that shows where it points.',
    },
    {title: 'Tell the police', text: 'Ask for a report number.'},
    {
      title: 'Tell the booking site',
      text: 'Do this once you have left: they may tell the host.',
    },
  ],
  shareScans: 'Share my scans',
};
