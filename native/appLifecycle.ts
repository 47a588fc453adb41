import {AppState, type AppStateStatus} from 'react-native';
import type {AppLifecycle} from '../services/AppLifecycle';

const isForegroundState = (state: AppStateStatus): boolean =>
  state !== 'background';

export const appLifecycle: AppLifecycle = {
  isInForeground: () => isForegroundState(AppState.currentState),
  onChange: listener => {
    const subscription = AppState.addEventListener('change', state =>
      listener(isForegroundState(state)),
    );
    return () => subscription.remove();
  },
};
