import {getAccessState, type AccessState} from '../domain/access/accessState';
import {useAppSelector} from '../store/store';
import {useServices} from './services';

export const useAccessState = (): AccessState => {
  const {clock} = useServices();
  return useAppSelector(state =>
    getAccessState(state.access, clock.getTimeMs()),
  );
};
