const COLUMN_COUNT = 18;
const COLUMNS = { rxcui: 0, source: 11, termType: 12, name: 14, suppress: 16 };
const TERM_TYPES = ['IN', 'MIN', 'BN', 'SCD', 'SBD', 'BPCK'] as const;

/** Ingredient, multiple ingredients, brand name, generic product, branded product and branded pack. */
type TermType = (typeof TERM_TYPES)[number];

export interface Concept {
  rxcui: string;
  termType: TermType;
  name: string;
}

function splitRow(line: string, lineNumber: number): string[] {
  const fields = line.split('|');
  // Every field is terminated by "|", which leaves one empty string at the end.
  if (fields.length !== COLUMN_COUNT + 1 || !/^\d+$/.test(fields[COLUMNS.rxcui] ?? '')) {
    throw new Error(
      `Line ${lineNumber} is not an RXNCONSO.RRF row (a numeric RXCUI and ${COLUMN_COUNT} fields, each ending ` +
        'in "|"). The input is truncated or is another file.',
    );
  }
  return fields;
}

/** Returns RxNorm's own unsuppressed concepts of the term types that the catalog uses, one per RXCUI. */
export function parseConcepts(text: string): Concept[] {
  const conceptsByRxcui = new Map<string, Concept>();
  for (const [lineIndex, line] of text.split(/\r\n?|\n/).entries()) {
    if (line.trim() === '') continue;
    const fields = splitRow(line.trim().replace(/\s+/g, ' '), lineIndex + 1);
    const termType = TERM_TYPES.find((candidate) => candidate === fields[COLUMNS.termType]);
    if (!termType || fields[COLUMNS.source] !== 'RXNORM' || fields[COLUMNS.suppress] !== 'N') continue;
    const rxcui = fields[COLUMNS.rxcui] ?? '';
    conceptsByRxcui.set(rxcui, { rxcui, termType, name: fields[COLUMNS.name] ?? '' });
  }
  if (conceptsByRxcui.size === 0) throw new Error('The input has no RxNorm concepts. Expected RXNCONSO.RRF.');
  return [...conceptsByRxcui.values()];
}
