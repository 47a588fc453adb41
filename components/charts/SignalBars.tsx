import Svg, {Rect} from 'react-native-svg';
import {useTheme} from '../../helpers/theme';

const minRssiByBar = [-Infinity, -80, -68, -58];
const BAR_WIDTH = 4;
const BAR_PITCH = 6;
const HEIGHT = 17;

export const SignalBars = ({rssi}: {rssi: number}) => {
  const theme = useTheme();
  return (
    <Svg width={22} height={HEIGHT} aria-hidden>
      {minRssiByBar.map((minRssi, index) => {
        const height = (HEIGHT * (index + 1)) / minRssiByBar.length;
        return (
          <Rect
            key={minRssi}
            x={index * BAR_PITCH}
            y={HEIGHT - height}
            width={BAR_WIDTH}
            height={height}
            rx={1.5}
            fill={rssi >= minRssi ? theme.accent : theme.border}
          />
        );
      })}
    </Svg>
  );
};
