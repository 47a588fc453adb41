import type {Scan} from '../../../domain/scans/scan';
import type {NetworkDevice} from '../../../domain/wifi/networkDevice';
import {AppText} from '../../AppText';
import {Radar} from '../../charts/Radar';
import type {RadarDotData} from '../../charts/RadarDot';
import {getDeviceGroup} from './describeDevice';

interface DeviceRadarProps {
  scan: Scan;
  devices: NetworkDevice[];
  size: number;
  hubText: string;
  isSweeping?: boolean;
}

const dotColors = {
  flagged: 'danger',
  unidentified: 'warning',
  identified: 'accent',
} as const;

/** More unflagged dots than this would only hide the flagged ones. */
const MAX_UNFLAGGED_DOT_COUNT = 40;

export const DeviceRadar = ({
  scan,
  devices,
  size,
  hubText,
  isSweeping,
}: DeviceRadarProps) => {
  const dots = devices.map((device): RadarDotData => {
    const group = getDeviceGroup(scan, device);
    return {
      seed: Number(device.ip.split('.')[3]),
      color: dotColors[group],
      isLarge: group === 'flagged',
    };
  });
  const visibleDots = [
    ...dots.filter(dot => !dot.isLarge).slice(0, MAX_UNFLAGGED_DOT_COUNT),
    ...dots.filter(dot => dot.isLarge),
  ];

  return (
    <Radar size={size} dots={visibleDots} isSweeping={isSweeping}>
      <AppText
        variant="title"
        isTabular
        allowFontScaling={false}
        style={{fontSize: Math.max(13, size * 0.088)}}>
        {hubText}
      </AppText>
    </Radar>
  );
};
