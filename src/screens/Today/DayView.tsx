import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DoseFocus } from '../../actions/reminders/handleResponse';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { DatePickerSheet } from '../../components/PickerSheet';
import { Screen } from '../../components/Screen';
import { useDateFormatter } from '../../components/useDateFormatter';
import { getDayProgress } from '../../domain/dose/dayProgress';
import { EDITABLE_DAY_COUNT, isEditableDay, PREVIEW_DAY_COUNT } from '../../domain/dose/displayDay';
import { isOutstanding, type Dose } from '../../domain/dose/dose';
import type { Person } from '../../domain/person/person';
import { addDays, listDates, type CalendarDate } from '../../domain/time/calendarDate';
import { useNow } from '../../queries/useNow';
import { useSettings } from '../../queries/useSettings';
import { useWeekDoses } from '../../queries/useWeekDoses';
import { SCREEN_MARGIN, SPACING } from '../../theme/layout';
import { ReminderBanners } from '../reminders/ReminderBanners';
import { CompactHeader } from './CompactHeader';
import { DayCell, DayListContext } from './DayCell';
import { DayCompleteCard } from './DayCompleteCard';
import { DayHeader } from './DayHeader';
import { findAttentionIndex, listDayItems } from './dayItems';
import { DayRow } from './DayRow';
import { EmptyDay } from './EmptyDay';
import { NextDaysRow } from './NextDaysRow';
import { TimeQuestionSheet } from './TimeQuestionSheet';
import { useDayScroll } from './useDayScroll';
import { useDaySelection } from './useDaySelection';
import { useDoseLogging } from './useDoseLogging';
import { useRenderWindow } from './useRenderWindow';

interface DayViewProps {
  today: CalendarDate;
  people: readonly Person[];
  routeFocus: DoseFocus | undefined;
}

/** React skips an element that is the same object as in the previous render. */
const REMINDER_BANNERS = <ReminderBanners />;

export function DayView({ today, people, routeFocus }: DayViewProps): ReactElement {
  const formatter = useDateFormatter();
  const now = useNow();
  const { lateThresholdMinutes } = useSettings();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const selection = useDaySelection(today, routeFocus);
  const { date, week, focus, visitCount, selectDate } = selection;
  const dayKind = date === today ? 'today' : date < today ? 'earlier' : 'future';
  const { listRef, scrollToTop, ...scroll } = useDayScroll();
  const logging = useDoseLogging(dayKind, scroll.animateNextLayout);
  const { heldDoseIds } = logging;
  const renderWindow = useRenderWindow(`${date}/${String(selection.personId)}`);
  const weekQuery = useWeekDoses(week);
  const weekDays = weekQuery.isError ? undefined : weekQuery.data?.days;
  const medications = weekQuery.data?.medications ?? [];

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

  const [answeredFocus, setAnsweredFocus] = useState<DoseFocus | null>(null);
  // Reading `isStale` subscribes to it, and would render again on each commit, so it comes last.
  if (focus?.shouldAskWhen && focus !== answeredFocus && weekQuery.isSuccess && !weekQuery.isStale) {
    setAnsweredFocus(focus);
    const focusedDoses = doses.filter((dose) => focus.doseIds.includes(dose.id) && isOutstanding(dose));
    if (focusedDoses.length > 0) logging.setTimeQuestion({ doses: focusedDoses, status: 'taken' });
  }

  useEffect(() => {
    if (!scroll.isLoaded || !weekDays) return;
    const index = dayKind === 'today' || focus ? findAttentionIndex(items, focus?.doseIds ?? []) : null;
    scroll.revealIndex(`${today}/${visitCount}`, index, focus !== null);
  });

  const showDate = useCallback(
    (newDate: CalendarDate) => {
      selectDate(newDate);
      scrollToTop();
    },
    [selectDate, scrollToTop],
  );
  const openCalendar = useCallback(() => setIsCalendarOpen(true), []);

  const header = (
    <>
      <DayHeader
        today={today}
        selection={{ ...selection, personId: selectedPerson?.id ?? null }}
        days={listDates(week).map((day) => ({ date: day, ...getDayProgress(listShownDoses(day)) }))}
        people={people}
        onOpenCalendar={openCalendar}
      />
      <View onLayout={scroll.handleBannerLayout}>{REMINDER_BANNERS}</View>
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
  const footer = dayKind === 'today' && medications.length > 0 && <NextDaysRow today={today} onSelect={showDate} />;

  return (
    <Screen>
      <View style={styles.fill}>
        <DayListContext value={listRef}>
          <FlashList
            CellRendererComponent={DayCell}
            ref={listRef}
            data={items}
            {...renderWindow}
            keyExtractor={({ key }) => key}
            getItemType={({ kind }) => kind}
            renderItem={({ item }) => (
              <DayRow
                item={item}
                canLog={isEditableDay(date, today)}
                isHeld={item.kind === 'dose' && heldDoseIds.has(item.dose.id)}
                isFocused={item.kind === 'dose' && (focus?.doseIds.includes(item.dose.id) ?? false)}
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
        </DayListContext>
        {scroll.isTitleHidden && (
          <CompactHeader
            title={formatter.formatRelativeDate(date, today) + (selectedPerson ? ` · ${selectedPerson.name}` : '')}
            onScrollToTop={scrollToTop}
            onOpenCalendar={openCalendar}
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
});
