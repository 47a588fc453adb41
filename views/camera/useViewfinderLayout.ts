import {useState} from 'react';
import {useWindowDimensions, type LayoutChangeEvent} from 'react-native';
import type {ImageSize} from '../../domain/optical/annotations';

/** Keeps the geometry finite when large text makes the controls cover nearly everything. */
const MIN_UNCOVERED_HEIGHT = 120;

/** `topInset` is the height that the mode switch covers. */
export const useViewfinderLayout = (topInset: number) => {
  const [{width, height}, setSize] = useState<ImageSize>(useWindowDimensions());
  const [panelHeight, setPanelHeight] = useState(0);
  return {
    viewport: {x: 0, y: 0, width, height},
    uncoveredArea: {
      x: 0,
      y: topInset,
      width,
      height: Math.max(MIN_UNCOVERED_HEIGHT, height - topInset - panelHeight),
    },
    onViewportLayout: ({nativeEvent}: LayoutChangeEvent) =>
      setSize(nativeEvent.layout),
    onPanelLayout: ({nativeEvent}: LayoutChangeEvent) =>
      setPanelHeight(nativeEvent.layout.height),
  };
};
