import {Circle, G, Path, Rect} from 'react-native-svg';
import {LensCallout} from './LensCallout';
import {palette} from './palette';

/** A bathroom mirror, with a phone's torch showing a camera behind the glass. */
export const MirrorDrawing = () => (
  <G>
    <Rect
      x={46}
      y={16}
      width={140}
      height={124}
      rx={12}
      fill={palette.shadow}
      opacity={0.4}
    />
    <Rect x={42} y={12} width={140} height={124} rx={12} fill={palette.wood} />
    <Rect x={49} y={19} width={126} height={110} rx={7} fill={palette.glass} />
    <Path
      d="M86 19h24l-61 78V66ZM118 19h8l-77 98v-10Z"
      fill={palette.light}
      opacity={0.25}
    />
    <Circle cx={136} cy={58} r={33} fill={palette.wall} opacity={0.25} />
    <Circle cx={136} cy={58} r={27} fill={palette.wall} opacity={0.75} />
    <Rect
      x={120}
      y={44}
      width={32}
      height={28}
      rx={4}
      fill={palette.darkPlastic}
      stroke={palette.edge}
      strokeDasharray="3 2.5"
    />
    <G transform="rotate(28 104 100)">
      <Path d="M104 82L88 58h32Z" fill={palette.light} opacity={0.3} />
      <Rect
        x={90}
        y={78}
        width={28}
        height={52}
        rx={6}
        fill={palette.shadow}
        stroke={palette.edge}
      />
      <Path d="M106 93l-8 12h6l-1 9 8-12h-6Z" fill={palette.indicator} />
    </G>
    <Path
      d="M112 162v-11a7 7 0 0 1 14 0M100 162v-5"
      fill="none"
      stroke={palette.edge}
      strokeWidth={4}
      strokeLinecap="round"
    />
    <Path
      d="M50 166h124c-2 6-5 11-10 14H60c-5-3-8-8-10-14Z"
      fill={palette.shadedPlastic}
    />
    <Rect
      x={42}
      y={161}
      width={140}
      height={7}
      rx={3.5}
      fill={palette.plastic}
    />
    <LensCallout x={136} y={58} surfaceColor={palette.darkPlastic} />
  </G>
);
