import { groupBy, type NonEmptyArray } from '../../collections';
import { getWeekday, listDates, type CalendarDate, type DateRange } from '../../time/calendarDate';
import type { DateFormatter } from '../../time/dateFormatter';
import { getWeekdayName } from '../../time/weekdays';
import { OUTCOME_LABELS, SCHEDULED_OUTCOMES, type ReportedDose, type ScheduledOutcome } from '../adherence';
import type { Report } from '../report';
import { formatRange } from '../reportRequest';
import { markup, renderUserText, type Markup } from './markup';
import { chunkByLineCount, estimateLineCount, renderHeading, renderTables, type Row } from './table';

const MAX_COLUMN_COUNT = 31;
const MAX_LINE_COUNT = 28;
const NAME_WIDTH = 20;
/** The name and time columns together, in percent of the page. */
const LABEL_WIDTH = 28.5;

/** Each outcome has its own character, so the grid needs no color. */
const SYMBOLS: Record<ScheduledOutcome, Markup> = {
  taken: markup`•`,
  late: markup`<b>L</b>`,
  missed: markup`<b class="missed">M</b>`,
  skipped: markup`<b>S</b>`,
  notLogged: markup`<b>?</b>`,
  due: markup`D`,
};
const EMPTY_CELL = markup`<td></td>`;
const TAKEN_CELL = markup`<td>${SYMBOLS.taken}</td>`;
const LEGEND = markup`<p class="legend">${SCHEDULED_OUTCOMES.map(
  (outcome) => markup`<span>${SYMBOLS[outcome]} ${OUTCOME_LABELS[outcome]}</span> `,
)}<span><b>2</b> Number of as-needed doses</span> <span>Blank: no dose</span> <span class="screen-only">Swipe the grid to see more days</span></p>`;

function renderCell(doses: NonEmptyArray<ReportedDose> | undefined): Markup {
  if (doses === undefined) return EMPTY_CELL;
  if (doses.length === 1 && doses[0].outcome === 'taken') return TAKEN_CELL;
  const symbols = doses.flatMap(({ outcome }) => (outcome === 'asNeeded' ? [] : SYMBOLS[outcome]));
  return symbols.length === 0 ? markup`<td>${doses.length}</td>` : markup`<td class="flag">${symbols}</td>`;
}

/** One row for each time of one medication, as in a medication administration record. */
function renderMedicationRows(
  doses: NonEmptyArray<ReportedDose>,
  dates: readonly CalendarDate[],
  formatter: DateFormatter,
): Row {
  const dosesByTime = groupBy(doses, ({ dose, outcome }) => (outcome === 'asNeeded' ? null : dose.time));
  const times = [...dosesByTime.keys()].sort();
  const name = [...new Set(doses.map(({ dose }) => dose.name))].join(', then ');
  const rows = times.map((time, index) => {
    const dosesByDate = groupBy(dosesByTime.get(time) ?? [], ({ dose }) => dose.date);
    const label = time === null ? OUTCOME_LABELS.asNeeded : formatter.formatTime(time);
    const nameCell =
      index === 0 && markup`<th scope="rowgroup" rowspan="${times.length}" class="name">${renderUserText(name)}</th>`;
    return markup`<tr class="${index === 0 && 'first'}">${nameCell}<th scope="row" class="time">${label}</th>${dates.map((date) => renderCell(dosesByDate.get(date)))}</tr>`;
  });
  return { content: markup`${rows}`, lineCount: Math.max(times.length, estimateLineCount(name, NAME_WIDTH)) };
}

function renderDateHeader(label: string, dates: readonly CalendarDate[]): Markup {
  const cells = dates.map(
    (date) => markup`<th scope="col"><i>${getWeekdayName(getWeekday(date)).charAt(0)}</i>${Number(date.slice(8))}</th>`,
  );
  return markup`<tr><th scope="col" class="name">${label}</th><th scope="col" class="time">Time</th>${cells}</tr>`;
}

/** Returns the whole range when it fits across a page, and otherwise its calendar months. */
function listPeriods(range: DateRange, formatter: DateFormatter): { label: string; dates: CalendarDate[] }[] {
  const allDates = listDates(range);
  if (allDates.length <= MAX_COLUMN_COUNT)
    return [{ label: formatRange(range, formatter, 'monthDay'), dates: allDates }];
  const months = [...groupBy(allDates, (date) => date.slice(0, 7)).values()];
  return months.map((dates) => ({ label: formatter.formatDate(dates[0], 'monthYear'), dates }));
}

export function renderDayGrid(
  { medications, doses, range }: Report,
  subject: Markup,
  formatter: DateFormatter,
): Markup[] {
  const dosesByDate = groupBy(doses, ({ dose }) => dose.date);
  const periods = listPeriods(range, formatter).filter(({ dates }) => dates.some((date) => dosesByDate.has(date)));
  const maxColumnCount = Math.max(...periods.map(({ dates }) => dates.length));
  return periods.map(({ label, dates }, index) => {
    const periodDoses = dates.flatMap((date) => dosesByDate.get(date) ?? []);
    const dosesByMedicationId = groupBy(periodDoses, ({ dose }) => dose.medicationId);
    const rows = medications.flatMap(({ id }) => {
      const medicationDoses = dosesByMedicationId.get(id);
      return medicationDoses === undefined ? [] : renderMedicationRows(medicationDoses, dates, formatter);
    });
    const heading = markup`${index === 0 && renderHeading('Day by day', subject)}${LEGEND}`;
    const tables = renderTables(
      heading,
      'grid',
      renderDateHeader(label, dates),
      chunkByLineCount(rows, MAX_LINE_COUNT),
    );
    // A shorter month gets a narrower table, so that days are equally wide in all months.
    const widthPercent = LABEL_WIDTH + ((100 - LABEL_WIDTH) * dates.length) / maxColumnCount;
    return markup`<div style="--grid-width:${widthPercent.toFixed(1)}%">${tables}</div>`;
  });
}
