import type {IconName} from '../../components/icons/iconPaths';

export interface OnboardingPage {
  icon: IconName;
  title: string;
  rows: {icon: IconName; title: string; text: string}[];
  note?: string;
}

const pages: OnboardingPage[] = [
  {
    icon: 'camera',
    title: 'Check your room\nin a few minutes',
    rows: [
      {
        icon: 'wifi',
        title: 'Wi-Fi',
        text: 'Spots cameras on the room’s network',
      },
      {
        icon: 'bluetooth',
        title: 'Bluetooth',
        text: 'Lists nearby devices and how close they are',
      },
      {
        icon: 'camera',
        title: 'Camera',
        text: 'Shows lens glints, infrared and hiding places',
      },
      {
        icon: 'magnet',
        title: 'Magnetic',
        text: 'Senses magnets and metal at close range',
      },
    ],
  },
  {
    icon: 'info',
    title: 'Indicators only,\nnot a guarantee',
    rows: [
      {
        icon: 'eye',
        title: 'A helper, not professional equipment',
        text: 'No phone finds every camera. Look around with your own eyes too.',
      },
      {
        icon: 'question',
        title: 'A flag is a reason to look',
        text: 'Many have an innocent explanation, and the app tells you which.',
      },
      {
        icon: 'phoneCall',
        title: 'Suspect illegal recording?',
        text: 'Leave the device alone and contact the authorities.',
      },
    ],
  },
  {
    icon: 'lock',
    title: 'Your scans stay\non this phone',
    rows: [
      {
        icon: 'wifi',
        title: 'Local network and Bluetooth',
        text: 'To find the devices around you',
      },
      {
        icon: 'camera',
        title: 'Camera',
        text: 'To look for lenses. Only a frame you send for AI analysis leaves the phone.',
      },
      {
        icon: 'location',
        title: 'Location, if you like',
        text: 'To name the Wi-Fi and the place of a scan',
      },
    ],
    note: 'Each tool asks when it first needs a permission. All tools are free for 3 days, and the trial charges nothing.',
  },
];

export const messages = {
  pages,
  next: 'Next',
  start: 'Start',
  describePosition: (pageNumber: number) =>
    `Page ${pageNumber} of ${pages.length}`,
};
