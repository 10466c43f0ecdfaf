import { formatMedicationTitle } from '../../medication/quantity';
import { groupBy, sumBy } from '../../collections';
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
const FIGURE_WIDTH = 17;
/** The gap between two column labels, in characters. */
const LABEL_PADDING_LENGTH = 3;
const MAX_LINE_COUNT = 28;

function renderAdherenceHeader(outcomes: readonly Outcome[]): Markup {
  const labels = outcomes.map((outcome) => OUTCOME_LABELS[outcome]);
  const getWeight = (label: string): number => label.length + LABEL_PADDING_LENGTH;
  const widthPerWeight = (100 - NAME_WIDTH - FIGURE_WIDTH) / sumBy(labels, getWeight);
  return renderHeaderRow([
    { label: 'Medication', widthPercent: NAME_WIDTH },
    { label: 'Adherence', widthPercent: FIGURE_WIDTH },
    ...labels.map((label) => ({ label, widthPercent: getWeight(label) * widthPerWeight, isNumeric: true })),
  ]);
}

function renderRow(
  title: { name: string; strength: string },
  counts: OutcomeCounts,
  outcomes: readonly Outcome[],
): Row {
  const adherence = getAdherence(counts);
  const figure =
    adherence === null
      ? markup`<span class="quiet">None due</span>`
      : markup`<b class="percent">${adherence.percent}%</b> ${adherence.takenCount} of ${adherence.dueCount}`;
  const cells = outcomes.map((outcome) =>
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
  const totalCounts = countOutcomes(doses);
  const outcomes = OUTCOMES.filter((outcome) => outcome !== 'due' || totalCounts.due > 0);
  const dosesByMedicationId = groupBy(doses, ({ dose }) => dose.medicationId);
  const rows = medications.flatMap((medication) => {
    const medicationDoses = dosesByMedicationId.get(medication.id);
    if (medicationDoses === undefined) return [];
    // The row spans every strength that the range had, so it names one only when there was no other.
    const titles = new Set(medicationDoses.map(({ dose }) => `${dose.name}\n${dose.strength}`));
    const title = titles.size === 1 ? medicationDoses[0].dose : { name: medication.name, strength: '' };
    return renderRow(title, countOutcomes(medicationDoses), outcomes);
  });

  const adherence = getAdherence(totalCounts);
  const summary =
    adherence !== null &&
    markup`<div class="summary"><p class="total">${adherence.percent}%</p><div><p><b>${describeAdherence(adherence)}</b></p><p class="quiet">${ADHERENCE_DEFINITION} “Not logged” means that nobody recorded whether the dose was taken.</p></div></div>`;
  const heading = markup`${renderHeading('Adherence', subject)}${summary}`;
  return renderTables(heading, 'adherence', renderAdherenceHeader(outcomes), chunkByLineCount(rows, MAX_LINE_COUNT));
}
