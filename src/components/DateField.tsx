import { useState, type ReactElement } from 'react';
import { getEarlierDate, getLaterDate, type CalendarDate } from '../domain/time/calendarDate';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { ListRow } from './ListRow';
import { DatePickerSheet, type DateBounds } from './PickerSheet';
import { useDateFormatter } from './useDateFormatter';

interface DateFieldProps extends FieldProps, DateBounds {
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  /** The reference for "Today" and "Tomorrow", and where the picker opens when `value` is null. */
  today: CalendarDate;
  placeholder?: string;
}

export function DateField({
  label,
  value,
  onChange,
  today,
  placeholder = 'Choose a date',
  minimumDate,
  maximumDate,
  ...frameProps
}: DateFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { formatRelativeDate } = useDateFormatter();
  const dateText = value === null ? placeholder : formatRelativeDate(value, today);
  const preferredDate = value ?? today;
  const earliestDate = getLaterDate(preferredDate, minimumDate ?? preferredDate);
  const initialDate = getEarlierDate(earliestDate, maximumDate ?? earliestDate);
  return (
    <FieldFrame {...frameProps}>
      <ListRow
        label={label}
        title={dateText}
        titleColor={value === null ? 'textSecondary' : 'text'}
        accessibilityLabel={`${label}, ${dateText}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePickerSheet
          label={label}
          value={initialDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
