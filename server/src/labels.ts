/** The labels of our own heads, in output order. */
export const TRAINED_LABELS = [
  'smoke detector',
  'charger',
  'vent',
  'picture frame',
  'socket',
  'clock',
] as const;
export type TrainedLabel = (typeof TRAINED_LABELS)[number];

/** The COCO classes that are common hiding places for a camera. */
export const COCO_CLASS_INDEXES = {
  'potted plant': 58,
  tv: 62,
  clock: 74,
  'teddy bear': 77,
};

/** Every label that a response can contain. */
export const LABELS = [
  ...new Set([...TRAINED_LABELS, ...Object.keys(COCO_CLASS_INDEXES)]),
];
