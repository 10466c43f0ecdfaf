import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { ListGroup } from '../../components/Card';
import { DoseStatusBadge } from '../../components/DoseStatusBadge';
import { ListRow } from '../../components/ListRow';
import { StackScreen } from '../../components/Screen';
import { useDateFormatter } from '../../components/useDateFormatter';
import { describeReadOnlyDay, isEditableDay } from '../../domain/dose/displayDay';
import { getTakenDateTime } from '../../domain/dose/doseRecord';
import { formatPosition, getDoseState } from '../../domain/dose/doseState';
import { formatQuantity } from '../../domain/medication/quantity';
import type { LocalDateTime } from '../../domain/time/instant';
import { getDisplayDate } from '../../domain/time/period';
import type { RootScreenProps } from '../../navigation/routes';
import { useDisplayedToday } from '../../queries/useDisplayedToday';
import { useDoseDetail } from '../../queries/useDoseDetail';
import { useCalendarToday, useNow } from '../../queries/useNow';
import { useSettings } from '../../queries/useSettings';
import { DoseHero } from '../doses/DoseHero';
import { DosePlaceholder } from '../doses/DosePlaceholder';
import { MedicationReference } from '../doses/MedicationReference';
import { DoseForm } from './DoseForm';

export function DoseDetailScreen({ navigation, route }: RootScreenProps<'DoseDetail'>): ReactElement {
  const query = useDoseDetail(route.params.dose);
  const displayedToday = useDisplayedToday().data;
  const calendarToday = useCalendarToday();
  const formatter = useDateFormatter();
  const now = useNow();
  const { lateThresholdMinutes } = useSettings();
  if (query.data === undefined || displayedToday === undefined) return <DosePlaceholder query={query} />;

  const { dose, ...subject } = query.data;
  const formatDateTime = ({ date, time }: LocalDateTime): string =>
    `${formatter.formatRelativeDate(date, calendarToday)}, ${formatter.formatTime(time)}`;
  const details = [formatQuantity(dose.quantity, dose.unit), formatDateTime(dose)];
  if (dose.position) details.push(formatPosition(dose.position));
  const hero = <DoseHero subject={subject} title={dose} details={details} />;
  const reference = <MedicationReference subject={subject} />;

  const displayDate = getDisplayDate(dose);
  if (isEditableDay(displayDate, displayedToday)) {
    return <DoseForm dose={dose} isEarlierDay={displayDate < displayedToday} header={hero} reference={reference} />;
  }

  const takenDateTime = dose.record && getTakenDateTime(dose.record);
  const explanation = describeReadOnlyDay(displayDate, displayedToday);
  return (
    <StackScreen title="Dose" onBack={() => navigation.goBack()}>
      {hero}
      <Banner text={explanation} />
      <ListGroup>
        <ListRow title="Status" value={<DoseStatusBadge state={getDoseState(dose, now, lateThresholdMinutes)} />} />
        {takenDateTime && <ListRow label="Time taken" title={formatDateTime(takenDateTime)} />}
        {dose.record?.note ? <ListRow label="Note" title={dose.record.note} /> : null}
      </ListGroup>
      {reference}
    </StackScreen>
  );
}
