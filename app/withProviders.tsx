import {Suspense, useMemo, type ComponentType} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {ScreenContext} from '../helpers/screenState';
import {ServicesContext} from '../helpers/services';
import type {
  ScreenInstance,
  ScreenName,
  ScreenParams,
} from '../services/Navigator';
import type {Services} from '../services/Services';
import type {AppStore} from '../store/store';
import {ErrorBoundary} from './ErrorBoundary';

/** Each screen is a React root of its own, so each needs the providers. */
export const withProviders = <Name extends ScreenName>(
  View: ComponentType<ScreenParams[Name]>,
  services: Services,
  store: AppStore,
) => {
  const ScreenRoot = ({screenId, rootTab, params}: ScreenInstance<Name>) => {
    const screen = useMemo(() => ({screenId, rootTab}), [screenId, rootTab]);
    return (
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <Provider store={store}>
            <ServicesContext value={services}>
              <ScreenContext value={screen}>
                <ErrorBoundary>
                  <Suspense>
                    <View {...params} />
                  </Suspense>
                </ErrorBoundary>
              </ScreenContext>
            </ServicesContext>
          </Provider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
  return ScreenRoot;
};

const styles = StyleSheet.create({root: {flex: 1}});
