import { markMedicationPast } from '../../src/actions/medicationActions';
import { savePerson } from '../../src/actions/personActions';
import { saveMedication } from '../../src/actions/saveMedication';
import { updateSettings } from '../../src/actions/updateSettings';
import { FORM_DEFAULTS } from '../../src/domain/medication/forms';
import type { MedicationInput } from '../../src/domain/medication/planSave';
import { createDefaultDetails } from '../../src/domain/medication/prefill';
import { addDays } from '../../src/domain/time/calendarDate';
import { toCalendarDate, toInstant } from '../../src/domain/time/instant';
import { EVERY_DAY } from '../../src/domain/time/weekdays';
import type { CoreServices } from '../../src/services/services';
import type { SampleMedication, SamplePerson } from './referenceHousehold';

export function createMedicationInput(
  { clock, device }: CoreServices,
  personId: string,
  { details, slots, schedule, ageDayCount }: SampleMedication,
): MedicationInput {
  const startDate = addDays(toCalendarDate(clock.getNow()), -ageDayCount);
  const defaultSlot = { quantity: 1, weekdayMask: EVERY_DAY, alternateQuantity: null };
  return {
    id: device.createId(),
    personId,
    details: { ...createDefaultDetails(details.form, startDate), ...details },
    schedule: {
      pattern: { kind: 'daily' },
      slots: slots.map((slot) => ({ ...defaultSlot, id: device.createId(), ...slot })),
      unit: FORM_DEFAULTS[details.form].unit,
      anchorDate: details.startDate ?? startDate,
      firstDoseTime: null,
      end: { kind: 'none' },
      ...schedule,
    },
    shouldFillEarlierDays: ageDayCount > 0,
  };
}

export function backdateServices(services: CoreServices, dayCount: number): CoreServices {
  const date = addDays(toCalendarDate(services.clock.getNow()), -dayCount);
  return { ...services, clock: { ...services.clock, getNow: () => toInstant({ date, time: '07:00' }) } };
}

/** Adds people and medications through the app's own actions, with no dose logged, and accepts the disclaimer. */
export async function addHousehold(services: CoreServices, people: readonly SamplePerson[]): Promise<void> {
  for (const { details, medications } of people) {
    const personId = services.device.createId();
    await savePerson(services, personId, { ...details, areRemindersOn: true });
    for (const medication of medications) {
      const input = createMedicationInput(services, personId, medication);
      await saveMedication(services, input, { supplyCount: medication.supplyCount });
      if (medication.pastDayCount !== undefined) {
        await markMedicationPast(backdateServices(services, medication.pastDayCount), input.id);
      }
    }
  }
  await updateSettings(services, { disclaimerAcceptedAt: services.clock.getNow() });
}
