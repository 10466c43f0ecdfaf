import { FORM_DEFAULTS, type MedicationForm } from '../medication/forms';
import type { MedicationPrefill } from '../medication/prefill';
import type { DoseUnit } from '../medication/quantity';
import type { EditorContext, EditorValues, ScheduleValues } from './editorValues';
import { getDefaultQuantityText } from './numberText';
import { toScheduleValues } from './scheduleValues';
import { matchByTime } from './slotChanges';

const PILL_UNITS: ReadonlySet<DoseUnit> = new Set(['tablet', 'capsule']);

/** Clears each typed quantity, so that 5 mL does not become 5 tablets. A number of pills carries over. */
function replaceUnit(schedule: ScheduleValues, unit: DoseUnit): ScheduleValues {
  if (unit === schedule.unit || (PILL_UNITS.has(unit) && PILL_UNITS.has(schedule.unit))) return { ...schedule, unit };
  const { slots, pattern, asNeeded } = schedule;
  const resetQuantity = (text: string): string =>
    text !== '' && text === getDefaultQuantityText(schedule.unit) ? getDefaultQuantityText(unit) : '';
  return {
    ...schedule,
    unit,
    slots: slots.map((slot) => ({ ...slot, quantity: resetQuantity(slot.quantity), alternateQuantity: '' })),
    pattern: { ...pattern, steps: pattern.steps.map((step) => ({ ...step, quantity: '' })) },
    asNeeded: { ...asNeeded, quantity: resetQuantity(asNeeded.quantity) },
  };
}

/** Sets the form, and with it the route, unit and icon where they still have the previous form's defaults. */
export function changeForm(values: EditorValues, form: MedicationForm): EditorValues {
  const { route, appearance, schedule } = values;
  const [previous, next] = [FORM_DEFAULTS[values.form], FORM_DEFAULTS[form]];
  return {
    ...values,
    form,
    route: route === previous.route ? next.route : route,
    appearance: {
      shape: appearance.shape === previous.appearance.shape ? next.appearance.shape : appearance.shape,
      color: appearance.color === previous.appearance.color ? next.appearance.color : appearance.color,
    },
    schedule: schedule.unit === previous.unit ? replaceUnit(schedule, next.unit) : schedule,
  };
}

/** Replaces the schedule with one that was read from directions. */
export function applyProposal(
  values: EditorValues,
  proposal: NonNullable<MedicationPrefill['proposal']>,
  { stored, today }: Pick<EditorContext, 'stored' | 'today'>,
): EditorValues {
  const { anchorDate, firstDoseTime } = proposal.schedule;
  const proposedValues = toScheduleValues(proposal, today);
  const matches = matchByTime(
    proposedValues.slots.map(({ time }) => time),
    values.schedule.slots,
  );
  const slots = proposedValues.slots.map((slot, index) => ({ ...slot, id: matches[index]?.id ?? slot.id }));
  const firstSlotId = slots.find(({ time }) => time === firstDoseTime)?.id ?? null;
  const schedule = { ...proposedValues, slots, firstSlotId };
  if (anchorDate <= today) return { ...values, schedule };
  return stored === null
    ? { ...values, schedule, startDate: anchorDate }
    : { ...values, schedule: { ...schedule, anchorDate } };
}
