import {createEventEmitter} from '../../native/eventEmitter';
import type {AppLifecycle} from '../../services/AppLifecycle';

export class FakeAppLifecycle implements AppLifecycle {
  private changes = createEventEmitter<boolean>();
  private isForeground = true;

  isInForeground = () => this.isForeground;
  onChange = this.changes.subscribe;

  setInForeground(isInForeground: boolean) {
    this.isForeground = isInForeground;
    this.changes.emit(isInForeground);
  }
}
