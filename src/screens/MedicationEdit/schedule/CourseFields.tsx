import type { ReactElement } from 'react';
import { ListGroup } from '../../../components/Card';
import { DateField } from '../../../components/DateField';
import { SelectField } from '../../../components/SelectField';
import { useDateFormatter } from '../../../components/useDateFormatter';
import {
  getAnchorDate,
  getFirstDoseTime,
  hasDayOne,
  listFirstDoseSlots,
  type StartValues,
} from '../../../domain/editor/scheduleStart';
import type { Pattern } from '../../../domain/schedule/schedule';
import { useNow } from '../../../queries/useNow';
import { useChangeValues, useEditorSession } from '../editorSession';
import { FormSwitchRow } from '../fields/FormSwitchRow';
import { EndFields } from './EndFields';
import type { ScheduleProps } from './scheduleProps';

const DAY_ONE_HINTS: Partial<Record<Pattern['kind'], string>> = {
  interval: 'A dose day. The interval counts from it.',
  alternating: 'The day of the first quantity.',
  cycle: 'The first day of the current cycle or pack.',
  taper: 'The first day of step 1.',
};

/** When the medication starts and ends. */
export function CourseFields({ values, ...props }: ScheduleProps & { values: StartValues }): ReactElement {
  const { schedule, onChange } = props;
  const { context } = useEditorSession();
  const changeValues = useChangeValues();
  const { formatTime } = useDateFormatter();
  const { today, stored } = context;
  const { kind } = schedule.pattern;

  const dayOneHint = kind === null ? undefined : DAY_ONE_HINTS[kind];
  // A new course with no counted pattern simply counts from its start date.
  const isDayOneImplied = stored === null && dayOneHint === undefined && schedule.anchorDate === null;
  const now = useNow();
  const firstDoseSlots = kind === 'asNeeded' ? [] : listFirstDoseSlots(values, context, now);
  const firstDoseTime = getFirstDoseTime(values, context) ?? '00:00';

  return (
    <ListGroup>
      <DateField
        label="Start date"
        value={values.startDate}
        today={today}
        onChange={(startDate) => changeValues(() => ({ startDate }))}
      />
      {stored === null && values.startDate < today && kind !== 'asNeeded' && (
        <FormSwitchRow
          name="shouldFillEarlierDays"
          title="Fill in earlier days"
          subtitle="Lists the doses since then, so you can log them"
        />
      )}
      {hasDayOne(schedule) && !isDayOneImplied && (
        <DateField
          label="Day 1"
          hint={dayOneHint ?? 'The course counts from this day.'}
          value={getAnchorDate(values, context)}
          today={today}
          onChange={(anchorDate) => onChange({ ...schedule, anchorDate })}
        />
      )}
      {firstDoseSlots.length > 1 && (
        <SelectField
          label="First dose"
          options={firstDoseSlots.map(({ id, time }) => ({ value: id, label: formatTime(time) }))}
          value={firstDoseSlots.find(({ time }) => time >= firstDoseTime)?.id ?? null}
          placeholder="The next day"
          onChange={(firstSlotId) => onChange({ ...schedule, firstSlotId })}
        />
      )}
      {kind !== 'taper' && <EndFields {...props} />}
    </ListGroup>
  );
}
