import { createNewValues, createStoredValues } from '../src/domain/editor/initialValues';
import { validateValues } from '../src/domain/editor/validateValues';
import { planMedicationSave } from '../src/domain/medication/planSave';
import { createDefaultDetails } from '../src/domain/medication/prefill';
import { DEFAULT_SETTINGS } from '../src/domain/settings/settings';
import { EVERY_DAY } from '../src/domain/time/weekdays';

export const TODAY = '2027-01-14';
export const NEW_CONTEXT = { medicationId: 'medication', personId: 'person', stored: null, today: TODAY };

let slotCount = 0;
export const SLOT_DEFAULTS = { defaultTimes: DEFAULT_SETTINGS.defaultTimes, createId: () => `new-${++slotCount}` };

/** Returns `values` with `changes`. `pattern`, `end` and `asNeeded` are merged, and `slots` holds changes by index. */
export function changeValues(values, { pattern, end, asNeeded, slots, schedule, ...changes } = {}) {
  const previous = values.schedule;
  return {
    ...values,
    ...changes,
    schedule: {
      ...previous,
      pattern: { ...previous.pattern, ...pattern },
      end: { ...previous.end, ...end },
      asNeeded: { ...previous.asNeeded, ...asNeeded },
      slots:
        slots?.map((slot, index) => ({
          ...previous.slots[0],
          id: `slot-${index}`,
          ...previous.slots[index],
          ...slot,
        })) ?? previous.slots,
      ...schedule,
    },
  };
}

/** Returns the editor's values for a new medication that is taken every morning. */
export function buildNewValues(changes) {
  return changeValues(createNewValues({ details: { name: 'Lisinopril' } }, TODAY, SLOT_DEFAULTS), changes);
}

/** Returns the values and context with which the editor opens a medication that was added on `startDate`. */
export function buildStoredEditor({
  startDate = '2026-10-01',
  times = ['08:00'],
  asNeeded = null,
  supplyCount = null,
  ...schedule
} = {}) {
  const slots = times.map((time) => ({
    id: `stored-${time}`,
    time,
    quantity: 1,
    weekdayMask: EVERY_DAY,
    alternateQuantity: null,
  }));
  const defaults = { pattern: { kind: 'daily' }, unit: 'tablet', firstDoseTime: null, end: { kind: 'none' } };
  const input = {
    id: NEW_CONTEXT.medicationId,
    personId: NEW_CONTEXT.personId,
    details: { ...createDefaultDetails('tablet', startDate), name: 'Lisinopril', asNeeded },
    schedule: { ...defaults, slots, anchorDate: startDate, ...schedule },
    shouldFillEarlierDays: false,
  };
  const { medication } = planMedicationSave(input, null, new Date(`${startDate}T02:00`).getTime(), 'today');
  return {
    input,
    values: createStoredValues(medication, { photos: [], supplyCount }, TODAY),
    context: { ...NEW_CONTEXT, stored: medication },
  };
}

export function getSubmission(values, context = NEW_CONTEXT) {
  const result = validateValues(values, context);
  if (!result.isValid) throw new Error(`Expected valid values, got ${JSON.stringify([...result.errors])}`);
  return result.submission;
}

export function getErrors(values, context = NEW_CONTEXT) {
  return Object.fromEntries(validateValues(values, context).errors ?? []);
}
