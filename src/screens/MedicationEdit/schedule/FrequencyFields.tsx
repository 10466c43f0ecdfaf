import type { ReactElement } from 'react';
import { ListGroup } from '../../../components/Card';
import { SelectField } from '../../../components/SelectField';
import { TimeField } from '../../../components/TimeField';
import { useDateFormatter } from '../../../components/useDateFormatter';
import type { ScheduleValues } from '../../../domain/editor/editorValues';
import { applyPreset } from '../../../domain/editor/slotChanges';
import type { TimePreset } from '../../../domain/schedule/presets';
import { joinWithAnd } from '../../../domain/text/phrases';
import { useEditorSession } from '../editorSession';
import type { ScheduleProps } from './scheduleProps';

const PRESETS: TimePreset[] = [
  ...([1, 2, 3, 4] as const).map((doseCount) => ({ kind: 'timesPerDay' as const, doseCount })),
  ...([4, 6, 8, 12] as const).map((hourCount) => ({ kind: 'everyHours' as const, hourCount })),
];

/** "Once a day" would misread for a schedule that skips days. */
function describeTimeCount(timeCount: number, { pattern }: ScheduleValues): string {
  const times = ['Once', 'Twice'][timeCount - 1] ?? `${timeCount} times`;
  const skipsDays = pattern.kind === 'weekdays' || pattern.kind === 'interval' || pattern.kind === 'monthly';
  return `${times} ${skipsDays ? 'on each dose day' : 'a day'}`;
}

function describePreset(preset: TimePreset, schedule: ScheduleValues): string {
  return preset.kind === 'everyHours'
    ? `Every ${preset.hourCount} hours`
    : describeTimeCount(preset.doseCount, schedule);
}

export function FrequencyFields({ schedule, onChange, getError }: ScheduleProps): ReactElement {
  const { slotDefaults } = useEditorSession();
  const { formatTime } = useDateFormatter();
  const { hourly, slots } = schedule;
  const timeCount = new Set(slots.map(({ time }) => time)).size;
  const selectedPreset = PRESETS.find((preset) =>
    preset.kind === 'everyHours' ? preset.hourCount === hourly?.hourCount : !hourly && preset.doseCount === timeCount,
  );

  const options = PRESETS.map((preset) => {
    const result =
      preset === selectedPreset ? schedule : applyPreset(schedule, preset, { ...slotDefaults, createId: () => '' });
    const times = [...new Set(result.slots.map(({ time }) => formatTime(time)))];
    return { value: preset, label: describePreset(preset, schedule), description: joinWithAnd(times) };
  });

  return (
    <ListGroup>
      <SelectField
        label="How often"
        options={options}
        value={selectedPreset ?? null}
        placeholder={timeCount === 0 ? 'Choose' : describeTimeCount(timeCount, schedule)}
        error={getError('slots')}
        onChange={(preset) => preset !== selectedPreset && onChange(applyPreset(schedule, preset, slotDefaults))}
      />
      {hourly && selectedPreset && (
        <TimeField
          label="Starting at"
          value={hourly.firstTime}
          onChange={(firstTime) => onChange(applyPreset(schedule, selectedPreset, slotDefaults, firstTime))}
        />
      )}
    </ListGroup>
  );
}
