import type {ScreenParams} from '../../services/Navigator';

interface LegalDocument {
  title: string;
  sections: {heading: string; text: string}[];
}

const disclaimer: LegalDocument = {
  title: 'Disclaimer',
  sections: [
    {
      heading: 'Indicators only, not a guarantee',
      text: 'This app is an assistive tool, not professional detection equipment. It can miss a camera, and it can flag something harmless.',
    },
    {
      heading: 'What it cannot find',
      text: 'A camera that records to a memory card or uses another network does not show up on the Wi-Fi. Few cameras use Bluetooth. A lens only shines back when you face it. Use several tools, and look with your own eyes.',
    },
    {
      heading: 'If you suspect illegal recording',
      text: 'Put your safety first, leave the device alone and contact the local authorities. The app does not give legal advice.',
    },
  ],
};

export const privacyPolicySections: LegalDocument['sections'] = [
  {
    heading: 'Your scans stay on this phone',
    text: 'Scans, photos, places and settings are stored only on this phone and are left out of cloud backups. There is no sign-in, no analytics and no advertising network. Deleting a scan, or the app, removes them.',
  },
  {
    heading: 'AI analysis',
    text: 'When you tap “Analyze with AI”, that one frame is sent over an encrypted connection to our server, without its location or other metadata. It is analysed in memory and is not stored. The server keeps your IP address in memory briefly, only to limit how often it is asked.',
  },
  {
    heading: 'Wi-Fi and Bluetooth',
    text: 'The Wi-Fi scan asks devices on the network you have joined what they are. It tries no passwords and opens no video. The Bluetooth scan only looks at what nearby devices announce.',
  },
  {
    heading: 'Location',
    text: 'If you allow it, the app takes one position for each scan or room check, and one to show the local emergency number. The place is named on the phone, without a map service. What you share names the place but has no coordinates.',
  },
  {
    heading: 'Purchases',
    text: 'Apple or Google handles subscriptions. The app learns only whether yours is active and when it ends.',
  },
];

const privacy: LegalDocument = {
  title: 'Privacy and licences',
  sections: [
    ...privacyPolicySections,
    {
      heading: 'Data in this app',
      text: 'Place names are adapted from GeoNames (geonames.org), under CC BY 4.0. Country boundaries are from country-coder (ISC). Hardware makers are from the IEEE’s public registry, and Bluetooth makers from the Bluetooth SIG’s assigned numbers. Emergency numbers are checked against libphonenumber (Apache 2.0).',
    },
    {
      heading: 'Software in this app',
      text: 'The app is built on open-source libraries, which Settings lists under “Open-source licences”. AI analysis uses NanoDet (Apache 2.0) and photos from Open Images (CC BY 2.0).',
    },
  ],
};

const terms: LegalDocument = {
  title: 'Terms of use',
  sections: [
    {
      heading: 'Using the app',
      text: 'Use it to check a place where you are staying, on a network that you are allowed to join. Results are indicators only and come without a guarantee, as far as the law allows.',
    },
    {
      heading: 'Trial and pass',
      text: 'The 3-day trial is free and does not turn into a subscription. After it, one ad a day unlocks all tools for an hour. Both include 10 AI analyses an hour. Your History stays open without either.',
    },
    {
      heading: 'Pro',
      text: 'Pro is charged to your store account and renews each week, month or year at the price shown, unless you cancel at least 24 hours before the period ends. Cancel it, or ask for a refund, in your store account. Deleting the app does not cancel it.',
    },
  ],
};

export const messages: Record<
  ScreenParams['Legal']['document'],
  LegalDocument
> = {disclaimer, privacy, terms};
