import type { ReactElement } from 'react';
import { ListGroup } from '../../../components/Card';
import { SelectField } from '../../../components/SelectField';
import { SwitchRow } from '../../../components/SwitchRow';
import { TextField } from '../../../components/TextField';
import type { ScheduleValues } from '../../../domain/editor/editorValues';
import { DOSE_UNITS, getUnitLabel } from '../../../domain/medication/quantity';
import type { ScheduleProps } from './scheduleProps';
import { ControlRow, QuantityStepper } from '../../forms/steppers';

const UNIT_OPTIONS = DOSE_UNITS.map((unit) => ({ value: unit, label: getUnitLabel(unit, 2) }));
const QUANTITY_LABEL = 'Each dose';

/** The unit of every dose, and the as-needed rule. */
export function DoseFields({ schedule, onChange, getError }: ScheduleProps): ReactElement {
  const { asNeeded, pattern, unit } = schedule;
  const hasSchedule = pattern.kind !== 'asNeeded';
  const isOn = !hasSchedule || asNeeded.isBesideSchedule;
  const change = (changes: Partial<ScheduleValues['asNeeded']>): void =>
    onChange({ ...schedule, asNeeded: { ...asNeeded, ...changes } });
  return (
    <ListGroup>
      <SelectField
        label="Doses are counted in"
        options={UNIT_OPTIONS}
        value={unit}
        onChange={(chosenUnit) => onChange({ ...schedule, unit: chosenUnit })}
      />
      {hasSchedule && (
        <SwitchRow
          title="Also as needed"
          subtitle="Extra doses outside the schedule"
          value={asNeeded.isBesideSchedule}
          onChange={(isBesideSchedule) => change({ isBesideSchedule })}
        />
      )}
      {isOn && (
        <ControlRow label={QUANTITY_LABEL} error={getError('asNeeded.quantity')}>
          <QuantityStepper
            label={QUANTITY_LABEL}
            unit={unit}
            value={asNeeded.quantity}
            onChange={(quantity) => change({ quantity })}
          />
        </ControlRow>
      )}
      {isOn && (
        <TextField
          label="Maximum doses in 24 hours"
          placeholder="Optional"
          keyboardType="number-pad"
          value={asNeeded.maxDosesPer24Hours}
          error={getError('asNeeded.maxDosesPer24Hours')}
          onChangeText={(maxDosesPer24Hours) => change({ maxDosesPer24Hours })}
        />
      )}
      {isOn && (
        <TextField
          label="Minimum hours between doses"
          placeholder="Optional"
          hint="Take these limits from the label or the doctor. The app has none of its own."
          keyboardType="decimal-pad"
          value={asNeeded.minIntervalHours}
          error={getError('asNeeded.minIntervalHours')}
          onChangeText={(minIntervalHours) => change({ minIntervalHours })}
        />
      )}
    </ListGroup>
  );
}
