import DateTimePicker, { DateTimePickerAndroid, type AndroidNativeProps } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { CalendarDate } from '../domain/time/calendarDate';
import type { ClockTime } from '../domain/time/clockTime';
import { toCalendarDate, toInstant, toLocalDateTime } from '../domain/time/instant';
import type { DatePickerProps, TimePickerProps } from '../services/nativeViews';

/** A time is edited on this date in UTC, where DST neither skips nor repeats one. */
const REFERENCE_DATE: CalendarDate = '2001-01-01';

interface SystemPickerProps extends Pick<DatePickerProps, 'label' | 'colorScheme' | 'accentColor' | 'onClose'> {
  options: Pick<AndroidNativeProps, 'mode' | 'value' | 'minimumDate' | 'maximumDate' | 'timeZoneName' | 'is24Hour'>;
  onChange: (value: Date) => void;
}

/** Opens the dialog once per mount. The library's component opens it again whenever a callback or the value changes. */
function AndroidDialog({ options, onChange, onClose }: SystemPickerProps): null {
  const confirmValue = useEffectEvent((value: Date) => {
    onChange(value);
    onClose();
  });
  const closeDialog = useEffectEvent(onClose);
  const getOptions = useEffectEvent(() => options);

  useEffect(() => {
    const initialOptions = getOptions();
    DateTimePickerAndroid.open({
      ...initialOptions,
      onValueChange: (_event, value) => confirmValue(value),
      onDismiss: () => closeDialog(),
      onError: () => closeDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss(initialOptions.mode);
  }, []);

  return null;
}

/** iOS takes the 12-hour or 24-hour format from the phone's settings, and ignores `is24Hour`. */
function IosInlinePicker({ options, label, colorScheme, accentColor, onChange }: SystemPickerProps): ReactElement {
  return (
    <DateTimePicker
      {...options}
      display={options.mode === 'time' ? 'spinner' : 'inline'}
      accessibilityLabel={label}
      themeVariant={colorScheme}
      accentColor={accentColor}
      style={styles.inlinePicker}
      onValueChange={(_event, value) => onChange(value)}
    />
  );
}

const SystemPicker = Platform.OS === 'ios' ? IosInlinePicker : AndroidDialog;

export function TimePicker({ value, uses24HourClock, onChange, ...props }: TimePickerProps): ReactElement {
  return (
    <SystemPicker
      {...props}
      options={{
        mode: 'time',
        value: new Date(`${REFERENCE_DATE}T${value}:00Z`),
        timeZoneName: 'UTC',
        is24Hour: uses24HourClock,
      }}
      onChange={(date) => onChange(toLocalDateTime(date.getTime(), 0).time)}
    />
  );
}

function toLocalDate(date: CalendarDate, time: ClockTime): Date {
  return new Date(toInstant({ date, time }));
}

export function DatePicker({ value, minimumDate, maximumDate, onChange, ...props }: DatePickerProps): ReactElement {
  return (
    <SystemPicker
      {...props}
      options={{
        mode: 'date',
        // The pickers keep the time of day, and noon exists on every date.
        value: toLocalDate(value, '12:00'),
        minimumDate: minimumDate && toLocalDate(minimumDate, '00:00'),
        maximumDate: maximumDate && toLocalDate(maximumDate, '23:59'),
      }}
      onChange={(date) => onChange(toCalendarDate(date.getTime()))}
    />
  );
}

const styles = StyleSheet.create({ inlinePicker: { alignSelf: 'center' } });
