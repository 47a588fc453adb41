import {Circle, G, Line, Path} from 'react-native-svg';
import {palette} from './palette';

interface LensCalloutProps {
  x: number;
  y: number;
  /** The surface around the lens, as the magnified view shows it. */
  surfaceColor: string;
}

const RING_RADIUS = 10;
const MAGNIFIER = {x: 266, y: 90, radius: 38};

/** A pinhole lens at `x`, `y`, ringed and joined to a magnified view of it. */
export const LensCallout = ({x, y, surfaceColor}: LensCalloutProps) => {
  const angle = Math.atan2(MAGNIFIER.y - y, MAGNIFIER.x - x);
  return (
    <G>
      <Circle cx={x} cy={y} r={3.4} fill={palette.cavity} />
      <Circle cx={x} cy={y} r={2} fill={palette.coating} />
      <Circle cx={x - 0.7} cy={y - 0.7} r={0.9} fill={palette.light} />
      {/* The dark outline keeps the ring visible on white plastic. */}
      {[
        {stroke: palette.shadow, strokeWidth: 4, opacity: 0.55},
        {stroke: palette.highlight, strokeWidth: 2, opacity: 1},
      ].map(outline => (
        <G key={outline.stroke} fill="none" {...outline}>
          <Circle cx={x} cy={y} r={RING_RADIUS} />
          <Line
            x1={x + RING_RADIUS * Math.cos(angle)}
            y1={y + RING_RADIUS * Math.sin(angle)}
            x2={MAGNIFIER.x}
            y2={MAGNIFIER.y}
          />
        </G>
      ))}
      <G transform={`translate(${MAGNIFIER.x} ${MAGNIFIER.y})`}>
        <Circle
          r={MAGNIFIER.radius + 6}
          fill={palette.highlight}
          opacity={0.14}
        />
        <Circle
          r={MAGNIFIER.radius}
          fill={surfaceColor}
          stroke={palette.highlight}
          strokeWidth={2.5}
        />
        <Circle r={22} fill={palette.cavity} stroke={palette.edge} />
        <Circle
          r={17}
          fill="none"
          stroke={palette.darkPlastic}
          strokeWidth={2}
        />
        <Circle r={13} fill={palette.coating} opacity={0.75} />
        <Circle r={7} fill={palette.cavity} />
        <Path
          d="M10 3a10.5 10.5 0 0 1-7 7"
          fill="none"
          stroke={palette.highlight}
          strokeWidth={1.6}
          strokeLinecap="round"
        />
        <Path
          d="M-5-14l1.8 7.2L4-5l-7.2 1.8L-5 4l-1.8-7.2L-14-5l7.2-1.8Z"
          fill={palette.light}
        />
      </G>
    </G>
  );
};
