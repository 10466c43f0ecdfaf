import { listDatedTaperSteps, type DatedTaperStep } from '../schedule/expandSchedule';
import type { CalendarDate } from '../time/calendarDate';
import type { PatternValues } from './editorValues';
import { readTaperSteps } from './readSchedule';

/** Keeps date arithmetic in range for any typed number. The schema's own limit is lower. */
const MAX_DATED_DAY_COUNT = 999;

/** Returns the dates of the leading steps whose length has been typed. */
export function listTypedStepDates(pattern: PatternValues, anchorDate: CalendarDate): DatedTaperStep[] {
  const steps = readTaperSteps(pattern, new Map());
  const undatedIndex = steps.findIndex(({ dayCount }) => dayCount === 0 || (dayCount ?? 0) > MAX_DATED_DAY_COUNT);
  return listDatedTaperSteps(undatedIndex === -1 ? steps : steps.slice(0, undatedIndex), anchorDate);
}
