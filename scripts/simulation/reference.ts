import { DAY_MINUTES, DAY_START_MINUTE, getQuantity, toInstant, toLocalReading, type Regimen } from './regimen';

export interface ReferencePerson {
  name: string;
  areRemindersOn: boolean;
}

export interface ReferenceMedication {
  id: string;
  person: ReferencePerson;
  areRemindersOn: boolean;
  /** The latest one, also while paused. */
  regimen: Regimen;
  /** What applies from each wall-clock minute since 1970 on, ascending. A null regimen has no doses. */
  periods: { from: number; regimen: Regimen | null }[];
}

export interface ReferenceDose {
  /** The same across edits that keep the slot on its side of 04:00. */
  key: string;
  slotId: string;
  medication: ReferenceMedication;
  day: number;
  minute: number;
  instant: number;
  /** The line that names the dose in a notification. */
  line: string;
}

/** What the household's reminders should be, worked out day by day from what the user did. */
export class Reference {
  readonly people: ReferencePerson[] = [];
  readonly medications: ReferenceMedication[] = [];
  readonly loggedKeys = new Set<string>();
  readonly snoozeEnds = new Map<string, number>();
  private readonly dosesByDay = new Map<number, ReferenceDose[]>();

  constructor(readonly followUpMinutes: number) {}

  /** Must be called after a change of the time zone. */
  clearCache(): void {
    this.dosesByDay.clear();
  }

  /** Replaces everything from the wall-clock reading `day`, `minute` on. */
  applyFrom(medication: ReferenceMedication, day: number, minute: number, regimen: Regimen | null): void {
    const from = day * DAY_MINUTES + minute;
    medication.periods = [...medication.periods.filter((period) => period.from < from), { from, regimen }];
    medication.regimen = regimen ?? medication.regimen;
    this.clearCache();
  }

  /** Returns the unlogged doses that have reminders on, in chronological order. */
  listOutstanding(firstDay: number, lastDay = firstDay): ReferenceDose[] {
    const doses: ReferenceDose[] = [];
    for (let day = firstDay; day <= lastDay; day += 1) {
      for (const dose of this.listDayDoses(day)) {
        const { areRemindersOn, person } = dose.medication;
        if (areRemindersOn && person.areRemindersOn && !this.loggedKeys.has(dose.key)) doses.push(dose);
      }
    }
    return doses;
  }

  /** Returns those of `listOutstanding` that are due later than `after` and no later than `through`. */
  listOutstandingBetween(after: number, through: number): ReferenceDose[] {
    return this.listOutstanding(toLocalReading(after).day, toLocalReading(through).day).filter(
      ({ instant }) => instant > after && instant <= through,
    );
  }

  /** Returns the dose's time, or the end of its snooze when that is later. */
  getLastReminderInstant(dose: ReferenceDose): number {
    return Math.max(dose.instant, this.snoozeEnds.get(dose.key) ?? 0);
  }

  private listDayDoses(day: number): ReferenceDose[] {
    const doses =
      this.dosesByDay.get(day) ??
      this.medications
        .flatMap((medication) => listMedicationDoses(medication, day))
        .sort((first, second) => first.instant - second.instant);
    this.dosesByDay.set(day, doses);
    return doses;
  }
}

export function getSlotId(medicationId: string, slotIndex: number): string {
  return `${medicationId}-${slotIndex}`;
}

function listMedicationDoses(medication: ReferenceMedication, day: number): ReferenceDose[] {
  return medication.periods.flatMap(({ from, regimen }, periodIndex) => {
    const until = medication.periods[periodIndex + 1]?.from ?? Infinity;
    if (regimen === null) return [];
    return regimen.minutes.flatMap((minute, slotIndex) => {
      const reading = day * DAY_MINUTES + minute;
      const quantity = reading >= from && reading < until ? getQuantity(regimen, day, minute) : 0;
      if (quantity === 0) return [];
      const slotId = getSlotId(medication.id, slotIndex) + (minute < DAY_START_MINUTE ? '-night' : '');
      const line = `${regimen.name} 5 mg · ${quantity} ${quantity === 1 ? 'tablet' : 'tablets'}`;
      return { key: `${day}/${slotId}`, slotId, medication, day, minute, instant: toInstant(day, minute), line };
    });
  });
}
