import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { updateSettings } from '../../actions/updateSettings';
import { FieldFrame } from '../../components/FieldFrame';
import { ListRow } from '../../components/ListRow';
import { PeriodIcon } from '../../components/PeriodIcon';
import { TimePickerSheet } from '../../components/PickerSheet';
import { useDateFormatter } from '../../components/useDateFormatter';
import { settingsSchema } from '../../domain/settings/settingsSchema';
import type { ClockTime } from '../../domain/time/clockTime';
import { PERIOD_BOUNDS, PERIOD_LABELS, type Period } from '../../domain/time/period';
import { useSettings } from '../../queries/useSettings';
import { useServices } from '../../services/ServicesContext';
import { describeSaveFailure } from '../forms/saveFailure';

export function DefaultTimeRow({ period }: { period: Period }): ReactElement {
  const services = useServices();
  const { formatTime } = useDateFormatter();
  const { defaultTimes } = useSettings();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [rejectedTime, setRejectedTime] = useState<ClockTime | null>(null);
  const saving = useMutation({
    mutationFn: (time: ClockTime) => updateSettings(services, { defaultTimes: { ...defaultTimes, [period]: time } }),
  });
  const label = PERIOD_LABELS[period];
  const timeText = formatTime(defaultTimes[period]);

  function changeTime(time: ClockTime): void {
    const isValid = settingsSchema.shape.defaultTimes.shape[period].safeParse(time).success;
    setRejectedTime(isValid ? null : time);
    if (isValid) saving.mutate(time);
  }

  function getError(): string | undefined {
    if (rejectedTime === null) return saving.isError ? describeSaveFailure(saving.error) : undefined;
    const { first, last } = PERIOD_BOUNDS[period];
    return `${formatTime(rejectedTime)} isn’t in the ${period}. Choose a time from ${formatTime(first)} to ${formatTime(last)}.`;
  }

  return (
    <FieldFrame error={getError()}>
      <ListRow
        leading={<PeriodIcon period={period} />}
        title={label}
        value={timeText}
        accessibilityLabel={`${label}, ${timeText}`}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <TimePickerSheet
          label={label}
          value={defaultTimes[period]}
          onChange={changeTime}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
