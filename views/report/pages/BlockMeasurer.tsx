import {StyleSheet, View} from 'react-native';
import {BODY_WIDTH} from './pageLayout';
import type {ReportBlock} from './reportContent';

interface BlockMeasurerProps {
  blocks: ReportBlock[];
  onMeasure(index: number, height: number): void;
}

/** Lays blocks out at the width of a page's body. */
export const BlockMeasurer = ({blocks, onMeasure}: BlockMeasurerProps) =>
  blocks.map(({element}, index) => (
    <View
      key={index}
      testID="measured-block"
      style={styles.block}
      onLayout={({nativeEvent}) => onMeasure(index, nativeEvent.layout.height)}>
      {element}
    </View>
  ));

const styles = StyleSheet.create({
  // The screen's height does not constrain an absolutely positioned view.
  block: {position: 'absolute', width: BODY_WIDTH},
});
