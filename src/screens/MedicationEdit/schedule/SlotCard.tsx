import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { FieldError } from '../../../components/FieldError';
import { Text } from '../../../components/Text';
import type { SlotValues } from '../../../domain/editor/editorValues';
import { changeSlot } from '../../../domain/editor/slotChanges';
import { SPACING } from '../../../theme/layout';
import type { ScheduleProps } from './scheduleProps';
import { SlotTime } from './SlotTime';
import { QuantityStepper } from './steppers';
import { WeekdayPicker } from './WeekdayPicker';

interface SlotCardProps extends ScheduleProps {
  slot: SlotValues;
  index: number;
}

type QuantityField = 'quantity' | 'alternateQuantity';

export function SlotCard({ schedule, onChange, getError, slot, index }: SlotCardProps): ReactElement {
  const { kind } = schedule.pattern;
  const slotName = `time ${index + 1}`;
  const hasOneQuantity = kind !== 'taper' && kind !== 'alternating';
  const change = (changes: Partial<SlotValues>): void => onChange(changeSlot(schedule, slot.id, changes));
  const renderError = (field: keyof SlotValues): ReactElement => (
    <FieldError message={getError(`slots.${index}.${field}`)} />
  );

  function renderStepper(field: QuantityField, label: string): ReactElement {
    return (
      <QuantityStepper
        label={`${label}, ${slotName}`}
        unit={schedule.unit}
        value={slot[field]}
        onChange={(text) => change({ [field]: text })}
      />
    );
  }

  function renderAlternatingRow(field: QuantityField, days: string): ReactElement {
    return (
      <>
        <View style={styles.row}>
          <Text aria-hidden style={styles.days}>{`Days ${days}`}</Text>
          {renderStepper(field, `Quantity on days ${days}`)}
        </View>
        {renderError(field)}
      </>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <SlotTime slotName={slotName} value={slot.time} onChange={(time) => change({ time })} />
        {hasOneQuantity && renderStepper('quantity', 'Quantity')}
      </View>
      {renderError('time')}
      {hasOneQuantity && renderError('quantity')}
      {kind === 'alternating' && renderAlternatingRow('quantity', '1, 3, 5…')}
      {kind === 'alternating' && renderAlternatingRow('alternateQuantity', '2, 4, 6…')}
      {kind === 'weekdays' && (
        <WeekdayPicker
          slotName={slotName}
          value={slot.weekdayMask}
          onChange={(weekdayMask) => change({ weekdayMask })}
        />
      )}
      {renderError('weekdayMask')}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: SPACING.sm },
  days: { flexGrow: 1, paddingLeft: SPACING.xs },
});
