import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useDateFormatter } from '../../components/useDateFormatter';
import { suggestTakenAt } from '../../domain/dose/doseState';
import { formatMedicationTitle, formatQuantity } from '../../domain/medication/quantity';
import { toLocalDateTime, type Instant } from '../../domain/time/instant';
import { useSettings } from '../../queries/useSettings';
import { useServices } from '../../services/ServicesContext';
import { SPACING } from '../../theme/layout';
import { TakenAtFields } from '../doses/TakenAtFields';
import type { TimeQuestion } from './useDoseLogging';

interface TimeQuestionSheetProps {
  question: TimeQuestion;
  onAnswer: (question: TimeQuestion, takenAt: Instant) => void;
  onClose: () => void;
}

export function TimeQuestionSheet({ question, onAnswer, onClose }: TimeQuestionSheetProps): ReactElement {
  const { clock } = useServices();
  const { lateThresholdMinutes } = useSettings();
  const formatter = useDateFormatter();
  const { doses, status } = question;
  const scheduledAt = Math.max(...doses.map((dose) => dose.scheduledAt));
  const [takenAt, setTakenAt] = useState(() =>
    suggestTakenAt(scheduledAt, status, lateThresholdMinutes, clock.getNow()),
  );
  const [isChoosingTime, setIsChoosingTime] = useState(status === 'late');

  function submitTime(): void {
    // A future time already shows its error beside the field.
    if (takenAt <= clock.getNow()) onAnswer(question, takenAt);
  }

  const footer = isChoosingTime ? (
    <Button label="Save" onPress={submitTime} />
  ) : (
    <>
      <Button
        label={`On time, ${formatter.formatTime(toLocalDateTime(scheduledAt).time)}`}
        icon={Check}
        onPress={() => onAnswer(question, scheduledAt)}
      />
      <Button label="Another time" variant="secondary" onPress={() => setIsChoosingTime(true)} />
    </>
  );
  return (
    <Sheet
      title={doses.length === 1 ? 'When was it taken?' : 'When were they taken?'}
      onClose={onClose}
      footer={footer}
    >
      <Text color="textSecondary" style={styles.doseList}>
        {doses.map((dose) => `${formatMedicationTitle(dose)}, ${formatQuantity(dose.quantity, dose.unit)}`).join('\n')}
      </Text>
      {isChoosingTime && (
        <TakenAtFields takenAt={takenAt} scheduledAt={scheduledAt} record={null} onChange={setTakenAt} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ doseList: { paddingHorizontal: SPACING.xs } });
