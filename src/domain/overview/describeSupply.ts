import { formatQuantity } from '../medication/quantity';
import type { SupplyForecast } from '../supply/supply';
import { countDaysBetween } from '../time/calendarDate';
import type { DateFormatter } from '../time/dateFormatter';
import type { MedicationOverview } from './overview';

export interface SupplySummary {
  title: string;
  outlook: string | null;
  /** From 0 to 1, or null when there is nothing to measure the supply against. */
  level: number | null;
}

/** Without a dispensed quantity, a month's supply fills the bar. */
const FULL_SUPPLY_DAY_COUNT = 30;
const YEAR_DAY_COUNT = 365;
/** A run-out date further away than this is written with its year. */
const NEAR_DAY_COUNT = 180;

function describeOutlook(
  overview: MedicationOverview,
  forecast: SupplyForecast,
  formatter: DateFormatter,
): string | null {
  const { medication, status, today } = overview;
  const { runOutDate, remainingQuantity } = forecast;
  const { slots, endsAt } = medication.schedule;
  if (remainingQuantity === 0 || status !== 'active') return null;
  if (runOutDate === null) {
    if (slots.length === 0) return null;
    const isShortCourse = endsAt !== null && countDaysBetween(today, endsAt.date) <= YEAR_DAY_COUNT;
    return isShortCourse ? 'Enough for the scheduled doses' : 'Enough for over a year';
  }
  const dayCount = countDaysBetween(today, runOutDate);
  if (dayCount <= 1) return dayCount === 0 ? 'Runs out today' : 'Runs out tomorrow';
  return `Runs out ${formatter.formatDate(runOutDate, dayCount > NEAR_DAY_COUNT ? 'withYear' : 'long')}`;
}

function getLevel({ medication, today }: MedicationOverview, forecast: SupplyForecast): number | null {
  if (medication.dispensedQuantity) return Math.min(1, forecast.remainingQuantity / medication.dispensedQuantity);
  if (forecast.runOutDate === null) return null;
  return Math.min(1, countDaysBetween(today, forecast.runOutDate) / FULL_SUPPLY_DAY_COUNT);
}

export function describeSupply(
  overview: MedicationOverview,
  forecast: SupplyForecast,
  formatter: DateFormatter,
): SupplySummary {
  const { remainingQuantity } = forecast;
  const quantity =
    remainingQuantity === 0 ? 'None' : formatQuantity(remainingQuantity, overview.medication.schedule.unit);
  return {
    title: `${quantity} left`,
    outlook: describeOutlook(overview, forecast, formatter),
    level: getLevel(overview, forecast),
  };
}
