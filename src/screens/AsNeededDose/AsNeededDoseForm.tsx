import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { deleteAsNeededDose, saveAsNeededDose, type DoseChange } from '../../actions/doseActions';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useDialog } from '../../components/DialogProvider';
import { FormScreen } from '../../components/FormScreen';
import { useDiscardConfirmation } from '../../components/useDiscardConfirmation';
import { listExceededLimits } from '../../domain/dose/asNeeded';
import type { DoseRecord } from '../../domain/dose/dose';
import { toQuantityText } from '../../domain/editor/numberText';
import { toCalendarDate, type Instant } from '../../domain/time/instant';
import type { DoseSubject } from '../../queries/useDoseDetail';
import { useIntakeTimes } from '../../queries/useIntakeTimes';
import { useNow } from '../../queries/useNow';
import { useServices } from '../../services/ServicesContext';
import { DoseFormFooter } from '../doses/DoseFormFooter';
import { DoseHero } from '../doses/DoseHero';
import { describeUsage } from '../doses/doseText';
import { MedicationReference } from '../doses/MedicationReference';
import { NoteField } from '../doses/NoteField';
import { TakenAtFields } from '../doses/TakenAtFields';
import { useDoseFeedback } from '../doses/useDoseFeedback';
import { useDoseSubmission } from '../doses/useDoseSubmission';
import { describeExceededLimit } from './describeExceededLimit';
import { parseDoseQuantity, QuantityCard } from './QuantityCard';

interface AsNeededDoseFormProps {
  doseId: string;
  subject: DoseSubject;
  initialRecord: DoseRecord | null;
}

export function AsNeededDoseForm({ doseId, subject, initialRecord }: AsNeededDoseFormProps): ReactElement {
  const services = useServices();
  const navigation = useNavigation();
  const dialog = useDialog();
  const feedback = useDoseFeedback();
  const submission = useDoseSubmission();
  const now = useNow();
  const { medication } = subject;

  const [record] = useState(initialRecord);
  const unit = record?.unit ?? medication.schedule.unit;
  const initialQuantityText = toQuantityText(record?.quantity ?? medication.asNeeded?.quantity ?? 1, unit);
  const [quantityText, setQuantityText] = useState(initialQuantityText);
  const [note, setNote] = useState(record?.note ?? '');
  /** Null follows the clock. */
  const [chosenTakenAt, setChosenTakenAt] = useState(record?.takenAt ?? null);
  const hasNewTime = chosenTakenAt !== (record?.takenAt ?? null);
  const allowLeaving = useDiscardConfirmation(
    hasNewTime || quantityText !== initialQuantityText || note !== (record?.note ?? ''),
  );
  const intakeTimesQuery = useIntakeTimes(medication.id, toCalendarDate(Math.min(now, chosenTakenAt ?? now)));

  async function confirmLimits(takenAt: Instant): Promise<boolean> {
    if (medication.asNeeded === null || (record !== null && !hasNewTime)) return true;
    const { data: intakeTimes = [] } = await intakeTimesQuery.refetch({ throwOnError: true });
    const ownIndex = intakeTimes.findIndex((time) => time === record?.takenAt);
    const otherTimes = intakeTimes.filter((_, index) => index !== ownIndex);
    const exceededLimits = listExceededLimits(medication.asNeeded, otherTimes, takenAt);
    if (exceededLimits.length === 0) return true;
    services.device.playHaptic('warning');
    const message = exceededLimits.map(describeExceededLimit).join('\n\n');
    return dialog.confirm({
      title: 'This is past your limit',
      message,
      confirmLabel: 'Log it anyway',
      isDestructive: true,
    });
  }

  function finishWith(change: DoseChange): void {
    feedback.showUndo([change]);
    allowLeaving();
    navigation.goBack();
  }

  async function saveDose(): Promise<boolean> {
    const result = parseDoseQuantity(quantityText);
    const takenAt = chosenTakenAt ?? services.clock.getNow();
    if (!result.isValid || !(await confirmLimits(takenAt))) return false;
    const input = { id: doseId, medicationId: medication.id, quantity: result.quantity, takenAt, note };
    finishWith(await saveAsNeededDose(services, input));
    return true;
  }

  async function deleteDose(): Promise<boolean> {
    finishWith(await deleteAsNeededDose(services, doseId));
    return true;
  }

  const usage =
    record === null && intakeTimesQuery.data && describeUsage(medication.asNeeded, intakeTimesQuery.data, now);
  const label = record === null ? 'Log dose' : 'Save';
  return (
    <FormScreen
      title={record === null ? 'Log a dose' : 'Dose'}
      onCancel={() => navigation.goBack()}
      submitCount={submission.submittedAt}
      footer={
        <DoseFormFooter
          label={label}
          error={submission.error}
          isBusy={submission.isPending}
          onPress={() => submission.submit(saveDose)}
        />
      }
    >
      <DoseHero subject={subject} title={record ?? medication} details={['As needed']} />
      {usage && <Banner title={usage[0]} text={usage[1]} />}
      <QuantityCard text={quantityText} unit={unit} onChange={setQuantityText} />
      <TakenAtFields takenAt={chosenTakenAt ?? now} scheduledAt={null} record={record} onChange={setChosenTakenAt} />
      <NoteField note={note} onChange={setNote} />
      <MedicationReference subject={subject} />
      {record !== null && (
        <Button label="Delete dose" variant="destructive" onPress={() => submission.submit(deleteDose)} />
      )}
    </FormScreen>
  );
}
