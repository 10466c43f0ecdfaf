import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '../../components/FieldError';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { getTypedUnitLabel, parseCount, stepCountText, stepQuantityText } from '../../domain/editor/numberText';
import type { DoseUnit } from '../../domain/medication/quantity';
import { SPACING } from '../../theme/layout';

interface NumberProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function QuantityStepper({ label, value, onChange, unit }: NumberProps & { unit: DoseUnit }): ReactElement {
  return (
    <Stepper
      label={label}
      value={value}
      unit={getTypedUnitLabel(value, unit)}
      canDecrease={stepQuantityText(value, -1, unit) !== value}
      onChangeText={onChange}
      onStep={(direction) => onChange(stepQuantityText(value, direction, unit))}
    />
  );
}

interface ControlRowProps {
  label: string;
  error: string | undefined;
  children: ReactNode;
}

/** A `ListGroup` row with a label and a control that has the same accessible name. */
export function ControlRow({ label, error, children }: ControlRowProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Text aria-hidden style={styles.label}>
          {label}
        </Text>
        {children}
      </View>
      <FieldError message={error} />
    </View>
  );
}

export function CountRow({
  label,
  value,
  onChange,
  error,
}: NumberProps & Pick<ControlRowProps, 'error'>): ReactElement {
  return (
    <ControlRow label={label} error={error}>
      <Stepper
        label={label}
        value={value}
        keyboardType="number-pad"
        canDecrease={parseCount(value) > 1}
        onChangeText={onChange}
        onStep={(direction) => onChange(stepCountText(value, direction))}
      />
    </ControlRow>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.sm, paddingLeft: SPACING.lg, paddingRight: SPACING.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  label: { flexGrow: 1, flexShrink: 1 },
});
