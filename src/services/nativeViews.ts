import type { ComponentType } from 'react';
import type { CalendarDate } from '../domain/time/calendarDate';
import type { ClockTime } from '../domain/time/clockTime';

/**
 * A system picker that is open while it is mounted: a dialog on Android, and on iOS an inline control. It calls
 * `onChange` for each chosen value, and `onClose` when a dialog has been confirmed or dismissed.
 */
interface PickerProps<Value> {
  label: string;
  value: Value;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange: (value: Value) => void;
  onClose: () => void;
}

export interface TimePickerProps extends PickerProps<ClockTime> {
  uses24HourClock: boolean;
}

export interface DatePickerProps extends PickerProps<CalendarDate> {
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
}

export interface HtmlPreviewProps {
  label: string;
  html: string;
}

export interface NativeViews {
  TimePicker: ComponentType<TimePickerProps>;
  DatePicker: ComponentType<DatePickerProps>;
  /** Shows static HTML with zoom, with no scripts and no navigation. */
  HtmlPreview: ComponentType<HtmlPreviewProps>;
}
