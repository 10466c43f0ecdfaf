import type { ReactElement } from 'react';
import { ListGroup } from '../../components/Card';
import { parseQuantity, type QuantityResult } from '../../domain/medication/parseQuantity';
import type { DoseUnit } from '../../domain/medication/quantity';
import { doseQuantitySchema } from '../../domain/validation';
import { ControlRow, QuantityStepper } from '../forms/steppers';

interface QuantityCardProps {
  text: string;
  unit: DoseUnit;
  onChange: (text: string) => void;
}

export function parseDoseQuantity(text: string): QuantityResult {
  const result = parseQuantity(text);
  const message = result.isValid ? doseQuantitySchema.safeParse(result.quantity).error?.issues[0]?.message : undefined;
  return message === undefined ? result : { isValid: false, message };
}

export function QuantityCard({ text, unit, onChange }: QuantityCardProps): ReactElement {
  const result = parseDoseQuantity(text);
  return (
    <ListGroup>
      <ControlRow label="Quantity" error={result.isValid ? undefined : result.message}>
        <QuantityStepper label="Quantity" value={text} unit={unit} onChange={onChange} />
      </ControlRow>
    </ListGroup>
  );
}
