import { formatCount } from '../../domain/text/phrases';
import type { ResponseOutcome } from './handleResponse';

export const RESPONSE_FAILURE_MESSAGE = 'That did not go through, and nothing was saved. Please try again in the app.';

/**
 * Returns why a response did less than the user asked for, or null when it did everything. The text has no names, so
 * that it can also be shown as a notification.
 */
export function describeShortfall(outcome: ResponseOutcome): string | null {
  switch (outcome.kind) {
    case 'alreadyLogged':
      return 'This was already logged, so nothing was changed.';
    case 'changed':
      return 'This reminder is out of date because the schedule changed. Nothing was logged.';
    case 'tooEarly':
      return 'This dose is not due yet. Nothing was logged.';
    case 'logged':
      if (outcome.changedCount === 0) return null;
      return `${formatCount(outcome.changedCount, 'dose')} changed since this reminder and ${outcome.changedCount === 1 ? 'was' : 'were'} not logged.`;
    default:
      return null;
  }
}
