import { isOutstanding, type Dose } from '../../domain/dose/dose';
import { getDoseState, getUnloggedState, type DoseState } from '../../domain/dose/doseState';
import { getMedicationStatus, type Medication } from '../../domain/medication/medication';
import type { Person } from '../../domain/person/person';
import { toCalendarDate, type Instant, type LocalDateTime } from '../../domain/time/instant';
import { getPeriod, PERIODS, type Period } from '../../domain/time/period';

export type DayKind = 'earlier' | 'today' | 'future';

export interface DoseItem {
  kind: 'dose';
  key: string;
  dose: Dose;
  state: DoseState;
  /** The state that the dose would have if it were not logged. */
  unloggedState: DoseState;
  person: Person;
  medication: Medication;
}

export type DayItem =
  | DoseItem
  | { kind: 'section'; key: string; section: Period | 'asNeeded' }
  /** Logs `doses` together: the unlogged ones among a person's `groupSize` doses at one time. */
  | { kind: 'group'; key: string; person: Person; time: LocalDateTime; doses: Dose[]; groupSize: number }
  | { kind: 'asNeeded'; key: string; person: Person; medication: Medication };

export interface DayContent {
  /** In chronological order. */
  doses: readonly Dose[];
  dayKind: DayKind;
  /** The people that the filter shows, in display order. */
  people: readonly Person[];
  medications: readonly Medication[];
  /** Doses logged a moment ago, whose rows keep their place. */
  heldDoseIds: ReadonlySet<string>;
  now: Instant;
  lateThresholdMinutes: number;
}

/** Today, once a medication's next dose has come, logging its earlier one is a decision of its own. */
function canLogTogether(group: readonly Dose[], { doses, dayKind, now }: DayContent): boolean {
  if (dayKind !== 'today') return dayKind === 'earlier';
  const isSuperseded = (dose: Dose): boolean =>
    doses.some(
      (other) =>
        other.medicationId === dose.medicationId &&
        other.isScheduled &&
        other.scheduledAt > dose.scheduledAt &&
        other.scheduledAt <= now,
    );
  return group.every((dose) => dose.scheduledAt <= now && !isSuperseded(dose));
}

function listDoseItems(doses: readonly Dose[], person: Person, content: DayContent): DoseItem[] {
  return doses.flatMap((dose) => {
    const medication = content.medications.find(({ id }) => id === dose.medicationId);
    const state = getDoseState(dose, content.now, content.lateThresholdMinutes);
    const unloggedState = getUnloggedState(dose.scheduledAt, content.now, content.lateThresholdMinutes);
    // A slot has one dose a day, so on another day the list keeps the slot's card and changes little in it.
    const key = dose.slotId ?? dose.id;
    return medication ? { kind: 'dose', key, dose, state, unloggedState, person, medication } : [];
  });
}

function listGroupItems(group: readonly Dose[], person: Person, content: DayContent): DayItem[] {
  const doseItems = listDoseItems(group, person, content);
  const openDoses = group.filter((dose) => isOutstanding(dose) || content.heldDoseIds.has(dose.id));
  const [firstDose] = openDoses;
  const medicationCount = new Set(openDoses.map(({ medicationId }) => medicationId)).size;
  if (!firstDose || medicationCount < Math.max(2, openDoses.length) || !canLogTogether(openDoses, content))
    return doseItems;
  const key = `${person.id}/${firstDose.time}`;
  return [
    { kind: 'group', key, person, time: firstDose, doses: group.filter(isOutstanding), groupSize: group.length },
    ...doseItems,
  ];
}

function listPeriodItems(period: Period, content: DayContent): DayItem[] {
  const doses = content.doses.filter((dose) => dose.slotId !== null && getPeriod(dose.time) === period);
  const times = [...new Set(doses.map(({ time }) => time))];
  return times.flatMap((time) =>
    content.people.flatMap((person) => {
      const group = doses.filter((dose) => dose.time === time && dose.personId === person.id);
      return listGroupItems(group, person, content);
    }),
  );
}

function listAsNeededItems(content: DayContent): DayItem[] {
  const today = toCalendarDate(content.now);
  const isAvailable = (medication: Medication): boolean =>
    medication.asNeeded !== null &&
    medication.startDate <= today &&
    getMedicationStatus(medication, today) === 'active';
  const medications = content.dayKind === 'today' ? content.medications.filter(isAvailable) : [];

  return content.people.flatMap((person) => {
    const loggedDoses = content.doses.filter((dose) => dose.slotId === null && dose.personId === person.id);
    return [
      ...medications
        .filter(({ personId }) => personId === person.id)
        .map((medication): DayItem => ({ kind: 'asNeeded', key: medication.id, person, medication })),
      ...listDoseItems(loggedDoses, person, content),
    ];
  });
}

function addSectionHeader(section: Period | 'asNeeded', items: DayItem[]): DayItem[] {
  return items.length === 0 ? [] : [{ kind: 'section', key: section, section }, ...items];
}

/** Returns the rows of one day: the three periods, then the as-needed medications. */
export function listDayItems(content: DayContent): DayItem[] {
  return [
    ...PERIODS.flatMap((period) => addSectionHeader(period, listPeriodItems(period, content))),
    ...addSectionHeader('asNeeded', listAsNeededItems(content)),
  ];
}

/** Returns the index of the first row that needs attention, including its headings, or null. */
export function findAttentionIndex(items: readonly DayItem[], focusedDoseIds: readonly string[]): number | null {
  const findDoseIndex = (isMatch: (item: DoseItem) => boolean): number =>
    items.findIndex((item) => item.kind === 'dose' && isMatch(item));
  const doseIndex = [
    findDoseIndex(({ dose }) => focusedDoseIds.includes(dose.id)),
    ...(['due', 'overdue', 'upcoming'] as const).map((state) => findDoseIndex((item) => item.state === state)),
  ].find((index) => index >= 0);
  if (doseIndex === undefined) return null;
  return items.findLastIndex((item, index) => index < doseIndex && item.kind === 'dose') + 1;
}
