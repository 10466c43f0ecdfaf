import {
  markMedicationCurrent,
  markMedicationPast,
  resumeMedication,
  setMedicationFlags,
} from '../../actions/medicationActions';
import { useDialog } from '../../components/DialogProvider';
import { useToast } from '../../components/ToastProvider';
import { useDateFormatter } from '../../components/useDateFormatter';
import { applyMarkCurrent } from '../../domain/medication/lifecycle';
import type { MedicationDetail } from '../../domain/overview/medicationDetail';
import { describeChangeOutcome } from '../../domain/overview/nextDose';
import { getTodayBoundary } from '../../domain/schedule/boundary';
import { describeSchedule } from '../../domain/schedule/describeSchedule';
import { useServices } from '../../services/ServicesContext';
import { describeSaveFailure } from '../forms/saveFailure';

interface MedicationCommands {
  verify: () => void;
  setReminders: (areRemindersOn: boolean) => void;
  resume: () => void;
  markPast: () => void;
  markCurrent: () => void;
}

/** Returns commands that ask for their own confirmation and show their own outcome. */
export function useMedicationCommands({ medication, state }: MedicationDetail): MedicationCommands {
  const services = useServices();
  const dialog = useDialog();
  const toast = useToast();
  const formatter = useDateFormatter();
  const { id, name } = medication;

  function showFailure(error: unknown): void {
    toast.show({ message: describeSaveFailure(error) });
  }

  async function markPast(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: `Mark ${name} as past?`,
      message: 'Its reminders stop, and its unlogged doses are removed from today on. Its history is kept.',
      confirmLabel: 'Move to Past',
    });
    if (!isConfirmed) return;
    await markMedicationPast(services, id);
    toast.show({ message: `${name} moved to Past` });
  }

  async function markCurrent(): Promise<void> {
    const boundary = getTodayBoundary(services.clock.getNow());
    const current = applyMarkCurrent(medication, boundary);
    const isConfirmed = await dialog.confirm({
      title: `Start ${name} again?`,
      message: `${describeSchedule(current, formatter)}.\n\n${describeChangeOutcome(state, current, boundary, formatter)}`,
      confirmLabel: 'Start again',
    });
    if (!isConfirmed) return;
    await markMedicationCurrent(services, id);
    toast.show({ message: `${name} moved to Current` });
  }

  async function resume(): Promise<void> {
    await resumeMedication(services, id, 'keepDates');
    toast.show({ message: `${name} resumed` });
  }

  return {
    verify: () => void setMedicationFlags(services, id, { isVerified: true }).catch(showFailure),
    setReminders: (areRemindersOn) => void setMedicationFlags(services, id, { areRemindersOn }).catch(showFailure),
    resume: () => void resume().catch(showFailure),
    markPast: () => void markPast().catch(showFailure),
    markCurrent: () => void markCurrent().catch(showFailure),
  };
}
