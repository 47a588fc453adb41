import Svg, {Path} from 'react-native-svg';
import {iconPaths, type IconName} from './iconPaths';

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

export const Icon = ({name, color, size = 24}: IconProps) => (
  <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
    <Path
      d={iconPaths[name]}
      fill="none"
      stroke={color}
      strokeWidth={1.8}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  </Svg>
);
