import type { CatalogIndex } from '../../src/domain/catalog/catalogMatch';

/** One line of a JSON Lines file. */
export interface CaseRecord {
  /** The file and line number, for error messages. */
  location: string;
  value: unknown;
}

export interface Evaluation {
  /** Returns the output for each case. It reads no `expected` field. */
  listResults: (records: CaseRecord[], loadCatalog: () => CatalogIndex) => { id: string | number; actual: unknown }[];
  /** Returns the lines of the report: the failures, then the scores. */
  createReport: (records: CaseRecord[], loadCatalog: () => CatalogIndex) => string[];
}

export function formatScore(title: string, results: readonly boolean[]): string {
  const passedCount = results.filter(Boolean).length;
  const percentage = results.length === 0 ? '' : ` (${((100 * passedCount) / results.length).toFixed(1)}%)`;
  return `${title}: ${passedCount} of ${results.length}${percentage}`;
}
