import { getEpochDayWeekday, MILLISECONDS_PER_UTC_DAY, toEpochDay } from '../time/calendarDate';
import { hasWeekday } from '../time/weekdays';
import type { Recurrence } from './slotVersion';

/** Returns the first epoch day with a dose, on or after `epochDay`. */
type NextDayFinder = (epochDay: number) => number;

function createCycleFinder(anchorEpochDay: number, onDayCount: number, cycleDayCount: number): NextDayFinder {
  return (epochDay) => {
    if (epochDay <= anchorEpochDay) return anchorEpochDay;
    const dayIndex = (epochDay - anchorEpochDay) % cycleDayCount;
    return dayIndex < onDayCount ? epochDay : epochDay + cycleDayCount - dayIndex;
  };
}

function getMonthlyEpochDay(year: number, monthIndex: number, dayOfMonth: number): number {
  const lastDayOfMonth = Date.UTC(year, monthIndex + 1, 0);
  return Math.min(Date.UTC(year, monthIndex, dayOfMonth), lastDayOfMonth) / MILLISECONDS_PER_UTC_DAY;
}

export function createNextDayFinder(recurrence: Recurrence): NextDayFinder {
  switch (recurrence.kind) {
    case 'weekdays':
      return (epochDay) => {
        for (let candidate = epochDay; candidate < epochDay + 7; candidate++) {
          if (hasWeekday(recurrence.weekdayMask, getEpochDayWeekday(candidate))) return candidate;
        }
        return Infinity;
      };
    case 'interval':
      return createCycleFinder(toEpochDay(recurrence.anchorDate), 1, recurrence.intervalDayCount);
    case 'cycle': {
      const { anchorDate, onDayCount, offDayCount } = recurrence;
      return createCycleFinder(toEpochDay(anchorDate), onDayCount, onDayCount + offDayCount);
    }
    case 'monthly':
      return (epochDay) => {
        const date = new Date(epochDay * MILLISECONDS_PER_UTC_DAY);
        const [year, monthIndex] = [date.getUTCFullYear(), date.getUTCMonth()];
        const thisMonth = getMonthlyEpochDay(year, monthIndex, recurrence.dayOfMonth);
        return thisMonth >= epochDay ? thisMonth : getMonthlyEpochDay(year, monthIndex + 1, recurrence.dayOfMonth);
      };
  }
}
