import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { parseArgs } from 'node:util';
import type { CatalogAsset } from '../../src/domain/catalog/catalogAsset';
import { isCalendarDate } from '../../src/domain/time/calendarDate';
import { assertNotTruncated } from './assertNotTruncated';
import { buildCatalog } from './buildCatalog';
import type { CommonName } from './commonNames';
import { downloadRelease, type Release } from './downloadRelease';
import { parseConcepts } from './rxnormFile';

const RELEASE_URL = 'https://download.nlm.nih.gov/rxnorm/RxNorm_full_prescribe_current.zip';
const ASSET_PATH = join(__dirname, '../../assets/catalog/rxnorm-names.json');

const MAX_LISTED_NAME_COUNT = 20;

const USAGE = `Usage: npm run catalog:build -- [options]

  --input FILE         read this RXNCONSO.RRF instead of downloading the current release
  --url URL            download the release archive from this address
  --output FILE        write here instead of assets/catalog/rxnorm-names.json
  --release-date DATE  the date of the release, as YYYY-MM-DD
  --common-only        keep only the names in scripts/catalog/commonNames.txt`;

const OPTIONS = {
  input: { type: 'string' },
  url: { type: 'string', default: RELEASE_URL },
  output: { type: 'string', default: ASSET_PATH },
  'release-date': { type: 'string' },
  'common-only': { type: 'boolean', default: false },
  help: { type: 'boolean', default: false },
} as const;

/** One record a line keeps the diff of a rebuilt asset readable. */
function serializeAsset({ releaseDate, commonCount, records }: CatalogAsset): string {
  const lines = records.map((record) => JSON.stringify(record)).join(',\n');
  return `{"releaseDate":${JSON.stringify(releaseDate)},"commonCount":${commonCount},"records":[\n${lines}\n]}\n`;
}

async function writeFileAtomically(path: string, content: string): Promise<void> {
  const temporaryPath = `${path}.${process.pid}.tmp`;
  await mkdir(dirname(path), { recursive: true });
  try {
    await writeFile(temporaryPath, content);
    await rename(temporaryPath, path);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

/** Builds the asset as the command-line `args` ask. The output file changes only when every step succeeded. */
export async function runBuild(
  args: string[],
  commonNames: readonly CommonName[],
  log: (message: string) => void,
): Promise<void> {
  const { values } = parseArgs({ args, options: OPTIONS });
  const { input, url, output, 'release-date': givenDate, 'common-only': isCommonOnly } = values;
  if (values.help) {
    log(USAGE);
    return;
  }
  if (givenDate !== undefined && !isCalendarDate(givenDate)) {
    throw new Error(`--release-date must be a date as YYYY-MM-DD, got "${givenDate}".`);
  }

  const release: Release =
    input === undefined ? await downloadRelease(url, log) : { bytes: await readFile(input), releaseDate: null };
  const concepts = parseConcepts(new TextDecoder().decode(release.bytes));
  const { missingNames, ...catalog } = buildCatalog(concepts, { commonNames, isCommonOnly });
  if (catalog.records.length === 0) throw new Error('The input has no ingredient or brand names.');
  await assertNotTruncated(concepts, catalog.commonCount, output);
  if (missingNames.length > 0) {
    const examples = missingNames.slice(0, MAX_LISTED_NAME_COUNT).join('; ');
    const message = `The input lacks ${missingNames.length} of the names in commonNames.txt: ${examples}`;
    if (isCommonOnly) throw new Error(message);
    log(message);
  }

  const releaseDate = givenDate ?? release.releaseDate;
  await writeFileAtomically(output, serializeAsset({ releaseDate, ...catalog }));
  log(`Wrote ${catalog.records.length} names to ${output} (release date: ${releaseDate ?? 'unknown'})`);
}
