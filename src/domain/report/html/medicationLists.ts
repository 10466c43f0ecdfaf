import { FORM_LABELS, ROUTE_LABELS } from '../../medication/forms';
import { getEndDate, getMedicationStatus, needsVerification, type Medication } from '../../medication/medication';
import { formatMedicationTitle, formatQuantity } from '../../medication/quantity';
import { UNVERIFIED_LABEL } from '../../overview/medicationMarks';
import { describeSchedule } from '../../schedule/describeSchedule';
import { listDatedTaperSteps } from '../../schedule/expandSchedule';
import { formatCount } from '../../text/phrases';
import type { CalendarDate } from '../../time/calendarDate';
import type { DateFormatter } from '../../time/dateFormatter';
import { markup, renderTitle, renderUserParagraph, type Markup } from './markup';
import {
  chunkByLineCount,
  estimateLineCount,
  renderEmptySection,
  renderHeaderRow,
  renderHeading,
  renderTables,
  type Row,
} from './table';

const [NAME_WIDTH, SCHEDULE_WIDTH, PURPOSE_WIDTH] = [29, 46, 25];
const HEADER_ROW = renderHeaderRow([
  { label: 'Medication', widthPercent: NAME_WIDTH },
  { label: 'Dose, schedule and directions', widthPercent: SCHEDULE_WIDTH },
  { label: 'Purpose and prescriber', widthPercent: PURPOSE_WIDTH },
]);
/** What fits on page one below the longest header. */
const MAX_LIST_LINE_COUNT = 40;
const ROW_PADDING_LINE_COUNT = 0.7;

function listMarks(medication: Medication, today: CalendarDate, { formatDate }: DateFormatter): string[] {
  const marks = needsVerification(medication) ? [UNVERIFIED_LABEL] : [];
  const { pause } = medication;
  if (pause === null || getMedicationStatus(medication, today) !== 'paused') return marks;
  const resumption = pause.resumption === null ? '' : `, resumes ${formatDate(pause.resumption.date, 'withYear')}`;
  return [`Paused since ${formatDate(pause.startDate, 'withYear')}${resumption}`, ...marks];
}

function describeTaperStep({ schedule }: Medication, today: CalendarDate, { formatDate }: DateFormatter): string {
  if (schedule.pattern.kind !== 'taper') return '';
  const step = listDatedTaperSteps(schedule.pattern.steps, schedule.anchorDate).find(
    ({ firstDate, lastDate }) => firstDate <= today && today <= (lastDate ?? today),
  );
  if (step === undefined) return '';
  const end = step.lastDate === null ? '' : `, through ${formatDate(step.lastDate, 'withYear')}`;
  return `Current step: ${formatQuantity(step.quantity, schedule.unit)}${end}`;
}

function describeDates(medication: Medication, today: CalendarDate, { formatDate }: DateFormatter): string {
  const start = `${medication.startDate > today ? 'Starts' : 'Started'} ${formatDate(medication.startDate, 'withYear')}`;
  const endDate = getEndDate(medication);
  const status = getMedicationStatus(medication, today);
  if (endDate === null || status === 'paused') return start;
  return `${start}, ${status === 'past' ? 'ended' : 'ends'} ${formatDate(endDate, 'withYear')}`;
}

function describeForm({ form, route }: Medication): string {
  return [form !== 'other' && FORM_LABELS[form], route !== 'other' && ROUTE_LABELS[route]].filter(Boolean).join(' · ');
}

function renderRow(medication: Medication, today: CalendarDate, formatter: DateFormatter): Row {
  const { directions, purpose, prescriber } = medication;
  const marks = listMarks(medication, today, formatter);
  const sentence = describeSchedule(medication, formatter);
  const isActive = getMedicationStatus(medication, today) === 'active';
  const taperStep = isActive ? describeTaperStep(medication, today, formatter) : '';
  const dates = describeDates(medication, today, formatter);
  const form = describeForm(medication);

  const content = markup`<tr>
<td><p class="name">${renderTitle(medication)}</p><p class="quiet">${form}</p>${marks.map((mark) => markup`<p class="mark">${mark}</p>`)}</td>
<td><p>${sentence}</p>${taperStep !== '' && markup`<p><b>${taperStep}</b></p>`}${renderUserParagraph(directions, 'Directions:')}<p class="quiet">${dates}</p></td>
<td>${renderUserParagraph(purpose)}${renderUserParagraph(prescriber, 'Prescriber:')}</td></tr>`;
  const textLineCount = Math.max(
    estimateLineCount([formatMedicationTitle(medication), form, ...marks].join('\n'), NAME_WIDTH),
    estimateLineCount([sentence, taperStep, directions, dates].filter(Boolean).join('\n'), SCHEDULE_WIDTH),
    estimateLineCount(`${purpose}\nPrescriber: ${prescriber}`, PURPOSE_WIDTH),
  );
  return { content, lineCount: textLineCount + ROW_PADDING_LINE_COUNT };
}

export function renderMedicationList(
  title: string,
  medications: readonly Medication[],
  today: CalendarDate,
  formatter: DateFormatter,
): Markup[] {
  if (medications.length === 0) return renderEmptySection(renderHeading(title, ''), 'None entered.');
  const heading = renderHeading(title, formatCount(medications.length, 'medication'));
  const rows = medications.map((medication) => renderRow(medication, today, formatter));
  return renderTables(heading, 'list', HEADER_ROW, chunkByLineCount(rows, MAX_LIST_LINE_COUNT));
}
