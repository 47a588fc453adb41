import type {ComponentType} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, RadialGradient, Rect, Stop} from 'react-native-svg';
import type {ManualStepId} from '../../../domain/room-check/steps';
import {ChargerDrawing} from './ChargerDrawing';
import {ClockDrawing} from './ClockDrawing';
import {HotspotDrawing} from './HotspotDrawing';
import {MirrorDrawing} from './MirrorDrawing';
import {palette} from './palette';
import {SmokeAlarmDrawing} from './SmokeAlarmDrawing';
import {VentDrawing} from './VentDrawing';

const WIDTH = 320;
const HEIGHT = 180;

const drawings: Record<ManualStepId, ComponentType> = {
  smokeAlarm: SmokeAlarmDrawing,
  clock: ClockDrawing,
  chargers: ChargerDrawing,
  vents: VentDrawing,
  mirror: MirrorDrawing,
  hotspot: HotspotDrawing,
};

/** Decorative: the caption under it says the same in words. */
export const StepDrawing = ({stepId}: {stepId: ManualStepId}) => {
  const Drawing = drawings[stepId];
  const gradientId = `torchlight-${stepId}`;
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMid slice">
        <Defs>
          <RadialGradient
            id={gradientId}
            cx={115}
            cy={85}
            r={170}
            gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={palette.litWall} />
            <Stop offset={1} stopColor={palette.wall} />
          </RadialGradient>
        </Defs>
        <Rect width={WIDTH} height={HEIGHT} fill={`url(#${gradientId})`} />
        <Drawing />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {width: '100%', aspectRatio: WIDTH / HEIGHT},
});
