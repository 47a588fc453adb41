import {useSyncExternalStore, type ComponentType} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ScreenInstance, ScreenName} from '../../services/Navigator';
import type {FakeNavigator} from '../fakes/FakeNavigator';

export const NavigatorView = ({navigator}: {navigator: FakeNavigator}) => {
  const screens = useSyncExternalStore(
    navigator.onChange,
    navigator.getMountedScreens,
  );
  const visibleId = useSyncExternalStore(
    navigator.onChange,
    navigator.getVisibleScreenId,
  );
  return screens.map(screen => {
    const ScreenRoot = navigator.registry?.[screen.name] as ComponentType<
      ScreenInstance<ScreenName>
    >;
    // A covered screen keeps its layout, as on the phone.
    return (
      <div
        key={screen.screenId}
        className={screen.screenId === visibleId ? undefined : 'covered'}>
        <View style={StyleSheet.absoluteFill}>
          <ScreenRoot {...screen} />
        </View>
      </div>
    );
  });
};
