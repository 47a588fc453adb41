import type {AiBox} from '../../../domain/optical/annotations';
import {
  getGridCellIndex,
  type Point,
} from '../../../domain/optical/photoGeometry';

const objectNames = new Map([
  ['charger', 'Charger or USB adapter'],
  ['tv', 'TV'],
]);

const objectTips = new Map([
  ['smoke detector', 'Look for a pinhole or a dark window facing the bed.'],
  [
    'charger',
    'Look for a pinhole or a card slot. Unplug it if it isn’t yours.',
  ],
  ['clock', 'Shine a light across its face and look for a lens behind it.'],
  ['vent', 'Shine a light between the slats and look for glass or a wire.'],
  ['picture frame', 'Look for a pinhole in the frame and a wire behind it.'],
  ['socket', 'Look for an extra hole or a glint. Don’t open it.'],
]);

const gridCellNames = [
  'top left',
  'top centre',
  'top right',
  'middle left',
  'centre',
  'middle right',
  'bottom left',
  'bottom centre',
  'bottom right',
];

const describeObject = (label: string): string =>
  objectNames.get(label) ?? label.charAt(0).toUpperCase() + label.slice(1);

export const messages = {
  gridCellNames,
  describePosition: (point: Point) =>
    gridCellNames[getGridCellIndex(point)] ?? '',
  describeBox: ({label, confidence}: AiBox) =>
    `${describeObject(label)} ${Math.round(confidence * 100)}%`,
  describeObjectTip: (label: string) =>
    objectTips.get(label) ?? 'Look closely for a pinhole, a lens or a wire.',
  describeMarker: (index: number) => `Mark ${index}`,
  describeLocation: (position: string) => `In the ${position} of the picture`,
  photo: 'Photo',
  openPhoto: 'Open photo',
  photoUnreadable: 'The photo could not be loaded.',
  photoNotSaved: 'The photo was not saved.',
  markersTitle: 'Marked spots',
  boxesTitle: 'Common hiding places',
  noBoxes: 'No suspicious objects found – still check manually',
  confidenceNote:
    'The percentage is how sure the model is of the object, not of a camera. Most such objects are just what they seem.',
  analysisSummary: 'One photo analyzed',
  boxKind: 'A common hiding place, not a detected camera',
  describeSearch: (duration: string, markerCount: number) =>
    markerCount === 0
      ? `You looked for ${duration} and marked nothing`
      : `You looked for ${duration}`,
  markerKinds: {
    lens: 'Bright reflection marked by hand',
    ir: 'Point of light in the dark marked by hand',
  },
  innocentExplanations: {
    lens: 'Screws and glass glint too. Look closely at each spot for a tiny round lens behind a hole.',
    ir: 'Standby lights and motion sensors glow too. A light that shows on screen but hardly to your eye is infrared.',
  },
};
