import {setImmediate} from 'node:timers/promises';
import type {Clock} from '../../services/Clock';

/**
 * Fires all timers that are due at the same time in one step. A scan starts
 * thousands, which Jest's fake timers take seconds to run one by one.
 */
export class VirtualClock implements Clock {
  private nowMs = 0;
  private readonly timersByDueMs = new Map<number, Set<() => void>>();

  getTimeMs = () => this.nowMs;
  getMonotonicTimeMs = () => this.nowMs;
  getUtcOffsetMinutes = () => 0;

  startTimer(delayMs: number, onTimeout: () => void) {
    const dueMs = this.nowMs + delayMs;
    const timers = this.timersByDueMs.get(dueMs) ?? new Set();
    this.timersByDueMs.set(dueMs, timers.add(onTimeout));
    return () => timers.delete(onTimeout);
  }

  /** Runs the timers of the next `durationMs`, for code that awaits nothing. */
  advanceTime(durationMs: number) {
    const endMs = this.nowMs + durationMs;
    while (this.hasTimerDueBy(endMs)) {
      this.runNextTimers();
    }
    this.nowMs = endMs;
  }

  /** Lets promises settle between timers. By default it runs until no timer is left. */
  async runTimers(durationMs = Infinity) {
    const endMs = this.nowMs + durationMs;
    await setImmediate();
    while (this.hasTimerDueBy(endMs)) {
      this.runNextTimers();
      await setImmediate();
    }
  }

  private hasTimerDueBy(endMs: number): boolean {
    return this.timersByDueMs.size > 0 && this.getNextDueMs() <= endMs;
  }

  private runNextTimers() {
    this.nowMs = this.getNextDueMs();
    this.timersByDueMs.get(this.nowMs)?.forEach(onTimeout => onTimeout());
    this.timersByDueMs.delete(this.nowMs);
  }

  private getNextDueMs(): number {
    return Math.min(...this.timersByDueMs.keys());
  }
}
