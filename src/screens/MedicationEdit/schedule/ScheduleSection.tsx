import type { ReactElement } from 'react';
import { get, useController, useWatch } from 'react-hook-form';
import { Banner } from '../../../components/Banner';
import { FieldError } from '../../../components/FieldError';
import { SectionHeader } from '../../../components/SectionHeader';
import type { EditorValues } from '../../../domain/editor/editorValues';
import { getAnchorDate } from '../../../domain/editor/scheduleStart';
import { useEditorSession } from '../editorSession';
import { ScanMark } from '../fields/ScanMark';
import { CourseFields } from './CourseFields';
import { DoseFields } from './DoseFields';
import { FrequencyFields } from './FrequencyFields';
import { KindPicker } from './KindPicker';
import { PatternFields } from './PatternFields';
import type { ScheduleProps } from './scheduleProps';
import { SlotList } from './SlotList';
import { TaperSteps } from './TaperSteps';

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
    getError: (path) => get<unknown, string | undefined>(fieldState.error, `${path}.message`),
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
      {kind === null && <Banner kind="warning" text="The scan gave no schedule. Choose the one on the label." />}
      <PatternFields {...props} />
      {kind === 'taper' && <TaperSteps {...props} anchorDate={getAnchorDate(values, context)} />}
      {hasTimes && <FrequencyFields {...props} />}
      {hasTimes && <SlotList {...props} />}
      {kind !== null && <DoseFields {...props} />}
      {kind !== null && <CourseFields {...props} values={values} />}
    </>
  );
}
