import { memo, type ReactElement } from 'react';
import { ListGroup } from '../../components/Card';
import { DateField } from '../../components/DateField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { getRangeError, RANGE_LIMIT_MESSAGE } from '../../domain/report/reportRequest';
import { getTrailingRange, type CalendarDate, type DateRange } from '../../domain/time/calendarDate';

/** A number of days that end today, or a custom range. */
export type RangeChoice = number | DateRange;

const OPTIONS: { value: number | 'custom'; label: string }[] = [
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: 'custom', label: 'Custom' },
];

export function resolveRange(choice: RangeChoice, today: CalendarDate): DateRange {
  return typeof choice === 'number' ? getTrailingRange(today, choice) : choice;
}

interface RangePickerProps {
  value: RangeChoice;
  today: CalendarDate;
  onChange: (choice: RangeChoice) => void;
}

export const RangePicker = memo(function RangePicker({ value, today, onChange }: RangePickerProps): ReactElement {
  const range = resolveRange(value, today);
  const error = getRangeError(range) ?? undefined;
  return (
    <>
      <SegmentedControl<number | 'custom'>
        label="Days to report"
        options={OPTIONS}
        value={typeof value === 'number' ? value : 'custom'}
        onChange={(option) => onChange(option === 'custom' ? range : option)}
      />
      {typeof value !== 'number' && (
        <ListGroup>
          <DateField
            label="First day"
            value={range.from}
            today={today}
            maximumDate={today}
            onChange={(from) => onChange({ ...range, from })}
          />
          <DateField
            label="Last day"
            value={range.to}
            today={today}
            maximumDate={today}
            onChange={(to) => onChange({ ...range, to })}
            hint={error === undefined ? RANGE_LIMIT_MESSAGE : undefined}
            error={error}
          />
        </ListGroup>
      )}
    </>
  );
});
