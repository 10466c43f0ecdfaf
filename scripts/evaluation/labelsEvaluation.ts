import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { CatalogIndex } from '../../src/domain/catalog/catalogMatch';
import { createScheduleProposal } from '../../src/domain/label/createScheduleProposal';
import type { ParsedLabel } from '../../src/domain/label/parsedLabel';
import { parseLabel } from '../../src/domain/label/parseLabel';
import { FORM_DEFAULTS } from '../../src/domain/medication/forms';
import { DEFAULT_SETTINGS } from '../../src/domain/settings/settings';
import { idSchema, parseCases } from './caseFile';
import { toDirectionsFields } from './directionsFields';
import { formatScore, type Evaluation } from './evaluation';
import { labelFieldsSchema, listWrongFields, type LabelFields } from './labelFields';

const inputSchema = z.object({ id: idSchema, lines: z.array(z.string()) });
const caseSchema = inputSchema.extend({
  expected: labelFieldsSchema,
  origin: z.string().optional(),
  truncatedFields: z.array(z.string()).default([]),
  nonVerbatimFields: z.array(z.string()).default([]),
});

type LabelOutput = LabelFields & { scheduleKind: string | null };

function getScheduleKind({ parsedDirections, form }: ParsedLabel): string | null {
  const proposal = createScheduleProposal(parsedDirections, {
    defaultTimes: DEFAULT_SETTINGS.defaultTimes,
    today: '2027-01-01',
    createId: randomUUID,
    fallbackUnit: FORM_DEFAULTS[form ?? 'other'].unit,
  });
  return proposal && toDirectionsFields(parsedDirections).kind;
}

function readLabel(lines: string[], catalogIndex: CatalogIndex): LabelOutput {
  const result = parseLabel([lines.map((text) => ({ text, frame: null }))], catalogIndex);
  const label = result.kind === 'label' ? result : null;

  return {
    name: label?.name?.value ?? null,
    strength: label?.strength?.value ?? null,
    directions: label?.directions?.value ?? null,
    quantity: label?.dispensedQuantity?.value ?? null,
    rxNumber: label?.rxNumber?.value ?? null,
    scheduleKind: label && getScheduleKind(label),
  };
}

interface LabelScore {
  isPassed: boolean;
  isReal: boolean;
  isClean: boolean;
  isCutOff: boolean;
  hasSchedule: boolean;
  failureLines: string[];
}

function scoreLabel(labelCase: z.infer<typeof caseSchema>, catalogIndex: CatalogIndex): LabelScore {
  const { id, lines, expected, origin, truncatedFields, nonVerbatimFields } = labelCase;
  const actual = readLabel(lines, catalogIndex);
  const isCutOff = truncatedFields.includes('directions');
  const hasSchedule = actual.scheduleKind !== null;
  const failureLines = listWrongFields(actual, expected, labelCase).map(
    (field) =>
      `FAIL ${id} ${field}: expected ${JSON.stringify(expected[field])}, actual ${JSON.stringify(actual[field])}`,
  );
  return {
    isPassed: failureLines.length === 0,
    isReal: origin === 'real',
    isClean: truncatedFields.length + nonVerbatimFields.length === 0,
    isCutOff,
    hasSchedule,
    failureLines:
      isCutOff && hasSchedule ? [...failureLines, `FAIL ${id}: schedule from cut-off directions`] : failureLines,
  };
}

export const labelsEvaluation: Evaluation = {
  listResults: (records, loadCatalog) => {
    const catalogIndex = loadCatalog();
    return parseCases(records, inputSchema).map(({ id, lines }) => ({ id, actual: readLabel(lines, catalogIndex) }));
  },

  createReport: (records, loadCatalog) => {
    const catalogIndex = loadCatalog();
    const scores = parseCases(records, caseSchema).map((labelCase) => scoreLabel(labelCase, catalogIndex));
    const formatShare = (
      title: string,
      isIncluded: (score: LabelScore) => boolean,
      key: 'isPassed' | 'hasSchedule',
    ): string =>
      formatScore(
        title,
        scores.filter(isIncluded).map((score) => score[key]),
      );
    return [
      ...scores.flatMap(({ failureLines }) => failureLines),
      formatShare('All five fields right', () => true, 'isPassed'),
      formatShare('  Real labels', ({ isReal }) => isReal, 'isPassed'),
      formatShare('  Sample and synthetic labels', ({ isReal }) => !isReal, 'isPassed'),
      formatShare('  Labels with no cut-off or garbled field', ({ isClean }) => isClean, 'isPassed'),
      formatShare('Schedule proposed from cut-off directions', ({ isCutOff }) => isCutOff, 'hasSchedule'),
      formatShare('Schedule proposed from whole directions', ({ isCutOff }) => !isCutOff, 'hasSchedule'),
    ];
  },
};
