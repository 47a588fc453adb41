import {Circle, G, Path, Rect} from 'react-native-svg';
import {LensCallout} from './LensCallout';
import {palette} from './palette';

const straightSlatTops = [46, 61, 106, 121];

const screwPositions = [
  {cx: 31, cy: 54},
  {cx: 31, cy: 126},
  {cx: 189, cy: 54},
  {cx: 189, cy: 126},
];

/** A wall grille with two slats bent apart and a camera module behind them. */
export const VentDrawing = () => (
  <G>
    <Rect
      x={26}
      y={35}
      width={176}
      height={120}
      rx={8}
      fill={palette.shadow}
      opacity={0.4}
    />
    <Rect
      x={22}
      y={30}
      width={176}
      height={120}
      rx={8}
      fill={palette.plastic}
    />
    <Rect x={40} y={42} width={140} height={96} rx={3} fill={palette.cavity} />
    <Path
      d="M128 92c-22 4-26 24-52 46"
      fill="none"
      stroke={palette.indicator}
      strokeWidth={2}
      opacity={0.7}
    />
    <Rect
      x={122}
      y={70}
      width={32}
      height={34}
      rx={4}
      fill={palette.darkPlastic}
    />
    {straightSlatTops.map(y => (
      <G key={y}>
        <Rect
          x={40}
          y={y}
          width={140}
          height={9}
          fill={palette.shadedPlastic}
        />
        <Rect x={40} y={y} width={140} height={2.5} fill={palette.plastic} />
      </G>
    ))}
    <Path
      d="M40 76h62c16 0 20-5 36-5s20 5 36 5h6v9h-6c-16 0-20-9-36-9s-20 9-36 9H40ZM40 91h62c16 0 20 8 36 8s20-8 36-8h6v9h-6c-16 0-20 4-36 4s-20-4-36-4H40Z"
      fill={palette.shadedPlastic}
    />
    {screwPositions.map(position => (
      <Circle
        key={`${position.cx},${position.cy}`}
        {...position}
        r={3}
        fill={palette.edge}
      />
    ))}
    <LensCallout x={138} y={87.5} surfaceColor={palette.darkPlastic} />
  </G>
);
