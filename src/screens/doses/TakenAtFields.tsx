import type { ReactElement } from 'react';
import { ListGroup } from '../../components/Card';
import { DateField } from '../../components/DateField';
import { TimeField } from '../../components/TimeField';
import type { DoseRecord } from '../../domain/dose/dose';
import { fromRecordedDateTime, FUTURE_TIME_MESSAGE, toRecordedDateTime } from '../../domain/dose/doseRecord';
import { addDays, getLaterDate } from '../../domain/time/calendarDate';
import { MINUTE_MS, type Instant, type LocalDateTime } from '../../domain/time/instant';
import { useCalendarToday, useNow } from '../../queries/useNow';
import { formatOffset } from './doseText';

interface TakenAtFieldsProps {
  takenAt: Instant;
  /** Null for an as-needed dose. */
  scheduledAt: Instant | null;
  /** An existing record keeps the time zone in which it was recorded. */
  record: DoseRecord | null;
  onChange: (takenAt: Instant) => void;
}

export function TakenAtFields({ takenAt, scheduledAt, record, onChange }: TakenAtFieldsProps): ReactElement {
  const today = useCalendarToday();
  const isInFuture = takenAt >= useNow() + MINUTE_MS;
  const reading = toRecordedDateTime(takenAt, record);
  const changeReading = (changes: Partial<LocalDateTime>): void =>
    onChange(fromRecordedDateTime({ ...reading, ...changes }, record));

  return (
    <ListGroup>
      <TimeField
        label="Time taken"
        value={reading.time}
        detail={scheduledAt === null ? undefined : formatOffset(scheduledAt, takenAt)}
        error={isInFuture ? FUTURE_TIME_MESSAGE : undefined}
        onChange={(time) => changeReading({ time })}
      />
      <DateField
        label="Day taken"
        value={reading.date}
        today={today}
        minimumDate={
          scheduledAt === null
            ? undefined
            : addDays(toRecordedDateTime(Math.min(scheduledAt, takenAt), record).date, -1)
        }
        maximumDate={getLaterDate(today, reading.date)}
        onChange={(date) => changeReading({ date })}
      />
    </ListGroup>
  );
}
