import {Circle, Ellipse, G, Path} from 'react-native-svg';
import {LensCallout} from './LensCallout';
import {palette} from './palette';

/** A ceiling alarm from below, with the bed that it faces. */
export const SmokeAlarmDrawing = () => (
  <G>
    <Path d="M0 0h320v30L115 62 0 44Z" fill={palette.light} opacity={0.05} />
    <Ellipse
      cx={118}
      cy={44}
      rx={88}
      ry={24}
      fill={palette.shadow}
      opacity={0.35}
    />
    <Path d="M35 40a80 22 0 0 1 160 0v12H35Z" fill={palette.edge} />
    <Ellipse cx={115} cy={52} rx={80} ry={24} fill={palette.shadedPlastic} />
    <Path d="M42 52a73 20 0 0 1 146 0l-10 32H52Z" fill={palette.plastic} />
    <Path
      d="M53 52l3 14M65 47l3 14M79 44l2 14M93 42l1 14M108 41v14M122 41v14M137 42l-1 14"
      stroke={palette.darkPlastic}
      strokeWidth={4}
      strokeLinecap="round"
    />
    <Ellipse cx={115} cy={84} rx={63} ry={20} fill={palette.shadedPlastic} />
    <Ellipse
      cx={115}
      cy={85}
      rx={42}
      ry={12.5}
      fill="none"
      stroke={palette.edge}
    />
    <Ellipse
      cx={115}
      cy={86}
      rx={17}
      ry={5.5}
      fill={palette.plastic}
      stroke={palette.edge}
    />
    <Circle cx={84} cy={86} r={2} fill={palette.indicator} />
    <Path d="M163 56L96 160h116Z" fill={palette.highlight} opacity={0.12} />
    <G>
      <Path
        d="M84 180v-38a4 4 0 0 1 8 0v38ZM210 180v-20h7v20Z"
        fill={palette.wood}
      />
      <Path d="M92 167h118v7H92Z" fill={palette.darkWood} />
      <Path d="M92 157h118v10H92Z" fill={palette.shadedPlastic} />
      <Ellipse cx={108} cy={153} rx={14} ry={5} fill={palette.plastic} />
      <Path d="M126 153h77a7 7 0 0 1 7 7v10h-84Z" fill={palette.glass} />
    </G>
    <LensCallout x={163} y={56} surfaceColor={palette.plastic} />
  </G>
);
