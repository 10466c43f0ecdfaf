import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { ListGroup } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import type { EditorValues } from '../../domain/editor/editorValues';
import { getTypedUnitLabel } from '../../domain/editor/numberText';
import { formatQuantity, getUnitLabel, type DoseUnit } from '../../domain/medication/quantity';
import { useEditorSession } from './editorSession';
import { FormSwitchRow } from './fields/FormSwitchRow';
import { FormTextField } from './fields/FormTextField';

/** A count in one unit means nothing in another, so the field is empty after the unit changes. */
function SupplyCountField({ unit }: { unit: DoseUnit }): ReactElement {
  const { supplyCount: storedCount } = useEditorSession().data;
  const { field, fieldState } = useController<EditorValues, 'supplyCount'>({ name: 'supplyCount' });
  const text = field.value.unit === unit ? field.value.text : '';
  const isStoredCountHidden = storedCount !== null && !field.value.isEdited && text === '';
  return (
    <TextField
      label="Supply on hand"
      placeholder="Add a count"
      keyboardType="decimal-pad"
      value={text}
      hint={isStoredCountHidden ? `It was ${formatQuantity(storedCount, field.value.unit)}. Count again.` : undefined}
      error={fieldState.error?.message}
      trailing={<Text color="textSecondary">{getTypedUnitLabel(text, unit)}</Text>}
      onChangeText={(typedText) => field.onChange({ text: typedText, unit, isEdited: true })}
    />
  );
}

export function SupplySection(): ReactElement {
  const isTracked = useWatch<EditorValues, 'isSupplyTracked'>({ name: 'isSupplyTracked' });
  const unit = useWatch<EditorValues, 'schedule.unit'>({ name: 'schedule.unit' });
  return (
    <>
      <SectionHeader title="Supply and pharmacy" />
      <ListGroup>
        <FormSwitchRow name="isSupplyTracked" title="Track supply" subtitle="Get a notice before it runs out" />
        {isTracked && <SupplyCountField unit={unit} />}
        {isTracked && (
          <FormTextField
            name="supplyNoticeDayCount"
            label="Days of notice before it runs out"
            keyboardType="number-pad"
          />
        )}
        <FormTextField
          name="dispensedQuantity"
          label="Dispensed quantity"
          placeholder="Add a count"
          keyboardType="decimal-pad"
          trailing={<Text color="textSecondary">{getUnitLabel(unit, 2)}</Text>}
        />
        <FormTextField
          name="rxNumber"
          label="Rx number"
          placeholder="Add a number"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormTextField
          name="pharmacyPhone"
          label="Pharmacy phone"
          placeholder="Add a number"
          keyboardType="phone-pad"
        />
      </ListGroup>
    </>
  );
}
