import { MINUTE_MS, type Instant } from '../../src/domain/time/instant';
import { createEmitter } from './emitter';
import { getRuntimeTimeZone, parseInstant, type ManualClock } from './manualClock';

export type ClockState = { isRunning: true; offsetMs: number } | { isRunning: false; now: Instant };

export const REAL_TIME: ClockState = { isRunning: true, offsetMs: 0 };

/** A clock that can be set, and that either runs on from there or stands still. Its zone is the browser's. */
export interface PreviewClock extends Omit<ManualClock, 'setTimeZone'> {
  setRunning: (isRunning: boolean) => void;
  resetToRealTime: () => void;
  getState: () => ClockState;
}

export function createPreviewClock(initialState: ClockState): PreviewClock {
  const changes = createEmitter();
  let state = initialState;
  let minuteTimer: ReturnType<typeof setTimeout> | undefined;

  const getNow = (): Instant => (state.isRunning ? Date.now() + state.offsetMs : state.now);

  function notifyAndScheduleTick(): void {
    clearTimeout(minuteTimer);
    if (state.isRunning) minuteTimer = setTimeout(notifyAndScheduleTick, MINUTE_MS - (getNow() % MINUTE_MS));
    changes.emit();
  }

  function setState(now: Instant, isRunning: boolean): void {
    state = isRunning ? { isRunning, offsetMs: now - Date.now() } : { isRunning, now };
    notifyAndScheduleTick();
  }

  notifyAndScheduleTick();
  return {
    getNow,
    getTimeZone: getRuntimeTimeZone,
    subscribe: changes.subscribe,
    setNow: (now) => setState(parseInstant(now), state.isRunning),
    advanceBy: (durationMs) => setState(getNow() + durationMs, state.isRunning),
    setRunning: (isRunning) => setState(getNow(), isRunning),
    resetToRealTime: () => setState(Date.now(), true),
    getState: () => state,
  };
}
