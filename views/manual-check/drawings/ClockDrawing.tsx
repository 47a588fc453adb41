import {G, Path, Rect} from 'react-native-svg';
import {LensCallout} from './LensCallout';
import {palette} from './palette';

/** "21:42" in seven-segment digits. */
const DIGITS_PATH =
  'M46 82h14v15H46v15h14M76 82v30M88 91v.1M88 104v.1M100 82v15h14M114 82v30M126 82h14v15h-14v15h14';

/** A digital alarm clock on a bedside table. */
export const ClockDrawing = () => (
  <G>
    <Rect x={14} y={146} width={190} height={34} fill={palette.darkWood} />
    <Rect x={6} y={136} width={206} height={12} rx={3} fill={palette.wood} />
    <Rect x={92} y={162} width={34} height={5} rx={2.5} fill={palette.wood} />
    <Path d="M42 128h16v8H42ZM160 128h16v8h-16Z" fill={palette.shadow} />
    <Rect x={78} y={55} width={62} height={10} rx={4} fill={palette.edge} />
    <Rect x={50} y={57} width={18} height={8} rx={3} fill={palette.edge} />
    <Rect x={150} y={57} width={18} height={8} rx={3} fill={palette.edge} />
    <Rect
      x={24}
      y={61}
      width={170}
      height={71}
      rx={16}
      fill={palette.shadedPlastic}
    />
    <Rect x={30} y={67} width={158} height={59} rx={11} fill={palette.shadow} />
    <Path
      d="M120 67h34l-30 59H90ZM160 67h8l-30 59h-8Z"
      fill={palette.light}
      opacity={0.06}
    />
    <G
      fill="none"
      stroke={palette.indicator}
      strokeLinecap="round"
      strokeLinejoin="round">
      <Path d={DIGITS_PATH} strokeWidth={9} opacity={0.15} />
      <Path d={DIGITS_PATH} strokeWidth={4} />
    </G>
    <LensCallout x={166} y={97} surfaceColor={palette.shadow} />
  </G>
);
