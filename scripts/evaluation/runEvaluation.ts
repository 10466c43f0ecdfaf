import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import type { CatalogIndex } from '../../src/domain/catalog/catalogMatch';
import { createCatalogIndex } from '../../src/domain/catalog/createCatalogIndex';
import { parseJson, readCaseFile, readTextFile } from './caseFile';
import { directionsEvaluation } from './directionsEvaluation';
import { labelsEvaluation } from './labelsEvaluation';
import { searchEvaluation } from './searchEvaluation';

const USAGE = 'Usage: npm run -s evaluate -- directions|labels|search FILE [--catalog ASSET] [--json]';
const BUNDLED_CATALOG_PATH = resolve(__dirname, '../../assets/catalog/rxnorm-names.json');

const EVALUATIONS = new Map([
  ['directions', directionsEvaluation],
  ['labels', labelsEvaluation],
  ['search', searchEvaluation],
]);

/** Returns the lines to print. Relative paths in `args` are resolved against `workingDirectory`. */
export function runEvaluation(args: string[], workingDirectory: string): string[] {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { catalog: { type: 'string' }, json: { type: 'boolean' }, help: { type: 'boolean', short: 'h' } },
  });
  if (values.help) return [USAGE];
  const [evaluationName = '', filePath] = positionals;
  const evaluation = EVALUATIONS.get(evaluationName);
  if (!evaluation || filePath === undefined || positionals.length > 2) throw new Error(USAGE);

  const catalogPath = resolve(workingDirectory, values.catalog ?? BUNDLED_CATALOG_PATH);
  const loadCatalog = (): CatalogIndex => createCatalogIndex(parseJson(readTextFile(catalogPath), catalogPath));
  const records = readCaseFile(resolve(workingDirectory, filePath));
  return values.json
    ? evaluation.listResults(records, loadCatalog).map((result) => JSON.stringify(result))
    : evaluation.createReport(records, loadCatalog);
}
