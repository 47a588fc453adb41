const drawCircle = (x: number, y: number, radius: number) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;

const drawRect = (
  x: number,
  y: number,
  width: number,
  height: number,
  radius = 2,
) => {
  const corner = `a${radius} ${radius} 0 0 1`;
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  return (
    `M${x + radius} ${y}h${innerWidth}${corner} ${radius} ${radius}v${innerHeight}${corner} ${-radius} ${radius}` +
    `h${-innerWidth}${corner} ${-radius} ${-radius}v${-innerHeight}${corner} ${radius} ${-radius}Z`
  );
};

const drawDot = (x: number, y: number) => `M${x} ${y}h.01`;

const drawGear = (toothCount: number) => {
  const toothProfile = [
    [-0.32, 7.2],
    [-0.18, 9.6],
    [0.18, 9.6],
    [0.32, 7.2],
  ] as const;
  const points = Array.from({length: toothCount}, (_, toothIndex) =>
    toothProfile.map(([offset, radius]) => {
      const angle = ((toothIndex + offset) / toothCount) * 2 * Math.PI;
      return `${(12 + radius * Math.sin(angle)).toFixed(2)} ${(12 - radius * Math.cos(angle)).toFixed(2)}`;
    }),
  );
  return `M${points.flat().join('L')}Z`;
};

const ring = drawCircle(12, 12, 9);
const slash = 'M4 3.5l16 17';
const wifi = `M2.5 9.3a14 14 0 0 1 19 0M5.6 12.7a9.4 9.4 0 0 1 12.8 0M8.8 16a4.8 4.8 0 0 1 6.4 0${drawDot(12, 19.4)}`;
const bluetooth = 'M7 7.5l10 9-5 4.5V3l5 4.5-10 9';
const camera = `M5 7h2.6l1.7-2.5h5.4L16.4 7H19a2 2 0 0 1 2 2v8.5a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V9a2 2 0 0 1 2-2Z${drawCircle(12, 13, 3.4)}`;
const torch = 'M13 3L5.5 13.5h5.5l-.5 7.5 8-10.5H13Z';

