import { MEDICAL_DISCLAIMER, SCAN_DISCLAIMER } from '../../text/disclaimer';
import type { DateFormatter } from '../../time/dateFormatter';
import { toCalendarDate } from '../../time/instant';
import type { Report } from '../report';
import { formatRange, type ReportRequest } from '../reportRequest';
import { renderAdherence } from './adherenceTable';
import { renderDoseChanges } from './changeTable';
import { renderDayGrid } from './dayGrid';
import { renderDoseTable } from './doseTable';
import { markup, renderUserParagraph, renderUserText, type Markup } from './markup';
import { renderMedicationList } from './medicationLists';
import { STYLES } from './styles';
import { renderEmptySection, renderHeading } from './table';

/** It precedes the lists, so that it is on page one however long they are. */
const DISCLAIMER = markup`<p class="disclaimer"><b>${MEDICAL_DISCLAIMER.title}.</b> This report shows what was entered in the Medication Organizer app, and may be incomplete. ${MEDICAL_DISCLAIMER.text} ${SCAN_DISCLAIMER.text}</p>`;

function renderHeader({ person }: Report, createdOn: string): Markup {
  // An empty field must not read as "no known allergies".
  const allergies = renderUserParagraph(person.allergies) || markup`<p class="quiet">Not entered</p>`;
  return markup`<header><div><p class="kicker">Medication report</p><h1>${renderUserText(person.name)}</h1></div>
<dl class="facts">${person.birthYear !== null && markup`<div><dt>Born</dt><dd>${person.birthYear}</dd></div>`}<div><dt>Report date</dt><dd>${createdOn}</dd></div></dl></header>
<div class="allergies"><b>Allergies</b>${allergies}</div>`;
}

function renderHistory(report: Report, formatter: DateFormatter): Markup[] {
  const subject = markup`${renderUserText(report.person.name)} · ${formatRange(report.range, formatter, 'withYear')}`;
  const doseChanges = renderDoseChanges(report, subject, formatter);
  if (report.doses.length === 0) {
    return [...doseChanges, ...renderEmptySection(renderHeading('Dose history', subject), 'No doses on these days.')];
  }
  return [
    ...renderAdherence(report, subject),
    ...renderDayGrid(report, subject, formatter),
    ...doseChanges,
    ...renderDoseTable(report, subject, formatter),
  ];
}

/** Returns the document for both the preview and the printer. */
export function renderReportHtml(report: Report, request: ReportRequest, formatter: DateFormatter): string {
  const { person, currentMedications, pastMedications, doses } = report;
  const today = toCalendarDate(report.createdAt);
  const createdOn = formatter.formatDate(today, 'withYear');
  const hasPastList = request.includesPastMedications && pastMedications.length > 0;
  const hasDoses = request.includesDoseHistory && doses.length > 0;

  const currentList =
    request.includesCurrentMedications &&
    renderMedicationList('Current medications', currentMedications, today, formatter);
  const pastList = hasPastList && renderMedicationList('Past medications', pastMedications, today, formatter);
  const history = request.includesDoseHistory && renderHistory(report, formatter);
  const isCurrentListAlone =
    request.includesCurrentMedications && currentMedications.length > 0 && (hasPastList || hasDoses);

  return markup`<!doctype html>
<html lang="en"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Medication report: ${person.name}, ${createdOn}</title>${STYLES}</head>
<body><main>${renderHeader(report, createdOn)}${DISCLAIMER}${currentList}
<div class="${isCurrentListAlone && 'new-page'}">${pastList}${history}</div></main></body></html>`.source;
}
