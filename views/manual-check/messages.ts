import type {ManualStepId} from '../../domain/room-check/steps';

interface Guide {
  /** Under the drawing: where a lens would sit. */
  caption: string;
  signs: string[];
  innocentExplanation: string;
}

const guides: Record<ManualStepId, Guide> = {
  smokeAlarm: {
    caption: 'A lens would sit in a pinhole on the side that faces the bed.',
    signs: [
      'A tiny hole with glass behind it that shines in your torch',
      'Two alarms close together, or one right above the bed or shower',
      'A USB cable or a memory card slot',
    ],
    innocentExplanation:
      'Real alarms have slots, a test button and a blinking light. Look from the floor, and never cover, open or remove one.',
  },
  clock: {
    caption: 'A lens would hide behind the dark front, beside the digits.',
    signs: [
      'A round dot behind tinted or mirrored plastic, with your torch held close',
      'A clock, speaker or ornament turned to face the bed',
      'A memory card slot on the back or underneath',
    ],
    innocentExplanation:
      'Many clocks have a small light sensor that dims the display. It can look much like a lens.',
  },
  chargers: {
    caption: 'A lens would sit in the flat face, above the USB port.',
    signs: [
      'A pinhole in a charger, adapter, power strip or socket',
      'A charger that was already plugged in and faces the bed or shower',
      'A glossy black front, or a memory card slot under a cover',
    ],
    innocentExplanation:
      'Guests forget chargers, and many have a power light. Sockets also have screws that glint.',
  },
  vents: {
    caption: 'A lens would look out between the slats.',
    signs: [
      'A point of reflected light when you sweep your torch along the slats',
      'One slat bent aside, or a dust-free patch',
      'A cable, a small box or a faint light behind the grille',
    ],
    innocentExplanation:
      'Ducts hold screws, foil and fan parts that shine too. Don’t climb up or unscrew anything.',
  },
  mirror: {
    caption: 'A lens would sit behind see-through glass, or in the frame.',
    signs: [
      'A space or a dot behind the glass, with the lights off and your torch against it',
      'A small patch where the silver backing is missing',
      'A pinhole in the frame of a mirror or picture, or in a hook',
    ],
    innocentExplanation:
      'Old mirrors have dark spots, and lit mirrors have sensors and wiring. The fingertip test is not reliable.',
  },
  hotspot: {
    caption:
      'A camera can make its own Wi-Fi network, named like a serial number.',
    signs: [
      'In your phone’s Wi-Fi list, a name that is a long string of letters and digits',
      'A name with CAM, IPC, HD, DVR or A9 in it',
      'Full signal here that fades when you leave the room',
    ],
    innocentExplanation:
      'Printers, TVs, air conditioners and dashcams make such networks too. Write the name down, but don’t join it.',
  },
};

export const messages = {
  guides,
  sampleList: {
    title: 'Wi-Fi',
    networkNames: ['Hotel Guest', 'HD-7F3A92C41B', 'Café Central', 'Flat 3'],
  },
  subtitle: 'By eye',
  signsTitle: 'Look for',
  innocentTitle: 'Often harmless',
  openWifiSettings: 'Open Settings',
  nothingNoticed: 'Nothing noticed',
  noticed: 'Noticed something',
  afterNoticing: {
    title: 'Leave it as it is',
    text: 'Don’t touch, unplug or join it. Take a photo or a screenshot, and note what you saw for your report.',
    withdraw: 'It was nothing after all',
    done: 'Done',
  },
};
