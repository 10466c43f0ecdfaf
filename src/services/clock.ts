import type { Instant } from '../domain/time/instant';

export interface Clock {
  getNow: () => Instant;
  /** Returns the phone's IANA time zone. */
  getTimeZone: () => string;
  /** Calls `listener` at the start of each minute and whenever the time may have jumped. Returns the unsubscriber. */
  subscribe: (listener: () => void) => () => void;
}
