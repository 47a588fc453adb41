import type {Services} from '../../services/Services';
import {createAccount} from '../../store/access';
import {createAppStore, type AppDispatch} from '../../store/store';

/** Writes stored state through the real store, as an earlier launch would have. */
export const seedStorage = async (
  services: Services,
  seed: (dispatch: AppDispatch) => unknown,
) => {
  const {store, persistor, rehydration} = createAppStore(services);
  await rehydration;
  await seed(store.dispatch);
  await persistor.flush();
};

/** The state after onboarding, at the start of the trial. */
export const seedAccount = (services: Services) =>
  seedStorage(services, dispatch => dispatch(createAccount()));