/** Outline paths on a 24 × 24 grid. */
export const iconPaths = {
  add: 'M12 5.5v13M5.5 12h13',
  ai: `M4 8V6a2 2 0 0 1 2-2h2M16 4h2a2 2 0 0 1 2 2v2M20 16v2a2 2 0 0 1-2 2h-2M8 20H6a2 2 0 0 1-2-2v-2M12 8l1.2 2.8L16 12l-2.8 1.2L12 16l-1.2-2.8L8 12l2.8-1.2Z`,
  alert: `M12 4l9.2 16H2.8ZM12 10.5v4${drawDot(12, 17.2)}`,
  back: 'M20 12H4.5M11 5.5L4.5 12l6.5 6.5',
  bluetooth,
  bluetoothOff: bluetooth + slash,
  calibrate: 'M19.8 13.5A8 8 0 1 1 17.8 6.5L20 8.7M20 4v4.7h-4.7',
  camera,
  cameraOff: camera + slash,
  check: 'M5 12.5l4.5 4.5L19 7.5',
  checklist:
    'M3.5 6.5L5 8l3-3M3.5 12.5L5 14l3-3M4.5 18.5H7M12 6.5h8.5M12 12.5h8.5M12 18.5h8.5',
  chevron: 'M9.5 6l6 6-6 6',
  clock: `${ring}M12 7v5l3.2 2`,
  close: 'M6 6l12 12M18 6L6 18',
  computer: `${drawRect(4.5, 5, 15, 10.5, 1.5)}M2.5 19h19`,
  document:
    'M7 3h7l5 5v11a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2V5a2 2 0 0 1 2-2ZM14 3v5h5M9 13h6M9 17h4',
  edit: 'M4 20l1-4.5L16 4.5a2.1 2.1 0 0 1 3 0l.5.5a2.1 2.1 0 0 1 0 3L8.5 19ZM14 6.5l3.5 3.5',
  eye: `M2.5 12C5 7.5 8.2 5.5 12 5.5s7 2 9.5 6.5c-2.5 4.5-5.7 6.5-9.5 6.5S5 16.5 2.5 12Z${drawCircle(12, 12, 2.8)}`,
  gameConsole: `${drawRect(2.5, 7, 19, 11, 5)}M8 10.5v4M6 12.5h4${drawDot(15, 13.5)}${drawDot(17.5, 11.5)}`,
  genericDevice: `${drawRect(6, 6, 12, 12)}M10 3v3M14 3v3M10 18v3M14 18v3M3 10h3M3 14h3M18 10h3M18 14h3`,
  globe: `${ring}M3 12h18M12 3c-4.8 5-4.8 13 0 18M12 3c4.8 5 4.8 13 0 18`,
  headphones: `M4 16v-4a8 8 0 0 1 16 0v4${drawRect(4, 14, 4, 6, 1.5)}${drawRect(16, 14, 4, 6, 1.5)}`,
  history:
    'M3.6 13.5A8.5 8.5 0 1 0 5.8 6.2L3.5 8.6M3.5 4v4.6h4.6M12 7.5V12l3.2 2',
  info: `${ring}M12 11v5.5${drawDot(12, 7.7)}`,
  infrared: 'M20 14.5A8.5 8.5 0 1 1 9.5 4a7 7 0 0 0 10.5 10.5Z',
  locate: `${drawCircle(12, 12, 7)}${drawCircle(12, 12, 2)}M12 2v3M12 19v3M2 12h3M19 12h3`,
  location: `M12 21.5C7.5 17 5 13.5 5 10a7 7 0 0 1 14 0c0 3.5-2.5 7-7 11.5Z${drawCircle(12, 10, 2.4)}`,
  lock: `${drawRect(5, 10.5, 14, 10)}M8.2 10.5V7.5a3.8 3.8 0 0 1 7.6 0v3`,
  magnet:
    'M5 4h4.5v9a2.5 2.5 0 0 0 5 0V4H19v9a7 7 0 0 1-14 0ZM5 8.5h4.5M14.5 8.5H19',
  phone: `${drawRect(7, 2.5, 10, 19, 2.5)}M11 18h2`,
  phoneCall:
    'M5 4h3.5l1.7 4.3-2.2 1.7a12 12 0 0 0 6 6l1.7-2.2L20 15.5V19a1.5 1.5 0 0 1-1.6 1.5C10.5 20 4 13.5 3.5 5.6A1.5 1.5 0 0 1 5 4Z',
  play: 'M7.5 5v14l11-7Z',
  printer:
    'M7 8.5V3.5h10v5M7 17H5a2 2 0 0 1-2-2v-4.5a2 2 0 0 1 2-2h14a2 2 0 0 1 2 2V15a2 2 0 0 1-2 2h-2M7 13.5h10v7H7Z',
  question: `${ring}M9.5 9.5a2.5 2.5 0 1 1 3.8 2.1c-.8.5-1.3 1-1.3 2${drawDot(12, 16.7)}`,
  remote: `${drawRect(8, 7.5, 8, 14)}${drawCircle(12, 12, 1.2)}${drawDot(12, 17)}M8.5 4a6 6 0 0 1 7 0`,
  router: `${drawRect(3, 13, 18, 7)}${drawDot(7, 16.5)}${drawDot(10.5, 16.5)}M16 13V9.5M12.5 6.5a5 5 0 0 1 7 0`,
  search: `${drawCircle(10.5, 10.5, 6.5)}M15.5 15.5l5 5`,
  settings: drawGear(8) + drawCircle(12, 12, 3),
  share:
    'M12 15V3.5M8 7.2l4-3.7 4 3.7M5 12v6.5a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2V12',
  shield: 'M12 3l7.5 2.8v5.7c0 4.5-3 7.8-7.5 9.5-4.5-1.7-7.5-5-7.5-9.5V5.8Z',
  skip: 'M6 6l8.5 6L6 18ZM18 6v12',
  smartHome: 'M9 17c0-2.5-3-3.5-3-8a6 6 0 0 1 12 0c0 4.5-3 5.5-3 8ZM10 20.5h4',
  sparkle: 'M12 3l2.4 6.6L21 12l-6.6 2.4L12 21l-2.4-6.6L3 12l6.6-2.4Z',
  speaker: `${drawRect(6, 3, 12, 18)}${drawCircle(12, 14.5, 3)}${drawDot(12, 7.5)}`,
  storage: `${drawRect(3.5, 4.5, 17, 6.5)}${drawRect(3.5, 13, 17, 6.5)}${drawDot(7, 7.8)}${drawDot(7, 16.3)}`,
  subtract: 'M5.5 12h13',
  tag: `M3.5 3.5h8l9 9-8 8-9-9Z${drawDot(8, 8)}`,
  torch,
  torchOff: torch + slash,
  trash:
    'M4 7h16M9.5 7V4h5v3M6 7l.8 12a1.6 1.6 0 0 0 1.6 1.5h7.2a1.6 1.6 0 0 0 1.6-1.5L18 7',
  trendDown: 'M12 4.5V19M5.5 12.5L12 19l6.5-6.5',
  trendUp: 'M12 19.5V5M5.5 11.5L12 5l6.5 6.5',
  tv: `${drawRect(3, 5, 18, 12, 1.5)}M8 20.5h8`,
  undo: 'M9 5L4.5 9.5 9 14M4.5 9.5H14a5 5 0 0 1 0 10h-3',
  user: `${drawCircle(12, 8, 3.8)}M4.5 20.5a7.5 6 0 0 1 15 0`,
  video: `${drawRect(3, 6.5, 12.5, 11)}M15.5 10.5L21 7.5v9l-5.5-3`,
  watch: `${drawRect(6.5, 6.5, 11, 11, 3)}M9 6.5L9.5 3h5l.5 3.5M9 17.5l.5 3.5h5l.5-3.5`,
  wifi,
  wifiOff: wifi + slash,
};

export type IconName = keyof typeof iconPaths;
