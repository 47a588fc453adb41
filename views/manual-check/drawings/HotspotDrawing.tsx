import {Circle, G, Path, Rect, Text} from 'react-native-svg';
import {iconPaths} from '../../../components/icons/iconPaths';
import {messages} from '../messages';
import {palette} from './palette';

const FIRST_ROW_TOP = 58;
const ROW_HEIGHT = 30;
const CAMERA_ROW_INDEX = 1;

/** A phone's Wi-Fi list, and the camera whose network is in it. */
export const HotspotDrawing = () => (
  <G>
    <Rect
      x={22}
      y={12}
      width={176}
      height={200}
      rx={24}
      fill={palette.shadow}
      stroke={palette.edge}
      strokeWidth={2}
    />
    <Rect
      x={90}
      y={19}
      width={40}
      height={8}
      rx={4}
      fill={palette.darkPlastic}
    />
    <Text
      x={38}
      y={48}
      fontFamily="sans-serif"
      fontSize={13}
      fontWeight="bold"
      fill={palette.plastic}>
      {messages.sampleList.title}
    </Text>
    {messages.sampleList.networkNames.map((name, index) => {
      const isCamera = index === CAMERA_ROW_INDEX;
      const color = isCamera ? palette.highlight : palette.edge;
      return (
        <G
          key={name}
          transform={`translate(30 ${FIRST_ROW_TOP + index * ROW_HEIGHT})`}>
          <Rect
            width={160}
            height={26}
            rx={7}
            fill={palette.wall}
            stroke={isCamera ? color : palette.wall}
            strokeWidth={2}
          />
          <Text x={8} y={17} fontFamily="sans-serif" fontSize={11} fill={color}>
            {name}
          </Text>
          <Path
            d={iconPaths.wifi}
            transform="translate(137 4) scale(0.7)"
            fill="none"
            stroke={color}
            strokeWidth={2.4}
            strokeLinecap="round"
          />
        </G>
      );
    })}
    <Path
      d="M239 90a19 19 0 0 0 0 22M228 82a32 32 0 0 0 0 38M217 74a46 46 0 0 0 0 54"
      fill="none"
      stroke={palette.highlight}
      strokeWidth={2.5}
      strokeLinecap="round"
    />
    <Path
      d="M287 80V58"
      stroke={palette.edge}
      strokeWidth={3}
      strokeLinecap="round"
    />
    <Rect
      x={250}
      y={78}
      width={46}
      height={46}
      rx={10}
      fill={palette.darkPlastic}
      stroke={palette.edge}
    />
    <Circle
      cx={273}
      cy={101}
      r={14}
      fill={palette.cavity}
      stroke={palette.edge}
    />
    <Circle cx={273} cy={101} r={8} fill={palette.coating} />
    <Circle cx={273} cy={101} r={4} fill={palette.cavity} />
    <Circle cx={270} cy={98} r={2} fill={palette.light} />
  </G>
);
