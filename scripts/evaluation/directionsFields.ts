import { z } from 'zod';
import { MILLILITERS_PER_UNIT } from '../../src/domain/label/directions/units';
import { countTimesPerDay, type DirectionsUnit, type ParsedDirections } from '../../src/domain/label/parsedDirections';

export const directionsFieldsSchema = z.object({
  kind: z.enum(['scheduled', 'asNeeded', 'unsupported', 'variable']),
  doseQuantity: z.number().nullable(),
  doseUnit: z.string().nullable(),
  timesPerDay: z.number().nullable(),
  intervalDays: z.number().nullable(),
  durationDays: z.number().nullable(),
});

type DirectionsFields = z.infer<typeof directionsFieldsSchema>;

const EMPTY_FIELDS = { doseQuantity: null, doseUnit: null, timesPerDay: null, intervalDays: null, durationDays: null };
const DAYS_PER_MONTH = 30;

/** The format has no name for a measure such as a scoop, so its count is reported as a bare count. */
function toDoseUnit(unit: DirectionsUnit | null): string | null {
  return unit === 'other' ? null : unit;
}

/** A schedule that the six fields cannot express has kind `variable`. */
export function toDirectionsFields(directions: ParsedDirections): DirectionsFields {
  if (directions.kind === 'asNeeded') {
    return {
      kind: 'asNeeded',
      ...EMPTY_FIELDS,
      doseQuantity: directions.quantity,
      doseUnit: toDoseUnit(directions.unit),
    };
  }
  if (directions.kind !== 'scheduled') return { kind: 'unsupported', ...EMPTY_FIELDS };

  const { dosages, recurrence, end, unit } = directions;
  const [doseQuantity = null, ...otherQuantities] = new Set(dosages.map(({ quantity }) => quantity));
  if (otherQuantities.length > 0 || (recurrence.kind !== 'interval' && recurrence.kind !== 'monthly')) {
    return { kind: 'variable', ...EMPTY_FIELDS };
  }
  return {
    kind: 'scheduled',
    doseQuantity,
    doseUnit: toDoseUnit(unit),
    timesPerDay: dosages.reduce((sum, { timing }) => sum + countTimesPerDay(timing), 0),
    intervalDays: recurrence.kind === 'monthly' ? DAYS_PER_MONTH : recurrence.dayCount,
    durationDays: end.kind === 'days' ? end.dayCount : null,
  };
}

/** Returns a key that is equal for equivalent doses, or null for no stated dose. */
function getDoseKey({ doseQuantity, doseUnit }: DirectionsFields): string | null {
  if (doseQuantity === null || (doseQuantity === 1 && doseUnit === 'application')) return null;
  const milliliters = Object.entries(MILLILITERS_PER_UNIT).find(([unit]) => unit === doseUnit)?.[1];
  if (milliliters !== undefined) return `${doseQuantity * milliliters} mL`;
  return `${doseQuantity} ${doseUnit === 'inhalation' ? 'puff' : (doseUnit ?? '')}`;
}

function hasSameFrequency(actual: DirectionsFields, expected: DirectionsFields): boolean {
  const [actualKind, expectedKind] = [actual, expected].map(({ kind }) => (kind === 'variable' ? 'unsupported' : kind));
  return (
    actualKind === expectedKind &&
    actual.timesPerDay === expected.timesPerDay &&
    actual.intervalDays === expected.intervalDays
  );
}

export function isExact(actual: DirectionsFields, expected: DirectionsFields): boolean {
  return (
    hasSameFrequency(actual, expected) &&
    getDoseKey(actual) === getDoseKey(expected) &&
    actual.durationDays === expected.durationDays
  );
}

export function isIncorrectSchedule(actual: DirectionsFields, expected: DirectionsFields): boolean {
  const isDoseWrong = getDoseKey(actual) !== null && getDoseKey(actual) !== getDoseKey(expected);
  return actual.kind === 'scheduled' && (!hasSameFrequency(actual, expected) || isDoseWrong);
}
