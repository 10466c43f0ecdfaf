import { isOutstanding, type DoseRecord } from '../dose/dose';
import { listDoses } from '../dose/listDoses';
import { getMedicationStatus, type Medication } from '../medication/medication';
import { roundQuantity } from '../medication/quantity';
import { getTodayBoundary } from '../schedule/boundary';
import type { SlotVersion } from '../schedule/slotVersion';
import { addDays, countDaysBetween, type CalendarDate } from '../time/calendarDate';
import { isEarlier, type Instant, type LocalDateTime } from '../time/instant';

export interface SupplyEvent {
  id: string;
  medicationId: string;
  /** A `count` states the quantity on hand and supersedes everything before it. A `refill` adds to it. */
  kind: 'count' | 'refill';
  quantity: number;
  occurredAt: Instant;
}

export interface SupplyForecast {
  medicationId: string;
  remainingQuantity: number;
  /**
   * The date of the last dose that the supply covers, or today when it covers none. Null when the supply outlasts the
   * course or the forecast horizon, and for a past or paused medication.
   */
  runOutDate: CalendarDate | null;
  /** True from `supplyNoticeDayCount` days before `runOutDate`. */
  isLow: boolean;
}

interface Supply {
  medication: Medication;
  remainingQuantity: number;
}

const CHUNK_DAY_COUNT = 32;
const HORIZON_DAY_COUNT = 400;

/** Returns the run-out dates by medication id. All medications share one pass, since listing a day has a fixed cost. */
function findRunOutDates(
  supplies: readonly Supply[],
  versions: readonly SlotVersion[],
  records: readonly DoseRecord[],
  boundary: LocalDateTime,
): Map<string, CalendarDate> {
  const runOutDates = new Map<string, CalendarDate>();
  const countdowns = new Map(
    supplies.map(({ medication, remainingQuantity }) => [
      medication.id,
      { quantityLeft: remainingQuantity, lastCoveredDate: boundary.date },
    ]),
  );
  for (let dayOffset = 0; dayOffset < HORIZON_DAY_COUNT && countdowns.size > 0; dayOffset += CHUNK_DAY_COUNT) {
    const from = addDays(boundary.date, dayOffset);
    const openVersions = versions.filter(({ medicationId }) => countdowns.has(medicationId));
    for (const dose of listDoses(openVersions, records, { from, to: addDays(from, CHUNK_DAY_COUNT - 1) })) {
      const countdown = countdowns.get(dose.medicationId);
      if (countdown === undefined || !isOutstanding(dose) || isEarlier(dose, boundary)) continue;
      countdown.quantityLeft = roundQuantity(countdown.quantityLeft - dose.quantity);
      if (countdown.quantityLeft >= 0) {
        countdown.lastCoveredDate = dose.date;
      } else {
        runOutDates.set(dose.medicationId, countdown.lastCoveredDate);
        countdowns.delete(dose.medicationId);
      }
    }
  }
  return runOutDates;
}

/** `versions` and `records` must cover the medications of `supplies` from today on. */
export function forecastSupplies(
  supplies: readonly Supply[],
  versions: readonly SlotVersion[],
  records: readonly DoseRecord[],
  now: Instant,
): SupplyForecast[] {
  const boundary = getTodayBoundary(now);
  const today = boundary.date;
  const isActive = ({ medication }: Supply): boolean => getMedicationStatus(medication, today) === 'active';
  const runOutDates = findRunOutDates(supplies.filter(isActive), versions, records, boundary);

  return supplies.map((supply) => {
    const { medication, remainingQuantity } = supply;
    const lacksAsNeededDose = isActive(supply) && remainingQuantity < (medication.asNeeded?.quantity ?? 0);
    const runOutDate = lacksAsNeededDose ? today : (runOutDates.get(medication.id) ?? null);
    const isLow = runOutDate !== null && countDaysBetween(today, runOutDate) <= medication.supplyNoticeDayCount;
    return { medicationId: medication.id, remainingQuantity, runOutDate, isLow };
  });
}
