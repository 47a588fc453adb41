import {shallowEqual} from 'react-redux';
import {
  getAccessState,
  type AccessState,
  type Entitlement,
} from '../domain/access/accessState';
import {useAppSelector} from '../store/store';
import {useServices} from './services';

/** A value derived from the entitlement and the time. `monitorAccess` triggers its updates. */
export const useAccessSelector = <Value>(
  selectValue: (entitlement: Entitlement, timeMs: number) => Value,
): Value => {
  const {clock} = useServices();
  return useAppSelector(
    state => selectValue(state.access, clock.getTimeMs()),
    shallowEqual,
  );
};

export const useAccessState = (): AccessState =>
  useAccessSelector(getAccessState);
