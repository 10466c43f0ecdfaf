import { DEFAULT_SUPPLY_NOTICE_DAY_COUNT, type MedicationDetails } from '../medication/medication';
import { medicationInputSchema, supplyQuantitySchema } from '../medication/medicationSchema';
import type { PhotoFile } from '../medication/photoFile';
import type { MedicationInput } from '../medication/planSave';
import { createDefaultDetails } from '../medication/prefill';
import { getUnitLabel } from '../medication/quantity';
import type { EditorContext, EditorValues } from './editorValues';
import { addFieldError, readOptionalQuantity, readQuantity, type FieldErrors } from './fieldErrors';
import { parseCount } from './numberText';
import { readAsNeededRule, readSchedule } from './readSchedule';
import type { StartValues } from './scheduleStart';

export interface Submission {
  input: MedicationInput;
  /** Undefined leaves the stored supply unchanged, and null stops tracking it. */
  supplyCount: number | null | undefined;
  photos: PhotoFile[];
}

type Validation<Output> = ({ isValid: true } & Output) | { isValid: false; errors: FieldErrors };

/** Converts a path in `MedicationInput` to the path of the field that shows its error. */
function toFieldPath(issuePath: readonly PropertyKey[]): string {
  return issuePath
    .join('.')
    .replace(/^details\./, '')
    .replace(/^asNeeded/, 'schedule.asNeeded')
    .replace(/minIntervalMinutes$/, 'minIntervalHours');
}

function validateInput(
  values: StartValues,
  details: Omit<MedicationDetails, 'asNeeded'>,
  context: EditorContext,
  errors: FieldErrors,
): Validation<{ input: MedicationInput }> {
  const { medicationId, personId, stored, today } = context;
  const result = medicationInputSchema.safeParse({
    id: medicationId,
    personId,
    details: { ...details, asNeeded: readAsNeededRule(values.schedule, errors) },
    schedule: readSchedule(values, context, errors),
    shouldFillEarlierDays: values.shouldFillEarlierDays && stored === null && values.startDate < today,
  });
  for (const { path, message } of result.error?.issues ?? []) addFieldError(errors, toFieldPath(path), message);
  return result.success && errors.size === 0 ? { isValid: true, input: result.data } : { isValid: false, errors };
}

function readSupplyCount(values: EditorValues, errors: FieldErrors): Submission['supplyCount'] {
  const { text, unit, isEdited } = values.supplyCount;
  if (!values.isSupplyTracked) return text === '' && !isEdited ? undefined : null;
  if (text !== '' && unit !== values.schedule.unit) {
    const unitLabel = getUnitLabel(values.schedule.unit, 2);
    addFieldError(errors, 'supplyCount', `The unit changed. Enter the supply again, in ${unitLabel}.`);
  }
  const quantity = readQuantity(text, 'supplyCount', errors);
  for (const { message } of supplyQuantitySchema.safeParse(quantity).error?.issues ?? []) {
    addFieldError(errors, 'supplyCount', message);
  }
  return isEdited ? quantity : undefined;
}

/** Returns what Save stores, or the errors of all fields. */
export function validateValues(values: EditorValues, context: EditorContext): Validation<{ submission: Submission }> {
  const errors: FieldErrors = new Map();
  const supplyCount = readSupplyCount(values, errors);
  const details = {
    ...values,
    dispensedQuantity: readOptionalQuantity(values.dispensedQuantity, 'dispensedQuantity', errors),
    supplyNoticeDayCount: values.isSupplyTracked
      ? parseCount(values.supplyNoticeDayCount)
      : (context.stored?.supplyNoticeDayCount ?? DEFAULT_SUPPLY_NOTICE_DAY_COUNT),
  };
  const result = validateInput(values, details, context, errors);
  if (!result.isValid) return result;
  return { isValid: true, submission: { input: result.input, supplyCount, photos: values.photos } };
}

/** Validates the schedule alone, so that it can be previewed while other fields are incomplete. */
export function validateSchedule(values: StartValues, context: EditorContext): Validation<{ input: MedicationInput }> {
  const details = context.stored ?? { ...createDefaultDetails('other', values.startDate), name: 'Unnamed' };
  return validateInput(values, { ...details, startDate: values.startDate }, context, new Map());
}
