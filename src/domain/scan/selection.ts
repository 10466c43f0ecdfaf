import type { ScheduleProposal } from '../label/createScheduleProposal';
import type { ParsedLabel } from '../label/parsedLabel';
import type { MedicationPrefill } from '../medication/prefill';
import type { Candidate, CandidateField } from './candidates';

/** The checkboxes that the user has changed. */
export type Choices = Partial<Record<CandidateField, boolean>>;

/** The schedule is derived from the directions, so it is never selected without them. */
export function listSelectedFields(candidates: readonly Candidate[], choices: Choices): CandidateField[] {
  const fields = candidates
    .filter(({ field, warning }) => choices[field] ?? warning === undefined)
    .map(({ field }) => field);
  return fields.includes('directions') ? fields : fields.filter((field) => field !== 'schedule');
}

/** Returns only the selected fields. The catalog ID, form and route go with the name. */
export function createScanPrefill(
  label: ParsedLabel,
  proposal: ScheduleProposal | null,
  selectedFields: readonly CandidateField[],
): MedicationPrefill {
  const { name, catalogId, form, route, strength, directions, dispensedQuantity, rxNumber } = label;
  const isSelected = (field: CandidateField): boolean => selectedFields.includes(field);
  return {
    details: {
      isFromScan: true,
      ...(isSelected('name') &&
        name && { name: name.value, catalogId, ...(form && { form }), ...(route && { route }) }),
      ...(isSelected('strength') && strength && { strength: strength.value }),
      ...(isSelected('directions') && directions && { directions: directions.value }),
      ...(isSelected('dispensedQuantity') && dispensedQuantity && { dispensedQuantity: dispensedQuantity.value }),
      ...(isSelected('rxNumber') && rxNumber && { rxNumber: rxNumber.value }),
    },
    proposal: isSelected('schedule') && proposal ? proposal : undefined,
  };
}
