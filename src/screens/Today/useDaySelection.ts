import { useCallback, useEffect, useState } from 'react';
import type { DoseFocus } from '../../actions/reminders/handleResponse';
import {
  addDays,
  countDaysBetween,
  getTrailingRange,
  type CalendarDate,
  type DateRange,
} from '../../domain/time/calendarDate';
import { useServices } from '../../services/ServicesContext';

interface Selection {
  /** Null follows today, also when the day changes. */
  date: CalendarDate | null;
  /** Null shows everyone. */
  personId: string | null;
  focus: DoseFocus | null;
  /** Increases when the list should scroll to what needs attention. */
  visitCount: number;
}

export interface DaySelection extends Omit<Selection, 'date'> {
  date: CalendarDate;
  /** The seven days around `date`, aligned so that one week ends today. */
  week: DateRange;
  selectDate: (date: CalendarDate) => void;
  selectPerson: (personId: string | null) => void;
}

export function useDaySelection(today: CalendarDate, routeFocus: DoseFocus | undefined): DaySelection {
  const { device } = useServices();
  const [selection, setSelection] = useState<Selection>({ date: null, personId: null, focus: null, visitCount: 0 });

  const [appliedFocus, setAppliedFocus] = useState<DoseFocus>();
  if (routeFocus !== undefined && routeFocus !== appliedFocus) {
    setAppliedFocus(routeFocus);
    const date = routeFocus.date === today ? null : routeFocus.date;
    setSelection({ date, personId: null, focus: routeFocus, visitCount: selection.visitCount + 1 });
  }

  // The app never comes back on another day that could be mistaken for today. Resetting on the way out leaves the
  // return to a tapped notification.
  useEffect(
    () =>
      device.subscribeToForeground((isForeground) =>
        setSelection((current) =>
          isForeground ? { ...current, visitCount: current.visitCount + 1 } : { ...current, date: null, focus: null },
        ),
      ),
    [device],
  );

  const selectDate = useCallback(
    (date: CalendarDate) =>
      setSelection((current) => ({ ...current, date: date === today ? null : date, focus: null })),
    [today],
  );
  const selectPerson = useCallback(
    (personId: string | null) => setSelection((current) => ({ ...current, personId, focus: null })),
    [],
  );

  const date = selection.date ?? today;
  const week = getTrailingRange(addDays(today, Math.ceil(countDaysBetween(today, date) / 7) * 7), 7);
  return { ...selection, date, week, selectDate, selectPerson };
}
