import { FORM_DEFAULTS } from '../medication/forms';
import { needsVerification, type Medication, type MedicationDetails } from '../medication/medication';
import type { PhotoFile } from '../medication/photoFile';
import { createDefaultDetails, type MedicationPrefill } from '../medication/prefill';
import type { CalendarDate } from '../time/calendarDate';
import { applyProposal } from './detailChanges';
import {
  editorValuesSchema,
  SCANNED_FIELDS,
  type EditorValues,
  type ScannedField,
  type ScheduleValues,
} from './editorValues';
import { toQuantityText } from './numberText';
import { createEmptyScheduleValues, toScheduleValues } from './scheduleValues';
import { addSlot, type SlotDefaults } from './slotChanges';

interface ValueSources {
  schedule: ScheduleValues;
  photos: readonly PhotoFile[];
  supplyCount: number | null;
  scannedFields: ScannedField[];
}

function listFilledFields(fields: Partial<Record<ScannedField, unknown>>): ScannedField[] {
  return SCANNED_FIELDS.filter((field) => (fields[field] ?? '') !== '');
}

function createValues(details: MedicationDetails, { supplyCount, ...sources }: ValueSources): EditorValues {
  const { unit } = sources.schedule;
  const toOptionalText = (quantity: number | null): string => (quantity === null ? '' : toQuantityText(quantity, unit));
  // Parsing drops the properties that the editor does not hold.
  return editorValuesSchema.parse({
    ...details,
    ...sources,
    shouldFillEarlierDays: false,
    initialDirections: details.directions,
    isSupplyTracked: supplyCount !== null,
    supplyCount: { text: toOptionalText(supplyCount), unit, isEdited: false },
    supplyNoticeDayCount: String(details.supplyNoticeDayCount),
    dispensedQuantity: toOptionalText(details.dispensedQuantity),
    pendingPhoto: null,
  } satisfies Record<keyof EditorValues, unknown>);
}

export function createStoredValues(
  medication: Medication,
  { photos, supplyCount }: Pick<ValueSources, 'photos' | 'supplyCount'>,
  today: CalendarDate,
): EditorValues {
  const scannedFields = needsVerification(medication) ? listFilledFields(medication) : [];
  return createValues(medication, {
    schedule: toScheduleValues(medication, today),
    photos,
    supplyCount,
    scannedFields,
  });
}

/** A new medication starts as one dose every morning. A scan starts with its proposal or with no schedule at all. */
export function createNewValues(
  { details: prefilledDetails, proposal, photos = [] }: MedicationPrefill,
  today: CalendarDate,
  slotDefaults: SlotDefaults,
): EditorValues {
  const details = { ...createDefaultDetails(prefilledDetails.form ?? 'tablet', today), ...prefilledDetails };
  const emptySchedule = createEmptyScheduleValues(FORM_DEFAULTS[details.form].unit, today);
  const dailySchedule = addSlot(
    { ...emptySchedule, pattern: { ...emptySchedule.pattern, kind: 'daily' } },
    slotDefaults,
  );
  const values = createValues(details, {
    schedule: details.isFromScan ? emptySchedule : dailySchedule,
    photos,
    supplyCount: null,
    scannedFields: details.isFromScan ? listFilledFields({ ...prefilledDetails, schedule: proposal }) : [],
  });
  return proposal ? applyProposal(values, proposal, { stored: null, today }) : values;
}
