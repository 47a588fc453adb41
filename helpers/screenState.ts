import {createContext, useContext, useSyncExternalStore} from 'react';
import type {TabName} from '../services/Navigator';
import {useServices} from './services';

export const tabNames: readonly TabName[] = [
  'Wifi',
  'Bluetooth',
  'Camera',
  'Magnetic',
  'History',
];

export const ScreenContext = createContext<{
  screenId: string;
  rootTab: TabName | null;
}>({screenId: '', rootTab: null});

const useIsInForeground = (): boolean => {
  const {appLifecycle} = useServices();
  return useSyncExternalStore(
    appLifecycle.onChange,
    appLifecycle.isInForeground,
  );
};

/** True while this screen's tab is selected, also under a pushed screen. Tabs stay mounted. */
export const useIsTabActive = (): boolean => {
  const {navigator} = useServices();
  const {rootTab} = useContext(ScreenContext);
  return useSyncExternalStore(
    navigator.onChange,
    () => rootTab === null || navigator.getActiveTab() === rootTab,
  );
};

/** True while this screen is on top and the app is in the foreground. */
export const useIsScreenVisible = (): boolean => {
  const {navigator} = useServices();
  const {screenId} = useContext(ScreenContext);
  const isOnTop = useSyncExternalStore(
    navigator.onChange,
    () => navigator.getVisibleScreenId() === screenId,
  );
  const isInForeground = useIsInForeground();
  return isOnTop && isInForeground;
};
