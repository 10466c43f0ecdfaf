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

const CHUNK_DAY_COUNT = 32;
const HORIZON_DAY_COUNT = 400;

function findRunOutDate(
  remainingQuantity: number,
  versions: readonly SlotVersion[],
  records: readonly DoseRecord[],
  boundary: LocalDateTime,
): CalendarDate | null {
  let quantityLeft = remainingQuantity;
  let lastCoveredDate = boundary.date;
  for (let dayOffset = 0; dayOffset < HORIZON_DAY_COUNT; dayOffset += CHUNK_DAY_COUNT) {
    const from = addDays(boundary.date, dayOffset);
    for (const dose of listDoses(versions, records, { from, to: addDays(from, CHUNK_DAY_COUNT - 1) })) {
      if (!isOutstanding(dose) || isEarlier(dose, boundary)) continue;
      quantityLeft = roundQuantity(quantityLeft - dose.quantity);
      if (quantityLeft < 0) return lastCoveredDate;
      lastCoveredDate = dose.date;
    }
  }
  return null;
}

/** `versions` and `records` are the medication's own, from today on. */
export function forecastSupply(
  medication: Medication,
  remainingQuantity: number,
  versions: readonly SlotVersion[],
  records: readonly DoseRecord[],
  now: Instant,
): SupplyForecast {
  const boundary = getTodayBoundary(now);
  const today = boundary.date;
  const forecast = { medicationId: medication.id, remainingQuantity };
  if (getMedicationStatus(medication, today) !== 'active') return { ...forecast, runOutDate: null, isLow: false };

  const coversAsNeededDose = remainingQuantity >= (medication.asNeeded?.quantity ?? 0);
  const runOutDate = coversAsNeededDose ? findRunOutDate(remainingQuantity, versions, records, boundary) : today;
  const isLow = runOutDate !== null && countDaysBetween(today, runOutDate) <= medication.supplyNoticeDayCount;
  return { ...forecast, runOutDate, isLow };
}
