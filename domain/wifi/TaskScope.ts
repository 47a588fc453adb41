import type {Clock} from '../../services/Clock';
import type {Unsubscribe} from '../../services/Unsubscribe';

/** Tracks the concurrent tasks of one scan and ends their waits when it closes. */
export class TaskScope {
  isClosed = false;

  private readonly clock: Clock;
  private readonly closeListeners = new Set<() => void>();
  private runningTaskCount = 0;
  private failure: {error: unknown} | null = null;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  /** The scope closes when its last task ends or when a task throws. */
  startTask(task: () => Promise<unknown>) {
    if (this.isClosed) {
      return;
    }
    this.runningTaskCount++;
    task().then(
      () => {
        this.runningTaskCount--;
        if (this.runningTaskCount === 0) {
          this.close();
        }
      },
      error => {
        this.failure ??= {error};
        this.close();
      },
    );
  }

  /** Resolves after `timeoutMs`, when the scope closes, or when `start` calls `finish`. */
  wait(timeoutMs: number, start?: (finish: () => void) => void): Promise<void> {
    if (this.isClosed) {
      return Promise.resolve();
    }
    return new Promise(resolve => {
      const finishWait = () => {
        cancelTimer();
        removeCloseListener();
        resolve();
      };
      const cancelTimer = this.clock.startTimer(timeoutMs, finishWait);
      const removeCloseListener = this.onClose(finishWait);
      start?.(finishWait);
    });
  }

  /** Rejects with the error of a task that threw. */
  async waitUntilClosed(): Promise<void> {
    if (!this.isClosed) {
      await new Promise<void>(resolve => this.onClose(resolve));
    }
    if (this.failure) {
      throw this.failure.error;
    }
  }

  close() {
    this.isClosed = true;
    this.closeListeners.forEach(listener => listener());
    this.closeListeners.clear();
  }

  onClose(listener: () => void): Unsubscribe {
    this.closeListeners.add(listener);
    return () => this.closeListeners.delete(listener);
  }
}
