import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from '../../../components/Card';
import { DateField } from '../../../components/DateField';
import { SelectField } from '../../../components/SelectField';
import type { ScheduleValues } from '../../../domain/editor/editorValues';
import { getEndKind } from '../../../domain/editor/scheduleStart';
import { useEditorSession } from '../editorSession';
import type { ScheduleProps } from './scheduleProps';
import { CountRow } from '../../forms/steppers';

const END_OPTIONS = [
  { value: 'none', label: 'No end date' },
  { value: 'date', label: 'On a date' },
  { value: 'days', label: 'After a number of days' },
  { value: 'doses', label: 'After a number of doses' },
] as const;

export function EndFields({ schedule, onChange, getError }: ScheduleProps): ReactElement {
  const { today } = useEditorSession().context;
  const { end, pattern } = schedule;
  const kind = getEndKind(schedule);
  const change = (changes: Partial<ScheduleValues['end']>): void =>
    onChange({ ...schedule, end: { ...end, ...changes } });

  function renderCount(field: 'dayCount' | 'doseCount', label: string): ReactElement {
    return (
      <CountRow
        label={label}
        value={end[field]}
        error={getError(`end.${field}`)}
        onChange={(text) => change({ [field]: text })}
      />
    );
  }

  return (
    <View>
      <SelectField
        label="Ends"
        options={END_OPTIONS.filter(({ value }) => value !== 'doses' || pattern.kind !== 'asNeeded')}
        value={kind}
        onChange={(chosenKind) => change({ kind: chosenKind })}
      />
      {kind !== 'none' && <Divider />}
      {kind === 'date' && (
        <DateField
          label="Last day"
          value={end.date}
          today={today}
          error={getError('end.date')}
          onChange={(date) => change({ date })}
        />
      )}
      {kind === 'days' && renderCount('dayCount', 'Number of days')}
      {kind === 'doses' && renderCount('doseCount', 'Number of doses')}
    </View>
  );
}
