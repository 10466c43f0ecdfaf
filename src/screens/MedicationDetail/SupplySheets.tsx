import type { ReactElement } from 'react';
import { countSupply, refillSupply, undoRefill } from '../../actions/supplyActions';
import { useToast } from '../../components/ToastProvider';
import { toQuantityText } from '../../domain/editor/numberText';
import type { Medication } from '../../domain/medication/medication';
import { refillQuantitySchema, supplyQuantitySchema } from '../../domain/medication/medicationSchema';
import { formatQuantity, getUnitLabel } from '../../domain/medication/quantity';
import { createQuantityTextSchema } from '../../domain/text/numberTextSchemas';
import { useServices } from '../../services/ServicesContext';
import { NumberSheet } from '../forms/NumberSheet';
import { describeSaveFailure } from '../forms/saveFailure';

interface SupplySheetProps {
  medication: Medication;
  /** Null when the supply is not tracked yet. */
  remainingQuantity: number | null;
  onClose: () => void;
}

const REFILL_SCHEMA = createQuantityTextSchema(refillQuantitySchema);
const COUNT_SCHEMA = createQuantityTextSchema(supplyQuantitySchema);

export function RefillSheet({ medication, remainingQuantity, onClose }: SupplySheetProps): ReactElement {
  const services = useServices();
  const toast = useToast();
  const { id, dispensedQuantity } = medication;
  const { unit } = medication.schedule;

  async function refill(quantity: number): Promise<void> {
    const eventId = await refillSupply(services, id, quantity);
    function undo(): void {
      undoRefill(services, eventId).catch((error: unknown) => toast.show({ message: describeSaveFailure(error) }));
    }
    toast.show({ message: `${formatQuantity(quantity, unit)} added`, action: { label: 'Undo', onPress: undo } });
  }

  return (
    <NumberSheet
      title="Refill"
      label="Quantity picked up"
      hint={remainingQuantity ? `Added to the ${formatQuantity(remainingQuantity, unit)} on hand.` : undefined}
      unit={getUnitLabel(unit, Infinity)}
      initialText={dispensedQuantity === null ? '' : toQuantityText(dispensedQuantity, unit)}
      keyboardType="decimal-pad"
      schema={REFILL_SCHEMA}
      saveLabel="Add to supply"
      onSave={refill}
      onClose={onClose}
    />
  );
}

export function CountSheet({ medication, remainingQuantity, onClose }: SupplySheetProps): ReactElement {
  const services = useServices();
  const { unit } = medication.schedule;
  return (
    <NumberSheet
      title={remainingQuantity === null ? 'Track the supply' : 'Correct the count'}
      label="Quantity on hand"
      hint="Count what is left right now. Each dose taken from now on lowers it."
      unit={getUnitLabel(unit, Infinity)}
      initialText={remainingQuantity === null ? '' : toQuantityText(remainingQuantity, unit)}
      keyboardType="decimal-pad"
      schema={COUNT_SCHEMA}
      saveLabel="Save"
      onSave={(quantity) => countSupply(services, medication.id, quantity)}
      onClose={onClose}
    />
  );
}
