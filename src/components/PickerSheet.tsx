import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { CalendarDate } from '../domain/time/calendarDate';
import type { ClockTime } from '../domain/time/clockTime';
import { useServices } from '../services/ServicesContext';
import type { ColorScheme } from '../theme/colors';
import { SPACING } from '../theme/layout';
import { useTheme } from '../theme/theme';
import { Button } from './Button';
import { Card } from './Card';
import { Sheet } from './Sheet';

interface PickerSheetProps<Value> {
  label: string;
  value: Value;
  /** Called once, when the user confirms. */
  onChange: (value: Value) => void;
  onClose: () => void;
}

interface PickerHostProps<Value> extends PickerSheetProps<Value> {
  renderPicker: (props: PickerSheetProps<Value> & { colorScheme: ColorScheme; accentColor: string }) => ReactElement;
}

/** Android's picker is a dialog of its own. An inline picker edits a draft in a sheet until the user taps Done. */
function PickerHost<Value>({ label, value, onChange, onClose, renderPicker }: PickerHostProps<Value>): ReactElement {
  const { colors, colorScheme } = useTheme();
  const [draft, setDraft] = useState(value);
  const sharedProps = { label, onClose, colorScheme, accentColor: colors.primary };
  if (Platform.OS === 'android') return renderPicker({ ...sharedProps, value, onChange });

  function confirmDraft(): void {
    onChange(draft);
    onClose();
  }
  return (
    <Sheet title={label} onClose={onClose} footer={<Button label="Done" onPress={confirmDraft} />}>
      <Card style={styles.card}>{renderPicker({ ...sharedProps, value: draft, onChange: setDraft })}</Card>
    </Sheet>
  );
}

/** Open while mounted. */
export function TimePickerSheet(props: PickerSheetProps<ClockTime>): ReactElement {
  const { device, views } = useServices();
  const { uses24HourClock } = device.getLocale();
  return (
    <PickerHost
      {...props}
      renderPicker={(pickerProps) => <views.TimePicker {...pickerProps} uses24HourClock={uses24HourClock} />}
    />
  );
}

export interface DateBounds {
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
}

/** Open while mounted. */
export function DatePickerSheet({
  minimumDate,
  maximumDate,
  ...props
}: PickerSheetProps<CalendarDate> & DateBounds): ReactElement {
  const { views } = useServices();
  return (
    <PickerHost
      {...props}
      renderPicker={(pickerProps) => (
        <views.DatePicker {...pickerProps} minimumDate={minimumDate} maximumDate={maximumDate} />
      )}
    />
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', padding: SPACING.sm } });
