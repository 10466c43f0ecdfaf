import type { MedicationInput, MedicationState } from '../medication/planSave';
import { describeSchedule } from '../schedule/describeSchedule';
import type { DateFormatter } from '../time/dateFormatter';
import type { Instant } from '../time/instant';
import { describeOutlook } from './describeOutlook';

interface ScheduleSummaryText {
  sentence: string;
  lines: string[];
}

/** Restates `input`. A stray tap can turn a weekly schedule into a daily one, so a change names what it replaces. */
export function summarizeSchedule(
  input: MedicationInput,
  state: MedicationState | null,
  now: Instant,
  formatter: DateFormatter,
): ScheduleSummaryText {
  const sentence = describeSchedule({ schedule: input.schedule, asNeeded: input.details.asNeeded }, formatter);
  const storedSentence = state === null ? sentence : describeSchedule(state.medication, formatter);
  const outlook = describeOutlook(input, state, now, formatter);
  return {
    sentence: `${sentence}.`,
    lines: storedSentence === sentence ? outlook : [...outlook, `Was: ${storedSentence}`],
  };
}
