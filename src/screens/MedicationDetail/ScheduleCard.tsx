import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/Card';
import { DoseStatusBadge } from '../../components/DoseStatusBadge';
import { ListRow } from '../../components/ListRow';
import { useDateFormatter } from '../../components/useDateFormatter';
import type { Dose } from '../../domain/dose/dose';
import { DOSE_STATE_LABELS, getDoseState } from '../../domain/dose/doseState';
import { listDosesToLog } from '../../domain/overview/describePerson';
import type { MedicationDetail } from '../../domain/overview/medicationDetail';
import { describePosition } from '../../domain/overview/medicationMarks';
import { findNextDose, formatDose } from '../../domain/overview/nextDose';
import { listTaperTimeline } from '../../domain/overview/taperTimeline';
import { describeSchedule, describeTaperTimes } from '../../domain/schedule/describeSchedule';
import type { CalendarDate } from '../../domain/time/calendarDate';
import { MINUTE_MS, toLocalDateTime } from '../../domain/time/instant';
import { useNow } from '../../queries/useNow';
import { useSettings } from '../../queries/useSettings';
import { ActionRow } from '../forms/ActionRow';
import { TaperTimeline } from './TaperTimeline';

function DoseToLogRow({ dose, today }: { dose: Dose; today: CalendarDate }): ReactElement {
  const navigation = useNavigation();
  const { id, medicationId, date, unit } = dose;
  const title = formatDose(dose, unit, today, useDateFormatter());
  const state = getDoseState(dose, useNow(), useSettings().lateThresholdMinutes);
  return (
    <ListRow
      label="To log"
      title={title}
      value={<DoseStatusBadge state={state} />}
      accessibilityLabel={`To log: ${title}, ${DOSE_STATE_LABELS[state]}`}
      onPress={() => navigation.navigate('DoseDetail', { dose: { id, medicationId, date } })}
    />
  );
}

export function ScheduleCard({ detail }: { detail: MedicationDetail }): ReactElement {
  const navigation = useNavigation();
  const formatter = useDateFormatter();
  const now = useNow();
  const { medication, status, state, doses, today } = detail;
  const taperSteps = listTaperTimeline(detail, formatter);
  const { schedule, asNeeded } = medication;
  // The timeline lists the steps, but neither an as-needed rule nor an end.
  const isTimelineComplete = taperSteps.length > 0 && asNeeded === null && schedule.end.kind === 'none';
  const nextDose = findNextDose(state, toLocalDateTime(now + MINUTE_MS));
  return (
    <ListGroup>
      <ListRow
        label={status === 'past' ? 'Last schedule' : 'Schedule'}
        title={isTimelineComplete ? describeTaperTimes(schedule, formatter) : describeSchedule(medication, formatter)}
        subtitle={describePosition(detail, formatter)}
      />
      {taperSteps.length > 0 && <TaperTimeline steps={taperSteps} />}
      {medication.directions !== '' && <ListRow label="Directions" title={medication.directions} />}
      {listDosesToLog(doses, now).map((dose) => (
        <DoseToLogRow key={dose.id} dose={dose} today={today} />
      ))}
      {nextDose && <ListRow label="Next dose" title={formatDose(nextDose, schedule.unit, today, formatter)} />}
      {asNeeded !== null && status === 'active' && (
        <ActionRow
          icon={Plus}
          label="Log a dose"
          onPress={() => navigation.navigate('AsNeededDose', { medicationId: medication.id })}
        />
      )}
    </ListGroup>
  );
}
