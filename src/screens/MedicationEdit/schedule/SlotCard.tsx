import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Card } from '../../../components/Card';
import { FieldError } from '../../../components/FieldError';
import { Text } from '../../../components/Text';
import type { SlotValues } from '../../../domain/editor/editorValues';
import { changeSlot } from '../../../domain/editor/slotChanges';
import { getUnitLabel } from '../../../domain/medication/quantity';
import { SPACING } from '../../../theme/layout';
import { useTheme } from '../../../theme/theme';
import type { ScheduleProps } from './scheduleProps';
import { SlotTime } from './SlotTime';
import { QuantityStepper } from '../../forms/steppers';
import { WeekdayPicker } from './WeekdayPicker';

interface SlotCardProps extends ScheduleProps {
  slot: SlotValues;
  index: number;
}

type QuantityField = 'quantity' | 'alternateQuantity';

/** In points at the default text size: the margins, the longest time and a stepper, and each letter of its unit. */
const ROW_WIDTH = { withoutUnit: 310, unitCharacter: 7 };

export function SlotCard({ schedule, onChange, getError, slot, index }: SlotCardProps): ReactElement {
  const { kind } = schedule.pattern;
  const slotName = `time ${index + 1}`;
  const hasOneQuantity = kind !== 'taper' && kind !== 'alternating';
  const { width } = useSafeAreaFrame();
  const { fontScale } = useTheme();
  // Estimated for all cards alike, so that they do not wrap differently from one another.
  const rowWidth = ROW_WIDTH.withoutUnit + getUnitLabel(schedule.unit, 2).length * ROW_WIDTH.unitCharacter;
  const isQuantityBesideTime = rowWidth * fontScale <= width;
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

  function renderQuantityRow(field: QuantityField, label: string): ReactElement {
    return (
      <>
        <View style={styles.row}>
          <Text aria-hidden style={styles.label}>
            {label}
          </Text>
          {renderStepper(field, label)}
        </View>
        {renderError(field)}
      </>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <SlotTime slotName={slotName} value={slot.time} onChange={(time) => change({ time })} />
        {hasOneQuantity && isQuantityBesideTime && renderStepper('quantity', 'Quantity')}
      </View>
      {renderError('time')}
      {hasOneQuantity && (isQuantityBesideTime ? renderError('quantity') : renderQuantityRow('quantity', 'Quantity'))}
      {kind === 'alternating' && renderQuantityRow('quantity', 'Days 1, 3, 5…')}
      {kind === 'alternating' && renderQuantityRow('alternateQuantity', 'Days 2, 4, 6…')}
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
  card: { gap: SPACING.sm, padding: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: SPACING.sm },
  label: { flexGrow: 1, paddingLeft: SPACING.sm },
});
