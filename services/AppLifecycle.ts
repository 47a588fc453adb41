import type {Unsubscribe} from './Unsubscribe';

export interface AppLifecycle {
  /** True in iOS's `inactive` state too, which a system prompt causes. */
  isInForeground(): boolean;
  /** Fires on every app state change, including `inactive` to `active`. */
  onChange(listener: (isInForeground: boolean) => void): Unsubscribe;
}
