import {messages as photoMessages} from '../../components/results/photo/messages';
import {messages as resultMessages} from '../../components/results/messages';
import {formatCount} from '../../helpers/format';

export interface Hint {
  title: string;
  text: string;
  isWarning?: boolean;
}

const createWarning = (title: string, text: string): Hint => ({
  title,
  text,
  isWarning: true,
});

const captureFailed = createWarning(
  'The photo could not be taken',
  'Nothing was marked or saved. Hold still and try again.',
);

const infraredUnconfirmed = createWarning(
  'This camera may not see infrared',
  'Try another remote, as some use radio. If none flashes, rely on Lens mode.',
);

const tooBright = createWarning(
  'The room is too bright',
  'Night vision only switches on in the dark. Turn off the lights and close the curtains.',
);

const noTorch = createWarning(
  'The torch is not available',
  'Hold another light right beside the phone, and tap any bright dot.',
);

const markerHints = {
  lens: {
    title: 'Move slowly. Tap any bright dot.',
    text: 'A lens shines back from about an arm’s length.',
  },
  ir: {
    title: 'Darken the room. Tap any glowing dot.',
    text: 'Point the screen side at the room. Night vision glows white or purple.',
  },
  noTorch,
  busy: {
    title: 'Hold still…',
    text: 'Keep the phone pointed at the same spot.',
  },
  frozen: {
    title: 'Picture paused',
    text: 'Tap any other dot, then save.',
  },
  noHighlights: {
    title: 'No glint stood out from here',
    text: 'A lens only shines back when you face it. Try another angle, with a lamp on.',
  },
  noInfraredSources: {
    title: 'No glowing point stood out from here',
    text: 'Turn slowly and try each side of the room.',
  },
  infraredConfirmed: {
    title: 'This camera sees infrared',
    text: 'Darken the room and tap any dot that glows like the remote did.',
  },
  infraredUnconfirmed,
  tooBright,
  captureFailed,
} satisfies Record<string, Hint>;

export type MarkerHintName = keyof typeof markerHints;

export const messages = {
  title: 'Camera',
  stepTitles: {lens: 'Lens check', ir: 'Infrared check', ai: 'AI check'},
  modeSwitch: 'Camera mode',
  modes: {lens: 'Lens', ir: 'IR', ai: 'AI'},
  picture: 'Camera picture',
  pictureHint: 'Marks the centre. Other positions are in the actions menu.',
  describeMarkAction: (position: string) => `Mark ${position}`,
  describeCandidate: (position: string) => `Mark suggested spot, ${position}`,
  describeMarkerCount: (count: number) =>
    resultMessages.flagHeadlines.lens(count),
  describeZoom: (zoom: number) => `${Number(zoom.toFixed(1))}×`,
  zoom: 'Zoom',
  turnTorchOn: 'Turn torch on',
  turnTorchOff: 'Turn torch off',
  undo: 'Undo last mark',
  retake: 'Retake',
  retry: 'Retry',
  cancel: 'Cancel',
  done: 'Done',
  save: 'Save',
  describeSave: (count: number) =>
    count === 0 ? 'Save' : `Save · ${formatCount(count, 'mark')}`,
  search: {lens: 'Find glints', ir: 'Find lights'},
  markerHints,
  describeCandidates: (tool: 'lens' | 'ir', count: number): Hint => ({
    title: formatCount(count, 'suggested spot'),
    text:
      tool === 'lens'
        ? 'A ring counts only once you tap it. Screws and glass glint too.'
        : 'A ring counts only once you tap it. Standby lights glow too.',
  }),
  remoteCheck: {
    open: 'Test with a TV remote',
    question: {
      title: 'Does the remote’s tip flash on screen?',
      text: 'Point a TV remote at the front camera and hold down any button.',
    },
    yes: 'It flashes',
    no: 'No flash',
  },
  inconclusiveSave: {
    noTorch,
    tooBright,
    infraredUnconfirmed,
    confirm: 'Save as inconclusive',
  },
  unsavedMarkers: {
    title: 'Save your marks?',
    text: 'This picture and its marks are not in History yet.',
    save: 'Save',
    discard: 'Discard',
  },
  denied: {
    title: 'Allow the camera',
    text: 'The app needs it to show lens glints and infrared lights. A picture leaves the phone only when you ask for an AI analysis.',
    action: 'Open Settings',
  },
  noCamera: {
    back: {
      title: 'No rear camera found',
      text: 'This mode needs one. You can still look by eye with a torch held beside your face.',
    },
    front: {
      title: 'No front camera found',
      text: 'IR mode needs one, because rear cameras filter infrared out. Lens mode uses the rear camera.',
    },
  },
  cameraFailed: {
    title: 'The camera stopped',
    text: 'Another app or a call may be using it.',
  },
  ai: {
    analyze: 'Analyze with AI',
    needsInternet: 'Needs internet',
    savePhoto: 'Save photo',
    resultSaved: 'Result saved',
    ready: {
      title: 'Get close: one wall or object',
      text: 'Stand a step or two away, with the lights on. From across the room it misses things.',
    },
    offline: createWarning(
      'You are offline',
      'AI mode sends one photo for analysis. Lens and IR work without internet.',
    ),
    analyzing: {
      title: 'Analyzing…',
      text: 'Looking for objects that often hide a camera.',
    },
    describeResult: (boxCount: number): Hint =>
      boxCount === 0
        ? {
            title: photoMessages.noBoxes,
            text: 'It only knows a few common hiding places. Other objects were not checked.',
          }
        : {
            title: resultMessages.flagHeadlines.ai(boxCount),
            text: resultMessages.blindSpots.ai,
          },
    describeLimit: (time: string) =>
      createWarning(
        'Hourly limit reached',
        `The next analysis is available at ${time}. Pro has no limit.`,
      ),
    errors: {
      timeout: createWarning(
        'No answer after 30 seconds',
        'Nothing was checked. The connection may be slow.',
      ),
      refused: createWarning(
        'Try again later',
        'The service can’t take this photo right now. Nothing was checked.',
      ),
      unreachable: createWarning(
        'The service could not be reached',
        'Nothing was checked. Hotel Wi-Fi may need you to sign in first.',
      ),
      invalidResponse: createWarning(
        'The answer could not be read',
        'Nothing was checked. Please try again.',
      ),
      captureFailed: createWarning(
        captureFailed.title,
        'Nothing was sent. Hold still and try again.',
      ),
    },
    consent: {
      title: 'One photo leaves your phone',
      text: 'Each time you tap Analyze, that one frame is sent to our server over an encrypted connection. It is not stored there, and your location is not attached.',
      accept: 'Agree and analyze',
    },
  },
};
