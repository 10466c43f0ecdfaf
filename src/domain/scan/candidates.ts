import type { ScheduleProposal } from '../label/createScheduleProposal';
import type { DirectionsField, NameField, ParsedLabel, StrengthField } from '../label/parsedLabel';
import { FORM_DEFAULTS, FORM_LABELS, ROUTE_LABELS } from '../medication/forms';
import { formatQuantity, formatStrength } from '../medication/quantity';
import { describeSchedule } from '../schedule/describeSchedule';
import { joinWithAnd } from '../text/phrases';
import type { DateFormatter } from '../time/dateFormatter';

export type CandidateField = 'name' | 'strength' | 'directions' | 'schedule' | 'dispensedQuantity' | 'rxNumber';

/** One value that a scan proposes, as the user reads it. */
export interface Candidate {
  field: CandidateField;
  label: string;
  text: string;
  detail?: string;
  /** Why the value may be wrong. A candidate with a warning starts unselected. */
  warning?: string;
}

function createNameCandidate({ value, match, printedText }: NameField, { form, route }: ParsedLabel): Candidate {
  const isSuggestion = match === 'corrected' || match === 'completed';
  const details = [form && FORM_LABELS[form], route && route !== 'other' && ROUTE_LABELS[route]].filter(Boolean);
  return {
    field: 'name',
    label: isSuggestion ? 'Suggested name' : 'Name',
    text: value,
    detail: details.length > 0 ? details.join(' · ') : undefined,
    warning: isSuggestion ? `The scan read “${printedText}”. Select this name if it matches the label.` : undefined,
  };
}

function getStrengthWarning({ isUnlisted, isUnitInferred, listedStrengths }: StrengthField): string | undefined {
  if (isUnitInferred) return 'The scan couldn’t read the unit. Select this if it matches the label.';
  if (!isUnlisted) return undefined;
  const listedText = joinWithAnd(listedStrengths.map(formatStrength));
  return `The catalog lists only ${listedText}. Select this if it matches the label.`;
}

function createStrengthCandidate(strength: StrengthField): Candidate {
  return {
    field: 'strength',
    label: 'Strength',
    text: formatStrength(strength.value),
    warning: getStrengthWarning(strength),
  };
}

function createDirectionsCandidate({ value, isCutOff }: DirectionsField): Candidate {
  return {
    field: 'directions',
    label: 'Directions',
    text: value,
    warning: isCutOff ? 'Some words may be missing.' : undefined,
  };
}

function createScheduleCandidate(proposal: ScheduleProposal, formatter: DateFormatter): Candidate {
  return {
    field: 'schedule',
    label: 'Schedule',
    text: describeSchedule(proposal, formatter),
    detail: proposal.isDoseStated ? undefined : 'The directions give no amount, so check the quantity.',
  };
}

/** Names the unit only for forms that are dispensed by the piece: "5" on eye drops means 5 mL, not 5 drops. */
function createQuantityCandidate(quantity: number, { form }: ParsedLabel): Candidate {
  const isCounted = form === 'tablet' || form === 'capsule' || form === 'patch';
  return {
    field: 'dispensedQuantity',
    label: 'Quantity dispensed',
    text: isCounted ? formatQuantity(quantity, FORM_DEFAULTS[form].unit) : String(quantity),
  };
}

export function listCandidates(
  label: ParsedLabel,
  proposal: ScheduleProposal | null,
  formatter: DateFormatter,
): Candidate[] {
  const { name, strength, directions, dispensedQuantity, rxNumber } = label;
  const candidates: (Candidate | null)[] = [
    name && createNameCandidate(name, label),
    strength && createStrengthCandidate(strength),
    directions && createDirectionsCandidate(directions),
    proposal && createScheduleCandidate(proposal, formatter),
    dispensedQuantity && createQuantityCandidate(dispensedQuantity.value, label),
    rxNumber && { field: 'rxNumber', label: 'Rx number', text: rxNumber.value },
  ];
  return candidates.filter((candidate) => candidate !== null);
}
