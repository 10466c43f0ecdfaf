import { useState, type ReactElement, type ReactNode } from 'react';
import type { ClockTime } from '../domain/time/clockTime';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { ListRow } from './ListRow';
import { TimePickerSheet } from './PickerSheet';
import { useDateFormatter } from './useDateFormatter';

interface TimeFieldProps extends FieldProps {
  value: ClockTime;
  onChange: (time: ClockTime) => void;
  /** Secondary text at the end of the row. */
  detail?: string;
  leading?: ReactNode;
}

export function TimeField({ label, value, onChange, detail, leading, ...frameProps }: TimeFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const timeText = useDateFormatter().formatTime(value);
  return (
    <FieldFrame {...frameProps}>
      <ListRow
        label={label}
        title={timeText}
        value={detail}
        leading={leading}
        accessibilityLabel={[label, timeText, detail].filter(Boolean).join(', ')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <TimePickerSheet label={label} value={value} onChange={onChange} onClose={() => setIsOpen(false)} />}
    </FieldFrame>
  );
}
