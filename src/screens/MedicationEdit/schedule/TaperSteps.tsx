import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/Card';
import { FieldError } from '../../../components/FieldError';
import { SwitchRow } from '../../../components/SwitchRow';
import { useDateFormatter } from '../../../components/useDateFormatter';
import type { PatternValues } from '../../../domain/editor/editorValues';
import { listTypedStepDates } from '../../../domain/editor/listTypedStepDates';
import { getMedicationStatus } from '../../../domain/medication/medication';
import { formatStepDates } from '../../../domain/overview/taperTimeline';
import { MAX_TAPER_STEP_COUNT } from '../../../domain/schedule/scheduleSchema';
import type { CalendarDate } from '../../../domain/time/calendarDate';
import { SPACING } from '../../../theme/layout';
import { useEditorSession } from '../editorSession';
import type { ScheduleProps } from './scheduleProps';
import { TaperStepRow } from './TaperStepRow';

export function TaperSteps(props: ScheduleProps & { anchorDate: CalendarDate }): ReactElement {
  const { schedule, onChange, getError, anchorDate } = props;
  const { steps, isLastStepOpenEnded } = schedule.pattern;
  const { today, stored } = useEditorSession().context;
  const isActive = stored === null || getMedicationStatus(stored, today) === 'active';
  const formatter = useDateFormatter();
  const datedSteps = listTypedStepDates(schedule.pattern, anchorDate);
  const changePattern = (changes: Partial<PatternValues>): void =>
    onChange({ ...schedule, pattern: { ...schedule.pattern, ...changes } });

  return (
    <ListGroup>
      <View style={styles.timeline}>
        {steps.map((step, index) => {
          const datedStep = datedSteps[index];
          // Removing a finished step would move the later ones earlier, and change today's quantity.
          const isFinished = stored !== null && (datedStep?.lastDate ?? today) < today;
          return (
            <TaperStepRow
              key={index}
              step={step}
              stepNumber={index + 1}
              unit={schedule.unit}
              dates={datedStep && formatStepDates(datedStep, formatter)}
              isCurrent={
                isActive &&
                datedStep !== undefined &&
                datedStep.firstDate <= today &&
                today <= (datedStep.lastDate ?? today)
              }
              isOpenEnded={isLastStepOpenEnded && index === steps.length - 1}
              errors={{
                quantity: getError(`pattern.steps.${index}.quantity`),
                dayCount: getError(`pattern.steps.${index}.dayCount`),
              }}
              onChange={(changedStep) =>
                changePattern({ steps: steps.map((other) => (other === step ? changedStep : other)) })
              }
              onRemove={
                isFinished ? undefined : () => changePattern({ steps: steps.filter((other) => other !== step) })
              }
            />
          );
        })}
        {steps.length < MAX_TAPER_STEP_COUNT && (
          <Button
            label="Add a step"
            icon={Plus}
            variant="quiet"
            size="compact"
            onPress={() =>
              changePattern({ steps: [...steps, { quantity: '', dayCount: steps.at(-1)?.dayCount ?? '' }] })
            }
            style={styles.add}
          />
        )}
        <FieldError message={getError('pattern.steps')} />
      </View>
      <SwitchRow
        title="Stay on the last step"
        value={isLastStepOpenEnded}
        onChange={(isOpenEnded) => changePattern({ isLastStepOpenEnded: isOpenEnded })}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  timeline: { paddingVertical: SPACING.xs, paddingHorizontal: SPACING.lg },
  add: { alignSelf: 'flex-start', marginTop: SPACING.xs, marginLeft: -6 },
});
