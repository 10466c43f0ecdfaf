import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { updateDose } from '../../actions/doseActions';
import { Banner } from '../../components/Banner';
import { FormScreen } from '../../components/FormScreen';
import { Text } from '../../components/Text';
import { useDiscardConfirmation } from '../../components/useDiscardConfirmation';
import { isIntakeStatus, isLogged, type Dose, type DoseStatus } from '../../domain/dose/dose';
import type { DoseOutcome } from '../../domain/dose/doseRecord';
import { getIntakeStatus, suggestTakenAt } from '../../domain/dose/doseState';
import { formatDuration } from '../../domain/text/phrases';
import type { Instant } from '../../domain/time/instant';
import { useSettings } from '../../queries/useSettings';
import { useServices } from '../../services/ServicesContext';
import { DoseFormFooter } from '../doses/DoseFormFooter';
import { NoteField } from '../doses/NoteField';
import { TakenAtFields } from '../doses/TakenAtFields';
import { useDoseFeedback } from '../doses/useDoseFeedback';
import { useDoseSubmission } from '../doses/useDoseSubmission';
import { StatusPicker } from './StatusPicker';

interface DoseFormProps {
  dose: Dose;
  isEarlierDay: boolean;
  header: ReactElement;
  reference: ReactElement;
}

export function DoseForm({ dose, isEarlierDay, header, reference }: DoseFormProps): ReactElement {
  const services = useServices();
  const navigation = useNavigation();
  const feedback = useDoseFeedback();
  const submission = useDoseSubmission();
  const { lateThresholdMinutes } = useSettings();

  // Only the changes are state, so a log made from a notification meanwhile is shown and not overwritten.
  const [changes, setChanges] = useState<Partial<DoseOutcome>>({});
  const stored: DoseOutcome = dose.record ?? { status: 'pending', takenAt: null, note: '' };
  const { status, takenAt, note } = { ...stored, ...changes };
  const hasChanges =
    status !== stored.status || note !== stored.note || (isIntakeStatus(status) && takenAt !== stored.takenAt);
  const allowLeaving = useDiscardConfirmation(hasChanges);

  function changeTakenAt(instant: Instant): void {
    setChanges({
      ...changes,
      takenAt: instant,
      status: getIntakeStatus(dose.scheduledAt, instant, lateThresholdMinutes),
    });
  }

  function changeStatus(newStatus: DoseStatus): void {
    if (!isIntakeStatus(newStatus)) {
      setChanges({ ...changes, status: newStatus });
      return;
    }
    const now = services.clock.getNow();
    const instant =
      takenAt ?? (isEarlierDay ? suggestTakenAt(dose.scheduledAt, newStatus, lateThresholdMinutes, now) : now);
    if (newStatus === 'taken') changeTakenAt(instant);
    else setChanges({ ...changes, status: newStatus, takenAt: instant });
  }

  async function saveDose(): Promise<boolean> {
    if (hasChanges) {
      const isNewLog = status !== 'pending' && (!isLogged(dose) || takenAt !== stored.takenAt);
      const loggedAt = (isIntakeStatus(status) ? takenAt : null) ?? services.clock.getNow();
      if (isNewLog && !(await feedback.confirmIfEarly(dose.scheduledAt, loggedAt))) return false;
      feedback.showUndo([await updateDose(services, dose, { status, takenAt, note })]);
    }
    allowLeaving();
    navigation.goBack();
    return true;
  }

  const isPastThreshold =
    takenAt !== null && getIntakeStatus(dose.scheduledAt, takenAt, lateThresholdMinutes) === 'late';
  return (
    <FormScreen
      title="Dose"
      onCancel={() => navigation.goBack()}
      submitCount={submission.submittedAt}
      footer={
        <DoseFormFooter
          label="Save"
          error={submission.error}
          isBusy={submission.isPending}
          onPress={() => submission.submit(saveDose)}
        />
      }
    >
      {header}
      {!dose.isScheduled && !isLogged(dose) && (
        <Banner kind="warning" text="This dose is no longer on the schedule. It is listed for its note." />
      )}
      <StatusPicker status={status} onChange={changeStatus} />
      {status === 'skipped' && (
        <Text variant="secondary" align="center">
          Left out on purpose. It does not count as missed.
        </Text>
      )}
      {status === 'late' && isPastThreshold && (
        <Text variant="secondary" align="center">
          More than {formatDuration(lateThresholdMinutes)} after its time counts as late.
        </Text>
      )}
      {isIntakeStatus(status) && takenAt !== null && (
        <TakenAtFields takenAt={takenAt} scheduledAt={dose.scheduledAt} record={dose.record} onChange={changeTakenAt} />
      )}
      <NoteField note={note} onChange={(text) => setChanges({ ...changes, note: text })} />
      {reference}
    </FormScreen>
  );
}
