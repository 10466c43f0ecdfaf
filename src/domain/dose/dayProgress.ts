import { isLogged, isOutstanding, type Dose } from './dose';

export interface DayProgress {
  loggedCount: number;
  doseCount: number;
}

/** Counts a day's scheduled doses. As-needed and removed doses are not part of the day's work. */
export function getDayProgress(doses: readonly Dose[]): DayProgress {
  const loggedCount = doses.filter((dose) => dose.slotId !== null && isLogged(dose)).length;
  return { loggedCount, doseCount: loggedCount + doses.filter(isOutstanding).length };
}
