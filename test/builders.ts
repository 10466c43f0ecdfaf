import { createMedicationInput } from '../dev/samples/addHousehold';
import { savePerson } from '../src/actions/personActions';
import { saveMedication } from '../src/actions/saveMedication';
import { updateSettings } from '../src/actions/updateSettings';
import { findMedication } from '../src/database/medicationRepository';
import { readDoses } from '../src/database/readDoses';

/** Returns the instant of a local ISO time such as '2027-02-01T08:00'. */
export const parseLocalTime = (text) => new Date(text).getTime();

export const acceptDisclaimer = (services) =>
  updateSettings(services, { disclaimerAcceptedAt: services.clock.getNow() });

/** Adds a person and returns the id. */
export async function addPerson(services, details = {}) {
  const personId = services.device.createId();
  const defaults = { name: 'Mom', color: '#7C5CC4', birthYear: null, allergies: '', areRemindersOn: true };
  await savePerson(services, personId, { ...defaults, ...details });
  return personId;
}

export const getMedication = (services, medicationId) =>
  services.database.read((sql) => findMedication(sql, medicationId));

/**
 * Adds a medication and returns it. `times` is short for `slots`; `ageDayCount` starts it that many days ago with the
 * earlier days filled in; any other property is a field of its details.
 */
export async function addMedication(services, personId, options = {}) {
  const { times = ['08:00'], slots, schedule, ageDayCount = 0, supplyCount, photos, ...details } = options;
  const input = createMedicationInput(services, personId, {
    details: { name: 'Lisinopril', strength: '10 mg', form: 'tablet', ...details },
    slots: slots ?? times.map((time) => ({ time })),
    schedule,
    ageDayCount,
  });
  await saveMedication(services, input, { supplyCount, photos });
  return getMedication(services, input.id);
}

/** Saves an edit and returns its outcome. `slots` holds changes by index; an index past the last slot adds one. */
export async function editMedication(services, medicationId, { slots, schedule, editStart, ...details }) {
  const medication = await getMedication(services, medicationId);
  const previousSlots = medication.schedule.slots;
  const editedSlots = slots?.map((changes, index) => ({
    ...(previousSlots[index] ?? { ...previousSlots[0], id: services.device.createId() }),
    ...changes,
  }));
  const input = {
    id: medicationId,
    personId: medication.personId,
    details: { ...medication, ...details },
    schedule: { ...medication.schedule, slots: editedSlots ?? previousSlots, ...schedule },
    shouldFillEarlierDays: false,
  };
  return saveMedication(services, input, { editStart });
}

/** Returns the household's doses on the calendar dates `from` to `to`. */
export const getDoses = (services, from, to = from) => services.database.read((sql) => readDoses(sql, { from, to }));
