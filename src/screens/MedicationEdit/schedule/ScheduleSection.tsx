import type { ReactElement } from 'react';
import { get, useController, useWatch } from 'react-hook-form';
import { ListGroup } from '../../../components/Card';
import { FieldError } from '../../../components/FieldError';
import { SectionHeader } from '../../../components/SectionHeader';
import { SelectField } from '../../../components/SelectField';
import { Text } from '../../../components/Text';
import type { EditorValues } from '../../../domain/editor/editorValues';
import { getAnchorDate } from '../../../domain/editor/scheduleStart';
import { DOSE_UNITS, getUnitLabel } from '../../../domain/medication/quantity';
import { useEditorSession } from '../editorSession';
import { ScanMark } from '../fields/ScanMark';
import { AsNeededFields } from './AsNeededFields';
import { CourseFields } from './CourseFields';
import { FrequencyFields } from './FrequencyFields';
import { KindPicker } from './KindPicker';
import { PatternFields } from './PatternFields';
import type { ScheduleProps } from './scheduleProps';
import { SlotList } from './SlotList';
import { TaperSteps } from './TaperSteps';

const UNIT_OPTIONS = DOSE_UNITS.map((unit) => ({ value: unit, label: getUnitLabel(unit, 2) }));

export function ScheduleSection(): ReactElement {
  const { context } = useEditorSession();
  const { field, fieldState } = useController<EditorValues, 'schedule'>({ name: 'schedule' });
  const [startDate, shouldFillEarlierDays] = useWatch<EditorValues, ['startDate', 'shouldFillEarlierDays']>({
    name: ['startDate', 'shouldFillEarlierDays'],
  });
  const schedule = field.value;
  const { kind } = schedule.pattern;
  const values = { schedule, startDate, shouldFillEarlierDays };
  const props: ScheduleProps = {
    schedule,
    onChange: field.onChange,
    getError: (path) => get(fieldState.error, `${path}.message`) as string | undefined,
  };
  const hasTimes = kind !== null && kind !== 'asNeeded';

  return (
    <>
      <SectionHeader title="Schedule" trailing={<ScanMark field="schedule" />} />
      <KindPicker
        value={kind}
        onChange={(chosenKind) => props.onChange({ ...schedule, pattern: { ...schedule.pattern, kind: chosenKind } })}
      />
      <FieldError message={props.getError('pattern.kind')} />
      {kind === null && <Text variant="secondary">The scan gave no schedule. Choose the one on the label.</Text>}
      <PatternFields {...props} />
      {kind === 'taper' && <TaperSteps {...props} anchorDate={getAnchorDate(values, context)} />}
      {hasTimes && <FrequencyFields {...props} />}
      {hasTimes && <SlotList {...props} />}
      {kind === 'asNeeded' && <AsNeededFields {...props} />}
      {kind !== null && <CourseFields {...props} values={values} />}
      {kind !== null && (
        <ListGroup>
          <SelectField
            label="Doses are counted in"
            options={UNIT_OPTIONS}
            value={schedule.unit}
            onChange={(unit) => props.onChange({ ...schedule, unit })}
          />
        </ListGroup>
      )}
      {hasTimes && <AsNeededFields {...props} />}
    </>
  );
}
