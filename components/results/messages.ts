import type {ScanLimitation} from '../../domain/scans/limitations';
import type {ScanTool} from '../../domain/scans/scanResult';
import {formatCount} from '../../helpers/format';

const describeDevices = (count: number) =>
  `${formatCount(count, 'device')} to check`;
const describeMarks = (count: number) => `${formatCount(count, 'spot')} marked`;

const flagHeadlines: Record<ScanTool, (count: number) => string> = {
  wifi: describeDevices,
  bluetooth: describeDevices,
  lens: describeMarks,
  ir: describeMarks,
  ai: count => `${formatCount(count, 'object')} worth a closer look`,
  magnetic: count => formatCount(count, 'spike'),
};

const blindSpots: Record<ScanTool, string> = {
  wifi: 'This scan cannot see a camera that uses a memory card, mobile data or another network.',
  bluetooth:
    'Few hidden cameras use Bluetooth, so this scan misses most of them.',
  lens: 'A lens only shines back when you face it, and tinted plastic can hide it.',
  ir: 'This only shows night-vision lights that are on and that this phone can see.',
  ai: 'A box marks a common hiding place, not a camera. Other objects were not checked.',
  magnetic:
    'The sensor reacts to magnets and metal at close range. It is the weakest of the four tools.',
};

const limitations: Record<ScanLimitation, {title: string; text: string}> = {
  fewDevices: {
    title: 'Few devices visible; the network may hide them',
    text: 'Hotel networks often do. This scan tells you little here.',
  },
  socketsBlocked: {
    title: 'The phone could not reach this network',
    text: 'A VPN can block it. Turn the VPN off and scan again.',
  },
  largerSubnet: {
    title: 'Only part of this network was scanned',
    text: 'It is a large one, so the scan covered the 254 addresses around this phone.',
  },
  proxiedResponses: {
    title: 'The router answers for every address',
    text: 'Those answers were ignored, so a quiet device may be missing from the list.',
  },
  discoveryFailed: {
    title: 'Some checks could not run',
    text: 'A camera without open ports may have been missed. Try scanning again.',
  },
  wifiLost: {
    title: 'Wi-Fi was lost during the scan',
    text: 'What was found until then is kept. Reconnect and scan again.',
  },
  networkChanged: {
    title: 'The network changed during the scan',
    text: 'What was found until then is kept. Join the room’s Wi-Fi and scan again.',
  },
  noAdvertisements: {
    title: 'No Bluetooth device was heard',
    text: 'That is unusual indoors, so the scan may not have worked. Turn Bluetooth off and on, then scan again.',
  },
  bluetoothInterrupted: {
    title: 'Bluetooth stopped during the scan',
    text: 'What was found until then is kept. Turn it on and scan again.',
  },
  noTorch: {
    title: 'The torch was not available',
    text: 'A lens only shines back when a light is right beside the camera.',
  },
  tooBright: {
    title: 'The room was too bright',
    text: 'Night vision only switches on in the dark, so it could not have been seen.',
  },
  infraredUnconfirmed: {
    title: 'This camera may not see infrared',
    text: 'It did not show a TV remote’s flash. Rely on Lens mode instead.',
  },
  appBackgrounded: {
    title: 'You left the app during the scan',
    text: 'What was found until then is kept. Keep the app open next time.',
  },
};

export const messages = {
  flagHeadlines,
  blindSpots,
  limitations,
  stoppedEarly: {
    title: 'Stopped early',
    text: 'The scan did not finish, so it may have missed something.',
  },
  blindSpotTitle: 'What this cannot tell you',
  inconclusive: 'Inconclusive',
  nothingFlagged: 'Nothing flagged',
  disclaimer: 'Indicators only, not a guarantee',
  advice: 'What to do',
  scanAgain: 'Scan again',
  done: 'Done',
  saveStatuses: {
    draft: '',
    saving: 'Saving…',
    saved: 'Saved to History',
    failed: 'Not saved',
  },
  saveFailed: {
    title: 'This scan is not saved',
    text: 'The phone may be out of storage. Free some space and try again before you close the app.',
    retry: 'Retry',
  },
  userOwned: {
    title: 'This is mine',
    description: 'Your own devices don’t count as flags.',
    badge: 'Mine',
  },
  unavailable: {
    title: 'This scan can’t be opened',
    text: 'It was deleted, or its saved data is damaged. Your other scans are not affected.',
  },
  describeDeviceCount: (count: number, duration: string) =>
    `${formatCount(count, 'device')} found in ${duration}`,
};
