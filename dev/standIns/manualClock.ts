import type { Instant } from '../../src/domain/time/instant';
import type { Clock } from '../../src/services/clock';
import { createEmitter } from './emitter';

/** A clock that moves only on request. Each change notifies the subscribers once. */
export interface ManualClock extends Clock {
  setNow: (now: Instant | string) => void;
  advanceBy: (durationMs: number) => void;
  /** Changes what `getTimeZone` returns. The zone that `Date` uses is the caller's to change first. */
  setTimeZone: (timeZone: string) => void;
}

/** Accepts an instant, or ISO 8601 text such as `2027-01-14T08:04`, which is local time unless it has an offset. */
export function parseInstant(value: Instant | string): Instant {
  const instant = new Date(value).getTime();
  if (Number.isNaN(instant)) throw new RangeError(`Expected an instant or ISO 8601 date and time, got "${value}"`);
  return instant;
}

export function getRuntimeTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function createManualClock(initialNow: Instant | string): ManualClock {
  const changes = createEmitter();
  let now = parseInstant(initialNow);
  let timeZone = getRuntimeTimeZone();

  function setNow(value: Instant | string): void {
    now = parseInstant(value);
    changes.emit();
  }

  return {
    getNow: () => now,
    getTimeZone: () => timeZone,
    subscribe: changes.subscribe,
    setNow,
    advanceBy: (durationMs) => setNow(now + durationMs),
    setTimeZone(name) {
      timeZone = name;
      changes.emit();
    },
  };
}
