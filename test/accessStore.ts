// Drives the access rules through the real store, without screens.
import {createFakeServices} from '../dev/fakes/createFakeServices';
import {seedAccount} from '../dev/fakes/seedStorage';
import {getAccessState} from '../domain/access/accessState';
import {monitorAccess} from '../store/monitorAccess';
import {createAppStore} from '../store/store';

beforeEach(() => jest.useFakeTimers({now: new Date('2027-01-10T12:00:00Z')}));
afterEach(() => jest.clearAllTimers());

/** A phone in UTC on which the trial began `elapsedMs` ago. */
export const createPhone = async elapsedMs => {
  const phone = createFakeServices();
  phone.clock.utcOffsetMinutes = 0;
  await seedAccount(phone);
  phone.clock.timeShiftMs = elapsedMs;
  return phone;
};

export const advanceTimers = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs);

/** Launches the store, or relaunches it on the same phone. */
export const launchStore = async phone => {
  // Lets the previous launch write its state, then ends its timers and resets Jest's time.
  await advanceTimers(10);
  jest.clearAllTimers();
  const {store, rehydration} = createAppStore(phone);
  await rehydration;
  const readState = () =>
    getAccessState(store.getState().access, phone.clock.getTimeMs());
  /** The state after every store update, which is what screens render. */
  const observedStates = [readState()];
  store.subscribe(() => {
    if (observedStates.at(-1) !== readState()) {
      observedStates.push(readState());
    }
  });
  store.dispatch(monitorAccess());
  await advanceTimers();
  return {dispatch: store.dispatch, readState, observedStates};
};
