// Jest has no layout engine, so the libraries that measure views get fixed sizes.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = {x: 0, y: 0, width: 390, height: 3000};
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({...viewport, height: 70}),
  };
});

// react-native-navigation's mock calls a deprecated function of remx, which warns in every suite.
jest.mock('remx/dist/utils/console', () => ({warnOnceWithCode: () => {}}));

// Metro bundles this source. In the precompiled copy that Jest resolves, the worklets plugin misses the gesture callbacks.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual(
    'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  ),
);
