import {
  deleteMedication,
  markMedicationPast,
  pauseMedication,
  resumeMedication,
  setMedicationFlags,
} from '../../src/actions/medicationActions';
import { savePerson } from '../../src/actions/personActions';
import { saveMedication } from '../../src/actions/saveMedication';
import { fromEpochDay } from '../../src/domain/time/calendarDate';
import type { CoreServices } from '../../src/services/services';
import { generateRegimen } from './generateRegimen';
import type { Random } from './random';
import type { Reference, ReferenceMedication, ReferencePerson } from './reference';
import { DAY_START_MINUTE, toLocalReading, type Regimen } from './regimen';
import { toMedicationInput } from './toMedicationInput';

export const MAX_DAILY_DOSE_COUNT = 60;

/** Each user action changes both the app, through its real actions, and the reference. */
export interface Household {
  services: CoreServices;
  reference: Reference;
  random: Random;
  /** The clock times that the household uses, in minutes from midnight. */
  times: number[];
  /** Medications that are neither past nor deleted. */
  current: ReferenceMedication[];
  recordEvent: (text: string) => void;
}

const getToday = ({ services }: Household): number => toLocalReading(services.clock.getNow()).day;

export function countSlots({ current }: Household): number {
  return current.reduce((count, { regimen }) => count + regimen.minutes.length, 0);
}

export async function storePerson({ services, recordEvent }: Household, person: ReferencePerson): Promise<void> {
  recordEvent(`save ${JSON.stringify(person)}`);
  await savePerson(services, person.name, { ...person, color: '#7C5CC4', birthYear: null, allergies: '' });
}

export async function addMedication(household: Household, maxSlotCount: number): Promise<void> {
  const { services, reference, random, times } = household;
  const id = `Drug${reference.medications.length}`;
  const minutes = random.sample(times, Math.min(maxSlotCount, random.pick([1, 1, 1, 2, 2, 3, 4])));
  const regimen = generateRegimen(random, id, minutes, getToday(household));
  const medication = { id, person: random.pick(reference.people), areRemindersOn: true, regimen, periods: [] };
  reference.medications.push(medication);
  household.current.push(medication);
  reference.applyFrom(medication, regimen.firstDay, 0, regimen);
  const supplyCount = random.hasChance(0.1) ? random.getInteger(5, 60) : undefined;
  household.recordEvent(`add for ${medication.person.name} ${JSON.stringify({ ...regimen, supplyCount })}`);
  await saveMedication(services, toMedicationInput(medication), { supplyCount });
}

async function editRegimen(household: Household, medication: ReferenceMedication): Promise<void> {
  const { services, reference, random, times } = household;
  const previous = medication.regimen;
  const regimen = random.pick<Regimen>([
    { ...previous, name: `${previous.name}b` },
    { ...previous, quantity: (previous.quantity % 3) + 1 },
    { ...previous, minutes: random.sample(times, previous.minutes.length) },
  ]);
  if (JSON.stringify(regimen) === JSON.stringify(previous)) return;
  const editStart = random.pick(['today', 'tomorrow'] as const);
  reference.applyFrom(medication, getToday(household) + Number(editStart === 'tomorrow'), DAY_START_MINUTE, regimen);
  household.recordEvent(`edit ${medication.id} from ${editStart} ${JSON.stringify(regimen)}`);
  await saveMedication(services, toMedicationInput(medication), { editStart });
}

async function pause(household: Household, medication: ReferenceMedication): Promise<void> {
  const { services, reference, random } = household;
  const today = getToday(household);
  const resumeDay = random.hasChance(0.5) ? today + random.getInteger(1, 45) : null;
  reference.applyFrom(medication, today, DAY_START_MINUTE, null);
  if (resumeDay !== null) reference.applyFrom(medication, resumeDay, 0, medication.regimen);
  const resumption = resumeDay === null ? null : { date: fromEpochDay(resumeDay), mode: 'keepDates' as const };
  household.recordEvent(`pause ${medication.id} ${JSON.stringify(resumption)}`);
  await pauseMedication(services, medication.id, resumption);
}

async function resume(household: Household, medication: ReferenceMedication): Promise<void> {
  household.reference.applyFrom(medication, getToday(household), DAY_START_MINUTE, medication.regimen);
  household.recordEvent(`resume ${medication.id}`);
  await resumeMedication(household.services, medication.id, 'keepDates');
}

async function retire(household: Household, medication: ReferenceMedication): Promise<void> {
  const isDeleted = household.random.hasChance(0.5);
  household.current = household.current.filter((other) => other !== medication);
  household.reference.applyFrom(medication, isDeleted ? 0 : getToday(household), DAY_START_MINUTE, null);
  household.recordEvent(`${isDeleted ? 'delete' : 'mark past'} ${medication.id}`);
  await (isDeleted ? deleteMedication : markMedicationPast)(household.services, medication.id);
}

async function toggleReminders(household: Household, medication: ReferenceMedication): Promise<void> {
  const { person } = medication;
  if (!person.areRemindersOn || household.random.hasChance(0.2)) {
    person.areRemindersOn = !person.areRemindersOn;
    return storePerson(household, person);
  }
  const areRemindersOn = !medication.areRemindersOn;
  medication.areRemindersOn = areRemindersOn;
  household.recordEvent(`set areRemindersOn of ${medication.id} to ${String(areRemindersOn)}`);
  await setMedicationFlags(household.services, medication.id, { areRemindersOn });
}

/** Makes one random change. The local time must be 04:00 or later, so that "today" is the calendar date. */
export async function editHousehold(household: Household): Promise<void> {
  const { random, current } = household;
  const freeSlotCount = MAX_DAILY_DOSE_COUNT - countSlots(household);
  if (freeSlotCount > 0 && (current.length === 0 || random.hasChance(0.25))) {
    return addMedication(household, freeSlotCount);
  }
  const medication = random.pick(current);
  const { periods, regimen } = medication;
  if (periods.at(-1)?.regimen === null) return resume(household, medication);
  // The reference does not model how an edit recounts doses or interacts with a pause.
  const isEditable = regimen.rhythm.kind !== 'doseCourse' && periods.every((period) => period.regimen !== null);
  const edits = isEditable ? [editRegimen, editRegimen, editRegimen, pause] : [pause];
  await random.pick([...edits, retire, toggleReminders])(household, medication);
}
