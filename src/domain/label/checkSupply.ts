import { canHideCount } from './detectCutOff';
import type { DirectionsLine } from './fields/findDirections';
import { listWords } from './labelLine';
import { countTimesPerDay, type ParsedDirections } from './parsedDirections';

const USUAL_SUPPLY_DAY_COUNTS = [28, 30, 84, 90, 100];

interface Supply {
  dispensedQuantity: number | null;
  daysSupply: number | null;
}

function hasBreakThatCanHideCount(lines: readonly DirectionsLine[]): boolean {
  return lines.some(({ text }, index) =>
    canHideCount(listWords(text).at(-1) ?? '', listWords(lines[index + 1]?.text ?? '')[0] ?? ''),
  );
}

/** Returns true when the number of tablets or capsules dispensed suggests that part of the directions is missing. */
export function contradictsSupply(
  directions: ParsedDirections,
  lines: readonly DirectionsLine[],
  { dispensedQuantity, daysSupply }: Supply,
): boolean {
  if (directions.kind !== 'scheduled' || dispensedQuantity === null) return false;
  const { unit, dosages, recurrence, end } = directions;
  if (unit !== 'tablet' && unit !== 'capsule') return false;
  const quantityPerDay = dosages.reduce(
    (sum, { quantity, timing }) => sum + (quantity ?? 0) * countTimesPerDay(timing),
    0,
  );
  if (recurrence.kind === 'taper') {
    const doseCountPerDay = quantityPerDay / (recurrence.steps[0]?.quantity ?? 1);
    const total = recurrence.steps.reduce((sum, { quantity, dayCount }) => sum + quantity * (dayCount ?? NaN), 0);
    return Math.abs(total * doseCountPerDay - dispensedQuantity) >= 1;
  }
  if (recurrence.kind !== 'interval') return false;

  const supplyDayCount = (dispensedQuantity / quantityPerDay) * recurrence.dayCount;
  const statedDayCount = end.kind === 'days' ? end.dayCount : daysSupply;
  if (statedDayCount === null)
    return hasBreakThatCanHideCount(lines) && !USUAL_SUPPLY_DAY_COUNTS.includes(supplyDayCount);
  // Pharmacies round up to a whole tablet or pack, and a long course is filled a month at a time.
  const isRefilled = statedDayCount > supplyDayCount && USUAL_SUPPLY_DAY_COUNTS.includes(supplyDayCount);
  return !isRefilled && Math.abs(supplyDayCount / statedDayCount - 1) > 0.25;
}
