import { getMedicationStatus, type Medication } from '../medication/medication';
import type { CalendarDate } from '../time/calendarDate';

function getNameKey(name: string): string {
  return name.toLowerCase().replace(/[\s./-]/g, '');
}

/** Returns the current medication that has `name`, ignoring case, spaces and separators. */
export function findDuplicate(
  name: string,
  medications: readonly Medication[],
  today: CalendarDate,
): Medication | undefined {
  const nameKey = getNameKey(name);
  return medications.find(
    (medication) => getNameKey(medication.name) === nameKey && getMedicationStatus(medication, today) !== 'past',
  );
}
