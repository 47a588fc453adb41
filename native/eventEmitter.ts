import type {Unsubscribe} from '../services/Unsubscribe';

export const createEventEmitter = <Event = void>() => {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe: (listener: (event: Event) => void): Unsubscribe => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: (event: Event) => [...listeners].forEach(listener => listener(event)),
  };
};
