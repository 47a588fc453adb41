import {tabNames} from '../helpers/screenState';
import type {Services} from '../services/Services';
import {selectAccount} from '../store/access';
import {monitorAccess} from '../store/monitorAccess';
import {loadRoomChecks} from '../store/roomCheckThunks';
import {loadScans} from '../store/scanThunks';
import {createAppStore} from '../store/store';
import {createScreenRegistry} from './screens';

export const startApp = (services: Services) => {
  const {navigator} = services;
  const {store, rehydration} = createAppStore(services);

  navigator.start(createScreenRegistry(services, store), async () => {
    await rehydration;
    if (selectAccount(store.getState()) === null) {
      navigator.showOnboarding();
    } else {
      navigator.showTabs(tabNames);
    }
  });

  rehydration.then(() => {
    store.dispatch(monitorAccess());
    store.dispatch(loadScans());
    store.dispatch(loadRoomChecks());
  });
};
