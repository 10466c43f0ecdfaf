import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useDateFormatter } from '../../components/useDateFormatter';
import { formatDoseLine } from '../../domain/reminder/notificationContent';
import type { ReminderPlan } from '../../domain/reminder/planReminders';
import { listNextReminders } from '../../domain/reminder/listNextReminders';
import { joinWithAnd } from '../../domain/text/phrases';
import { toCalendarDate, toLocalDateTime, type Instant } from '../../domain/time/instant';
import { useNow } from '../../queries/useNow';
import { usePeople } from '../../queries/usePeople';

const NEXT_REMINDER_COUNT = 5;

function useInstantFormatter(): (instant: Instant) => string {
  const formatter = useDateFormatter();
  const today = toCalendarDate(useNow());
  return (instant) => {
    const { date, time } = toLocalDateTime(instant);
    return `${formatter.formatRelativeDate(date, today)}, ${formatter.formatTime(time)}`;
  };
}

export function UncoveredDoses({ plan }: { plan: ReminderPlan }): ReactElement | null {
  const people = usePeople().data ?? [];
  const formatInstant = useInstantFormatter();
  if (plan.uncoveredDoses.length === 0) return null;
  return (
    <>
      <SectionHeader title="No reminder yet" />
      <ListGroup>
        {plan.uncoveredDoses.map((dose) => (
          <ListRow
            key={dose.id}
            label={formatInstant(dose.scheduledAt)}
            title={formatDoseLine(dose)}
            titleWeight="semibold"
            subtitle={people.find(({ id }) => id === dose.personId)?.name}
          />
        ))}
      </ListGroup>
    </>
  );
}

export function NextReminders({ plan }: { plan: ReminderPlan }): ReactElement | null {
  const formatInstant = useInstantFormatter();
  const reminders = listNextReminders(plan.requests, useNow()).slice(0, NEXT_REMINDER_COUNT);
  if (reminders.length === 0) return null;
  return (
    <>
      <SectionHeader title="Next reminders" />
      <ListGroup>
        {reminders.map(({ request: { identifier, title, body }, firesAt }) => (
          <ListRow
            key={identifier}
            label={formatInstant(firesAt)}
            title={title}
            titleWeight="semibold"
            subtitle={body}
          />
        ))}
      </ListGroup>
    </>
  );
}

export function Coverage({
  plan: { hasDoses, coverageEndsAt, checkTimes },
}: {
  plan: ReminderPlan;
}): ReactElement | null {
  const formatter = useDateFormatter();
  const formatInstant = useInstantFormatter();
  if (!hasDoses) return null;
  const timesText = joinWithAnd(checkTimes.map(formatter.formatTime));
  return (
    <>
      <SectionHeader title="How far they reach" />
      <ListGroup>
        <ListRow
          leading={<IconTile icon={CalendarCheck} tone="primary" />}
          title={coverageEndsAt === null ? 'Every upcoming dose is covered' : `Until ${formatInstant(coverageEndsAt)}`}
          titleWeight="semibold"
          subtitle={
            coverageEndsAt === null
              ? 'Reminders keep coming even if you don’t open the app.'
              : 'This moves forward whenever you open the app. If it runs out, a notification tells you.'
          }
        />
        {checkTimes.length > 0 && (
          <ListRow
            leading={<IconTile icon={ListChecks} tone="primary" />}
            title="Some reminders only ask you to check"
            titleWeight="semibold"
            subtitle={`This phone holds a limited number of reminders, so some at ${timesText} name no medication. They can also come when nothing is due, so look in the app before anyone takes a dose.`}
          />
        )}
      </ListGroup>
    </>
  );
}
