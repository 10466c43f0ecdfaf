import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { resumeMedication } from '../../actions/medicationActions';
import { FieldError } from '../../components/FieldError';
import { Sheet } from '../../components/Sheet';
import { useToast } from '../../components/ToastProvider';
import { useDateFormatter } from '../../components/useDateFormatter';
import type { MedicationState } from '../../domain/medication/planSave';
import { describeChangeOutcome } from '../../domain/overview/nextDose';
import { getTodayBoundary } from '../../domain/schedule/boundary';
import { applyResume } from '../../domain/schedule/pause';
import type { ResumeMode } from '../../domain/schedule/schedule';
import { useNow } from '../../queries/useNow';
import { useServices } from '../../services/ServicesContext';
import { SaveFooter } from '../forms/SaveFooter';
import { MODE_REQUIRED_MESSAGE, ResumeModePicker } from './ResumeModePicker';
import { SheetSubject } from './SheetSubject';

export function ResumeSheet({ state, onClose }: { state: MedicationState; onClose: () => void }): ReactElement {
  const services = useServices();
  const toast = useToast();
  const formatter = useDateFormatter();
  const boundary = getTodayBoundary(useNow());
  const [mode, setMode] = useState<ResumeMode | null>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { id, name } = state.medication;
  const resuming = useMutation({
    mutationFn: (chosenMode: ResumeMode) => resumeMedication(services, id, chosenMode),
    onSuccess() {
      onClose();
      toast.show({ message: `${name} resumed` });
    },
  });

  function submit(): void {
    setHasSubmitted(true);
    if (mode !== null) resuming.mutate(mode);
  }

  return (
    <Sheet
      title="Resume"
      onClose={onClose}
      footer={
        <>
          <FieldError message={hasSubmitted && mode === null ? MODE_REQUIRED_MESSAGE : undefined} />
          <SaveFooter label="Resume today" mutation={resuming} onPress={submit} />
        </>
      }
    >
      <SheetSubject medication={state.medication} />
      <ResumeModePicker
        value={mode}
        onChange={setMode}
        describeOutcome={(option) =>
          describeChangeOutcome(state, applyResume(state, option, boundary), boundary, formatter)
        }
      />
    </Sheet>
  );
}
