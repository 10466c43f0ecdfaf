import { canHideCount } from './detectCutOff';
import { isPillUnit } from './directions/units';
import type { DirectionsLine } from './fields/findDirections';
import { listWords } from './labelLine';
import { countTimesPerDay, type ParsedDirections, type ScheduledDirections } from './parsedDirections';

const USUAL_SUPPLY_DAY_COUNTS = [28, 30, 84, 90, 100];
/** Pharmacies round up to a whole tablet or pack. */
const SUPPLY_TOLERANCE = 0.25;

interface Supply {
  dispensedQuantity: number | null;
  daysSupply: number | null;
}

function hasBreakThatCanHideCount(lines: readonly DirectionsLine[]): boolean {
  return lines.some(({ text }, index) =>
    canHideCount(listWords(text).at(-1) ?? '', listWords(lines[index + 1]?.text ?? '')[0] ?? ''),
  );
}

function contradictsTaper({ dosages, recurrence }: ScheduledDirections, dispensedQuantity: number): boolean {
  if (recurrence.kind !== 'taper' || recurrence.steps.some(({ dayCount }) => dayCount === null)) return false;
  const doseCountPerDay = dosages.reduce((sum, { timing }) => sum + countTimesPerDay(timing), 0);
  const total = recurrence.steps.reduce((sum, { quantity, dayCount }) => sum + quantity * (dayCount ?? 0), 0);
  return Math.abs(total * doseCountPerDay - dispensedQuantity) >= 1;
}

/** Returns true when the quantity dispensed suggests that part of the directions is missing. */
export function contradictsSupply(
  directions: ParsedDirections,
  lines: readonly DirectionsLine[],
  { dispensedQuantity, daysSupply }: Supply,
): boolean {
  if (directions.kind !== 'scheduled' || dispensedQuantity === null) return false;
  const { unit, dosages, recurrence, end } = directions;
  const isSolid = isPillUnit(unit);
  if (recurrence.kind !== 'interval') return isSolid && contradictsTaper(directions, dispensedQuantity);

  const quantityPerDay = dosages.reduce(
    (sum, { quantity, timing }) => sum + (quantity ?? 0) * countTimesPerDay(timing),
    0,
  );
  const supplyDayCount = (dispensedQuantity / quantityPerDay) * recurrence.dayCount;
  const statedDayCount = end.kind === 'days' ? end.dayCount : daysSupply;
  const isUsualSupply = USUAL_SUPPLY_DAY_COUNTS.includes(supplyDayCount);
  if (statedDayCount === null) return isSolid && !isUsualSupply && hasBreakThatCanHideCount(lines);
  // Liquids come in whole bottles, so a surplus counts only where "twice" could be missing.
  if (unit === 'mL') return supplyDayCount >= 2 * statedDayCount && hasBreakThatCanHideCount(lines);
  // A long course is filled a month at a time.
  const isRefilled = isUsualSupply && statedDayCount > supplyDayCount;
  return isSolid && !isRefilled && Math.abs(supplyDayCount / statedDayCount - 1) > SUPPLY_TOLERANCE;
}
