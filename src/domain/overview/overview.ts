import type { Dose } from '../dose/dose';
import { getMedicationStatus, type Medication, type MedicationStatus } from '../medication/medication';
import type { Person } from '../person/person';
import type { SupplyForecast } from '../supply/supply';
import type { CalendarDate } from '../time/calendarDate';

export interface MedicationOverview {
  medication: Medication;
  status: MedicationStatus;
  /** Null when the supply is not tracked. */
  forecast: SupplyForecast | null;
  /** The doses of the displayed day. */
  doses: Dose[];
  today: CalendarDate;
}

export interface PersonOverview {
  person: Person;
  currentMedications: MedicationOverview[];
  pastMedications: MedicationOverview[];
  /** The doses of the displayed day. */
  doses: Dose[];
}

/** `forecasts` and `doses` may include other medications'. */
export interface OverviewSource {
  forecasts: readonly SupplyForecast[];
  doses: readonly Dose[];
  today: CalendarDate;
}

export function createMedicationOverview(
  medication: Medication,
  { forecasts, doses, today }: OverviewSource,
): MedicationOverview {
  return {
    medication,
    status: getMedicationStatus(medication, today),
    forecast: forecasts.find(({ medicationId }) => medicationId === medication.id) ?? null,
    doses: doses.filter(({ medicationId }) => medicationId === medication.id),
    today,
  };
}

export function createPersonOverview(
  person: Person,
  medications: readonly Medication[],
  source: OverviewSource,
): PersonOverview {
  const overviews = medications
    .filter(({ personId }) => personId === person.id)
    .map((medication) => createMedicationOverview(medication, source));
  return {
    person,
    currentMedications: overviews.filter(({ status }) => status !== 'past'),
    pastMedications: overviews.filter(({ status }) => status === 'past'),
    doses: source.doses.filter(({ personId }) => personId === person.id),
  };
}
