import {Circle, G, Path, Rect} from 'react-native-svg';
import {LensCallout} from './LensCallout';
import {palette} from './palette';

/** A double socket with a USB charger in its right half. */
export const ChargerDrawing = () => (
  <G>
    <Rect
      x={24}
      y={47}
      width={176}
      height={94}
      rx={12}
      fill={palette.shadow}
      opacity={0.4}
    />
    <Rect
      x={20}
      y={42}
      width={176}
      height={94}
      rx={12}
      fill={palette.plastic}
    />
    <Circle cx={64} cy={89} r={29} fill={palette.shadedPlastic} />
    <Circle cx={65} cy={91} r={25} fill={palette.plastic} opacity={0.55} />
    <Circle cx={53} cy={90} r={4} fill={palette.darkPlastic} />
    <Circle cx={76} cy={90} r={4} fill={palette.darkPlastic} />
    <Path d="M64 61v6M64 111v6" stroke={palette.edge} strokeWidth={4} />
    <Path
      d="M110 64a12 12 0 0 1 12-12h42q5 0 8 2.5l10 8.5v66h-58l-10-8.5q-4-3.5-4-8.5Z"
      fill={palette.darkPlastic}
    />
    <Rect
      x={120}
      y={60}
      width={66}
      height={72}
      rx={12}
      fill={palette.shadow}
      stroke={palette.darkPlastic}
    />
    <Path
      d="M132 60h22l-34 46V72a12 12 0 0 1 12-12Z"
      fill={palette.light}
      opacity={0.08}
    />
    <Rect
      x={139}
      y={106}
      width={28}
      height={12}
      rx={2}
      fill={palette.cavity}
      stroke={palette.edge}
      strokeWidth={1.5}
    />
    <Rect
      x={142}
      y={109}
      width={22}
      height={3.5}
      fill={palette.shadedPlastic}
    />
    <Rect
      y={166}
      width={320}
      height={14}
      fill={palette.shadow}
      opacity={0.45}
    />
    <LensCallout x={153} y={84} surfaceColor={palette.shadow} />
  </G>
);
