import type { SlotVersion } from '../../schedule/slotVersion';
import type { DateFormatter } from '../../time/dateFormatter';
import { describeVersions, listDoseChanges, type DoseChange, type DoseChangeKind } from '../doseChanges';
import type { Report } from '../report';
import { markup, renderTitle, type Markup } from './markup';
import {
  chunkByLineCount,
  estimateLineCount,
  MAX_TABLE_LINE_COUNT,
  renderEmptySection,
  renderHeaderRow,
  renderHeading,
  renderTables,
  type Row,
} from './table';

const KIND_LABELS: Record<DoseChangeKind, string> = {
  started: 'Started',
  scheduled: 'Schedule began',
  changed: 'Changed',
  paused: 'Paused',
  stopped: 'Stopped',
  resumed: 'Resumed',
  madeAsNeeded: 'Now as needed',
};
const REGIMEN_WIDTH = 36;
const HEADER_ROW = renderHeaderRow([
  { label: 'From', widthPercent: 13 },
  { label: 'Change', widthPercent: 15 },
  { label: 'Before', widthPercent: REGIMEN_WIDTH },
  { label: 'After', widthPercent: REGIMEN_WIDTH },
]);

function renderRegimenCell(label: string, versions: readonly SlotVersion[], formatter: DateFormatter): Row {
  if (versions[0] === undefined) return { content: markup`<td class="zero">—</td>`, lineCount: 1 };
  const sentence = describeVersions(versions, formatter);
  return {
    content: markup`<td class="regimen" data-label="${label}"><p>${renderTitle(versions[0])}</p><p>${sentence}</p></td>`,
    lineCount: estimateLineCount(`${versions[0].name} ${versions[0].strength}\n${sentence}`, REGIMEN_WIDTH),
  };
}

function renderRow({ date, kind, before, after }: DoseChange, formatter: DateFormatter): Row {
  const cells = [renderRegimenCell('Before', before, formatter), renderRegimenCell('After', after, formatter)];
  return {
    content: markup`<tr><td>${formatter.formatDate(date, 'withYear')}</td><td><b>${KIND_LABELS[kind]}</b></td>${cells.map(({ content }) => content)}</tr>`,
    lineCount: Math.max(...cells.map(({ lineCount }) => lineCount)),
  };
}

export function renderDoseChanges(
  { medications, versions, range }: Report,
  subject: Markup,
  formatter: DateFormatter,
): Markup[] {
  const heading = renderHeading('Dose changes', subject);
  const rows = listDoseChanges(medications, versions, range).map((change) => renderRow(change, formatter));
  if (rows.length === 0) return renderEmptySection(heading, 'No schedule changed on these days.');
  return renderTables(heading, 'changes', HEADER_ROW, chunkByLineCount(rows, MAX_TABLE_LINE_COUNT));
}
