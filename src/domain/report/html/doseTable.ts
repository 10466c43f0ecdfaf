import type { Dose } from '../../dose/dose';
import { getTakenDateTime } from '../../dose/doseRecord';
import { DOSE_STATE_LABELS } from '../../dose/doseState';
import { formatQuantity } from '../../medication/quantity';
import { groupBy, sumBy } from '../../collections';
import { getWeekday } from '../../time/calendarDate';
import type { DateFormatter } from '../../time/dateFormatter';
import { getShortWeekdayName } from '../../time/weekdays';
import type { ReportedDose } from '../adherence';
import type { Report } from '../report';
import { markup, renderTitle, renderUserText, type Markup } from './markup';
import {
  chunkByLineCount,
  estimateLineCount,
  MAX_TABLE_LINE_COUNT,
  renderHeaderRow,
  renderHeading,
  renderTables,
  type Row,
} from './table';

const NAME_WIDTH = 27;
/** A longer note moves out of its narrow column, to a line below the dose. */
const MAX_INLINE_NOTE_LENGTH = 16;
const WIDE_NOTE_WIDTH = 75;
/** A day of up to this many lines stays in one table. */
const MAX_DAY_LINE_COUNT = 22;

/** It names the person, so that a page that comes loose can be identified. */
function renderDoseHeader(personName: string): Markup {
  return renderHeaderRow([
    { label: 'Date', widthPercent: 15.5 },
    { label: 'Time', widthPercent: 9.5 },
    { label: markup`Medication for ${renderUserText(personName)}`, widthPercent: NAME_WIDTH },
    { label: 'Quantity', widthPercent: 13.5 },
    { label: 'Status', widthPercent: 10.5 },
    { label: 'Time taken', widthPercent: 10 },
    { label: 'Note', widthPercent: 14 },
  ]);
}

function formatTakenTime({ record, date }: Dose, { formatDate, formatTime }: DateFormatter): string {
  const taken = record && getTakenDateTime(record);
  if (taken === null) return '';
  return taken.date === date
    ? formatTime(taken.time)
    : `${formatDate(taken.date, 'monthDay')}, ${formatTime(taken.time)}`;
}

/** `dateLabel` is the empty string on a row that continues a day. */
function renderRow({ dose, outcome }: ReportedDose, dateLabel: string, formatter: DateFormatter): Markup {
  const note = dose.record?.note ?? '';
  const isNoteInline = note.length <= MAX_INLINE_NOTE_LENGTH;
  const status = outcome === 'asNeeded' ? 'As needed' : DOSE_STATE_LABELS[outcome];
  const wideNote =
    !isNoteInline &&
    markup`<tr class="wide-note"><td colspan="2"></td><td colspan="5" class="typed" dir="auto">${note}</td></tr>`;
  return markup`<tr class="${dateLabel !== '' && 'first'}"><td>${dateLabel}</td><td>${formatter.formatTime(dose.time)}</td><td>${renderTitle(dose)}</td><td>${formatQuantity(dose.quantity, dose.unit)}</td><td><span class="${outcome}">${status}</span></td><td>${formatTakenTime(dose, formatter)}</td><td dir="auto">${isNoteInline && note}</td></tr>${wideNote}`;
}

function estimateDoseLineCount({ name, strength, record }: Dose): number {
  const note = record?.note ?? '';
  const noteLineCount = note.length <= MAX_INLINE_NOTE_LENGTH ? 0 : estimateLineCount(note, WIDE_NOTE_WIDTH);
  return estimateLineCount(`${name} ${strength}`, NAME_WIDTH) + noteLineCount;
}

/** Returns one day's rows as one block, or as several that each repeat the date when the day is long. */
function renderDay(dateLabel: string, doses: readonly ReportedDose[], formatter: DateFormatter): Row[] {
  const entries = doses.map((reportedDose) => ({ reportedDose, lineCount: estimateDoseLineCount(reportedDose.dose) }));
  return chunkByLineCount(entries, MAX_DAY_LINE_COUNT).map((chunk) => ({
    content: markup`${chunk.map(({ reportedDose }, index) => renderRow(reportedDose, index === 0 ? dateLabel : '', formatter))}`,
    lineCount: sumBy(chunk, ({ lineCount }) => lineCount),
  }));
}

export function renderDoseTable({ doses, person }: Report, subject: Markup, formatter: DateFormatter): Markup[] {
  const days = [...groupBy(doses, ({ dose }) => dose.date)].flatMap(([date, dayDoses]) =>
    renderDay(
      `${getShortWeekdayName(getWeekday(date))} ${formatter.formatDate(date, 'withYear')}`,
      dayDoses,
      formatter,
    ),
  );
  const heading = renderHeading('Dose history', subject);
  return renderTables(heading, 'doses', renderDoseHeader(person.name), chunkByLineCount(days, MAX_TABLE_LINE_COUNT));
}
