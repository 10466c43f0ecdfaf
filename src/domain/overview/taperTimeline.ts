import { describeTaperStep } from '../schedule/describeSchedule';
import { listDatedTaperSteps, type DatedTaperStep } from '../schedule/expandSchedule';
import type { DateFormatter } from '../time/dateFormatter';
import type { MedicationOverview } from './overview';

export interface TaperTimelineStep {
  title: string;
  /** Null when the dates are not known. */
  dates: string | null;
  phase: 'finished' | 'current' | 'upcoming';
}

export function formatStepDates({ firstDate, lastDate }: DatedTaperStep, { formatDate }: DateFormatter): string {
  const firstDay = formatDate(firstDate, 'monthDay');
  if (lastDate === null) return `From ${firstDay}`;
  return lastDate === firstDate ? firstDay : `${firstDay} – ${formatDate(lastDate, 'monthDay')}`;
}

/** Returns no steps unless the medication is an active taper: a paused one has no dates until it resumes. */
export function listTaperTimeline(
  { medication, status, today }: MedicationOverview,
  formatter: DateFormatter,
): TaperTimelineStep[] {
  const { pattern, anchorDate } = medication.schedule;
  if (pattern.kind !== 'taper' || status !== 'active') return [];
  // Continuing after a pause moves every step, so the dates of the days already taken are no longer the real ones.
  const hasMoved = anchorDate > medication.startDate && anchorDate < medication.schedule.startsAt.date;

  return listDatedTaperSteps(pattern.steps, anchorDate).map((step): TaperTimelineStep => {
    const { firstDate, lastDate } = step;
    const title = describeTaperStep(step, medication.schedule);
    const dates = formatStepDates(step, formatter);
    if (today < firstDate) return { title, dates, phase: 'upcoming' };
    if (lastDate !== null && lastDate < today) return { title, dates: hasMoved ? null : dates, phase: 'finished' };
    const endOnly = lastDate && `Until ${formatter.formatDate(lastDate, 'monthDay')}`;
    return { title, dates: hasMoved ? endOnly : dates, phase: 'current' };
  });
}
