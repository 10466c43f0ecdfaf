import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { pauseMedication } from '../../actions/medicationActions';
import { Banner } from '../../components/Banner';
import { ListGroup } from '../../components/Card';
import { DateField } from '../../components/DateField';
import { FieldError } from '../../components/FieldError';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { useToast } from '../../components/ToastProvider';
import { useDateFormatter } from '../../components/useDateFormatter';
import type { MedicationState } from '../../domain/medication/planSave';
import { describeChangeOutcome } from '../../domain/overview/nextDose';
import { getTodayBoundary } from '../../domain/schedule/boundary';
import { countsFromAnchor } from '../../domain/schedule/expandSchedule';
import { applyPause, getActivePause } from '../../domain/schedule/pause';
import type { Pause, ResumeMode } from '../../domain/schedule/schedule';
import { addDays } from '../../domain/time/calendarDate';
import { useNow } from '../../queries/useNow';
import { useServices } from '../../services/ServicesContext';
import { SaveFooter } from '../forms/SaveFooter';
import { MODE_REQUIRED_MESSAGE, ResumeModePicker } from './ResumeModePicker';
import { SheetSubject } from './SheetSubject';

/** Pauses the medication, or changes the resume date of its pause. */
export function PauseSheet({ state, onClose }: { state: MedicationState; onClose: () => void }): ReactElement {
  const services = useServices();
  const toast = useToast();
  const formatter = useDateFormatter();
  const boundary = getTodayBoundary(useNow());
  const { medication } = state;
  const tomorrow = addDays(boundary.date, 1);
  const hasModeChoice = countsFromAnchor(medication.schedule);
  const [pause] = useState(getActivePause(medication, boundary.date));
  const [date, setDate] = useState(pause?.resumption?.date ?? null);
  const [mode, setMode] = useState(hasModeChoice ? (pause?.resumption?.mode ?? null) : 'keepDates');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isModeMissing = date !== null && mode === null;
  const pausing = useMutation({
    mutationFn: (resumption: Pause['resumption']) => pauseMedication(services, medication.id, resumption),
    onSuccess() {
      onClose();
      toast.show({ message: `${medication.name} paused` });
    },
  });

  function describeOutcome(option: ResumeMode): string {
    const paused = applyPause(state, date && { date, mode: option }, boundary);
    return describeChangeOutcome(state, paused, boundary, formatter);
  }

  function submit(): void {
    setHasSubmitted(true);
    if (date === null) pausing.mutate(null);
    else if (mode !== null) pausing.mutate({ date, mode });
  }

  return (
    <Sheet
      title={pause ? 'Resume date' : 'Pause'}
      onClose={onClose}
      footer={
        <>
          <FieldError message={hasSubmitted && isModeMissing ? MODE_REQUIRED_MESSAGE : undefined} />
          <SaveFooter label={pause ? 'Save' : 'Pause from today'} mutation={pausing} onPress={submit} />
        </>
      }
    >
      <SheetSubject medication={medication} />
      <ListGroup>
        <SwitchRow
          title="Resume on a date"
          value={date !== null}
          onChange={(hasDate) => setDate(hasDate ? tomorrow : null)}
        />
        {date !== null && (
          <DateField
            label="First day back"
            value={date}
            onChange={setDate}
            today={boundary.date}
            minimumDate={tomorrow}
          />
        )}
      </ListGroup>
      {date === null && <Banner text="No doses or reminders until you resume it. Paused days don’t count as missed." />}
      {date !== null && !hasModeChoice && <Banner text={describeOutcome('keepDates')} />}
      {date !== null && hasModeChoice && (
        <ResumeModePicker value={mode} onChange={setMode} describeOutcome={describeOutcome} />
      )}
    </Sheet>
  );
}
