import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDialog } from '../../../components/DialogProvider';
import { PeriodIcon } from '../../../components/PeriodIcon';
import { TimePickerSheet } from '../../../components/PickerSheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useDateFormatter } from '../../../components/useDateFormatter';
import { capitalize } from '../../../domain/text/phrases';
import type { ClockTime } from '../../../domain/time/clockTime';
import { getPeriod, PERIOD_LABELS, PERIODS } from '../../../domain/time/period';
import { SPACING } from '../../../theme/layout';
import { useEditorSession } from '../editorSession';

interface SlotTimeProps {
  slotName: string;
  value: ClockTime;
  onChange: (time: ClockTime) => void;
}

/** A slot's time and the period that follows from it. Choosing a period sets that period's default time. */
export function SlotTime({ slotName, value, onChange }: SlotTimeProps): ReactElement {
  const dialog = useDialog();
  const { formatTime } = useDateFormatter();
  const { defaultTimes } = useEditorSession().slotDefaults;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const period = getPeriod(value);

  async function choosePeriod(): Promise<void> {
    const options = PERIODS.map((option) => ({
      value: defaultTimes[option],
      label: `${PERIOD_LABELS[option]}, ${formatTime(defaultTimes[option])}`,
    }));
    const time = await dialog.choose({ title: 'Part of the day', options });
    if (time !== null) onChange(time);
  }

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`Part of the day, ${slotName}, ${PERIOD_LABELS[period]}`}
        onPress={() => void choosePeriod()}
        style={styles.period}
      >
        <PeriodIcon period={period} size={22} />
      </Touchable>
      <Touchable
        aria-label={`${capitalize(slotName)}, ${PERIOD_LABELS[period]}, ${formatTime(value)}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.time}
      >
        <Text variant="label">{PERIOD_LABELS[period]}</Text>
        <Text variant="item" color="primary">
          {formatTime(value)}
        </Text>
      </Touchable>
      {isPickerOpen && (
        <TimePickerSheet label="Dose time" value={value} onChange={onChange} onClose={() => setIsPickerOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexGrow: 1, alignItems: 'center', marginLeft: -SPACING.sm },
  period: { alignItems: 'center' },
  time: { flexGrow: 1 },
});
