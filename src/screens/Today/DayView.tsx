import { FlashList } from '@shopify/flash-list';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../components/Card';
import { ErrorState } from '../../components/ErrorState';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { LoadingState } from '../../components/LoadingState';
import { DatePickerSheet } from '../../components/PickerSheet';
import { Screen } from '../../components/Screen';
import { useDateFormatter } from '../../components/useDateFormatter';
import { getDayProgress } from '../../domain/dose/dayProgress';
import { EDITABLE_DAY_COUNT, isEditableDay, PREVIEW_DAY_COUNT } from '../../domain/dose/displayDay';
import { isOutstanding, type Dose } from '../../domain/dose/dose';
import type { Medication } from '../../domain/medication/medication';
import type { Person } from '../../domain/person/person';
import { addDays, listDates, type CalendarDate } from '../../domain/time/calendarDate';
import type { DoseFocus } from '../../navigation/routes';
import { useNow } from '../../queries/useNow';
import { useSettings } from '../../queries/useSettings';
import { useWeekDoses } from '../../queries/useWeekDoses';
import { SCREEN_MARGIN, SPACING } from '../../theme/layout';
import { ReminderBanners } from '../reminders/ReminderBanners';
import { CompactHeader } from './CompactHeader';
import { DayCompleteCard } from './DayCompleteCard';
import { DayHeader } from './DayHeader';
import { findAttentionIndex, listDayItems } from './dayItems';
import { DayRow } from './DayRow';
import { EmptyDay } from './EmptyDay';
import { TimeQuestionSheet } from './TimeQuestionSheet';
import { useDayScroll } from './useDayScroll';
import { useDaySelection } from './useDaySelection';
import { useDoseLogging } from './useDoseLogging';

interface DayViewProps {
  today: CalendarDate;
  people: readonly Person[];
  medications: readonly Medication[];
  routeFocus: DoseFocus | undefined;
}

export function DayView({ today, people, medications, routeFocus }: DayViewProps): ReactElement {
  const formatter = useDateFormatter();
  const now = useNow();
  const { lateThresholdMinutes } = useSettings();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const selection = useDaySelection(today, routeFocus);
  const { date, week, focus, visitCount } = selection;
  const dayKind = date === today ? 'today' : date < today ? 'earlier' : 'future';
  const { listRef, ...scroll } = useDayScroll();
  const logging = useDoseLogging(dayKind, scroll.animateNextLayout);
  const { heldDoseIds } = logging;
  const weekQuery = useWeekDoses(week);
  const weekDays = weekQuery.isError ? undefined : weekQuery.data;

  const selectedPerson = people.find(({ id }) => id === selection.personId);
  const shownPeople = selectedPerson ? [selectedPerson] : people;
  const listShownDoses = (day: CalendarDate): Dose[] =>
    weekDays
      ?.find((weekDay) => weekDay.date === day)
      ?.doses.filter((dose) => !selectedPerson || dose.personId === selectedPerson.id) ?? [];
  const doses = listShownDoses(date);
  const items = weekDays
    ? listDayItems({ doses, dayKind, people: shownPeople, medications, heldDoseIds, now, lateThresholdMinutes })
    : [];
  const { loggedCount, doseCount } = getDayProgress(doses);
  const isDayComplete = dayKind === 'today' && doseCount > 0 && loggedCount === doseCount && heldDoseIds.size === 0;

  const hasCurrentDoses = weekQuery.isSuccess && !weekQuery.isFetching;
  const [answeredFocus, setAnsweredFocus] = useState<DoseFocus | null>(null);
  if (focus?.shouldAskWhen && focus !== answeredFocus && hasCurrentDoses) {
    setAnsweredFocus(focus);
    const focusedDoses = doses.filter((dose) => focus.doseIds.includes(dose.id) && isOutstanding(dose));
    if (focusedDoses.length > 0) logging.setTimeQuestion({ doses: focusedDoses, status: 'taken' });
  }

  useEffect(() => {
    if (!scroll.isLoaded || !weekDays) return;
    const index = dayKind === 'today' || focus ? findAttentionIndex(items, focus?.doseIds ?? []) : null;
    scroll.revealIndex(`${today}/${visitCount}`, index, focus !== null);
  });

  function showDate(newDate: CalendarDate): void {
    selection.selectDate(newDate);
    scroll.scrollToTop();
  }

  const header = (
    <>
      <DayHeader
        today={today}
        selection={{ ...selection, personId: selectedPerson?.id ?? null }}
        days={listDates(week).map((day) => ({ date: day, ...getDayProgress(listShownDoses(day)) }))}
        people={people}
        onOpenCalendar={() => setIsCalendarOpen(true)}
      />
      <View onLayout={scroll.handleBannerLayout}>
        <ReminderBanners />
      </View>
      {isDayComplete && <DayCompleteCard />}
    </>
  );
  const placeholder = weekQuery.isError ? (
    <ErrorState title="Your doses couldn’t be loaded" onRetry={() => void weekQuery.refetch()} />
  ) : weekQuery.isPending ? (
    <LoadingState />
  ) : (
    <EmptyDay isToday={dayKind === 'today'} people={shownPeople} />
  );
  const footer = dayKind === 'today' && medications.length > 0 && (
    <ListGroup style={styles.footer}>
      <ListRow
        title="Next 7 days"
        subtitle="For filling a pill organizer"
        leading={<IconTile icon={CalendarRange} />}
        hasChevron
        onPress={() => showDate(addDays(today, 1))}
      />
    </ListGroup>
  );

  return (
    <Screen>
      <View style={styles.fill}>
        <FlashList
          ref={listRef}
          data={items}
          keyExtractor={({ key }) => key}
          getItemType={({ kind }) => kind}
          renderItem={({ item }) => (
            <DayRow
              item={item}
              canLog={isEditableDay(date, today)}
              isHeld={heldDoseIds.has(item.key)}
              isFocused={focus?.doseIds.includes(item.key) ?? false}
              onLog={logging.requestLog}
            />
          )}
          ListHeaderComponent={header}
          ListEmptyComponent={<View style={styles.placeholder}>{placeholder}</View>}
          ListFooterComponent={footer || null}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
          onLoad={scroll.handleLoad}
          onScroll={scroll.handleScroll}
        />
        {scroll.isTitleHidden && (
          <CompactHeader
            title={formatter.formatRelativeDate(date, today) + (selectedPerson ? ` · ${selectedPerson.name}` : '')}
            onScrollToTop={scroll.scrollToTop}
            onOpenCalendar={() => setIsCalendarOpen(true)}
          />
        )}
      </View>
      {isCalendarOpen && (
        <DatePickerSheet
          label="Choose a day"
          value={date}
          minimumDate={addDays(today, -EDITABLE_DAY_COUNT)}
          maximumDate={addDays(today, PREVIEW_DAY_COUNT)}
          onChange={showDate}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
      {logging.timeQuestion && (
        <TimeQuestionSheet
          question={logging.timeQuestion}
          onAnswer={logging.answerTimeQuestion}
          onClose={() => logging.setTimeQuestion(null)}
        />
      )}
    </Screen>
  );
}

/** Lets the last row scroll clear of the Undo toast. */
const TOAST_CLEARANCE = 88;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: TOAST_CLEARANCE },
  placeholder: { paddingTop: SPACING.xl },
  footer: { marginTop: SPACING.lg },
});
