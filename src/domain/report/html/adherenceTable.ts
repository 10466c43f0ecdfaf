import { formatMedicationTitle } from '../../medication/quantity';
import { groupBy } from '../../reminder/collections';
import {
  ADHERENCE_DEFINITION,
  countOutcomes,
  describeAdherence,
  getAdherence,
  OUTCOME_LABELS,
  SCHEDULED_OUTCOMES,
  type Outcome,
  type OutcomeCounts,
} from '../adherence';
import type { Report } from '../report';
import { markup, renderTitle, type Markup } from './markup';
import { chunkByLineCount, estimateLineCount, renderHeaderRow, renderHeading, renderTables, type Row } from './table';

const OUTCOMES: Outcome[] = [...SCHEDULED_OUTCOMES, 'asNeeded'];
const NAME_WIDTH = 27;
const HEADER_ROW = renderHeaderRow([
  { label: 'Medication', widthPercent: NAME_WIDTH },
  { label: 'Adherence', widthPercent: 20 },
  ...OUTCOMES.map((outcome) => ({
    label: OUTCOME_LABELS[outcome],
    widthPercent: outcome === 'notLogged' || outcome === 'asNeeded' ? 10.5 : 8,
    isNumeric: true,
  })),
]);
const MAX_LINE_COUNT = 28;

function renderRow(title: { name: string; strength: string }, counts: OutcomeCounts): Row {
  const adherence = getAdherence(counts);
  const figure =
    adherence === null
      ? markup`<span class="quiet">None due</span>`
      : markup`<b class="percent">${adherence.percent}%</b> ${adherence.takenCount} of ${adherence.dueCount}`;
  const cells = OUTCOMES.map((outcome) =>
    counts[outcome] === 0
      ? markup`<td class="number zero">0</td>`
      : markup`<td class="number" data-label="${OUTCOME_LABELS[outcome]}">${counts[outcome]}</td>`,
  );
  return {
    content: markup`<tr><td class="name">${renderTitle(title)}</td><td class="figure">${figure}</td>${cells}</tr>`,
    lineCount: estimateLineCount(formatMedicationTitle(title), NAME_WIDTH),
  };
}

export function renderAdherence({ medications, doses }: Report, subject: Markup): Markup[] {
  const dosesByMedicationId = groupBy(doses, ({ dose }) => dose.medicationId);
  const rows = medications.flatMap((medication) => {
    const medicationDoses = dosesByMedicationId.get(medication.id);
    if (medicationDoses === undefined) return [];
    // The row spans every strength that the range had, so it names one only when there was no other.
    const titles = new Set(medicationDoses.map(({ dose }) => `${dose.name}\n${dose.strength}`));
    const title = titles.size === 1 ? medicationDoses[0].dose : { name: medication.name, strength: '' };
    return renderRow(title, countOutcomes(medicationDoses));
  });

  const adherence = getAdherence(countOutcomes(doses));
  const summary =
    adherence !== null &&
    markup`<div class="summary"><p class="total">${adherence.percent}%</p><div><p><b>${describeAdherence(adherence)}</b></p><p class="quiet">${ADHERENCE_DEFINITION} “Not logged” means that nobody recorded whether the dose was taken.</p></div></div>`;
  const heading = markup`${renderHeading('Adherence', subject)}${summary}`;
  return renderTables(heading, 'adherence', HEADER_ROW, chunkByLineCount(rows, MAX_LINE_COUNT));
}
