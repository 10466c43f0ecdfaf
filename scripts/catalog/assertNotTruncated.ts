import { readFile } from 'node:fs/promises';
import { parseCatalogAsset } from '../../src/domain/catalog/catalogAsset';
import type { Concept } from './rxnormFile';

/** A new release drops only a few of the common names. */
const MIN_RETAINED_SHARE = 0.95;
/** A smaller input is an extract, which may end anywhere. */
const MIN_RELEASE_CONCEPT_COUNT = 1000;
/** Rows are sorted by RXCUI, and new concepts get higher ones. Each release since October 2026 reaches this one. */
const MIN_LAST_RXCUI = 2_750_000;

/** Returns 0 when `path` holds no valid asset, since then there is nothing to protect. */
async function readCommonCount(path: string): Promise<number> {
  try {
    return parseCatalogAsset(JSON.parse(await readFile(path, 'utf8'))).commonCount;
  } catch {
    return 0;
  }
}

/** An input that was cut off at a line break is well-formed, so only its content gives it away. */
export async function assertNotTruncated(
  concepts: readonly Concept[],
  commonCount: number,
  outputPath: string,
): Promise<void> {
  const lastRxcui = concepts.reduce((highest, { rxcui }) => Math.max(highest, Number(rxcui)), 0);
  if (concepts.length >= MIN_RELEASE_CONCEPT_COUNT && lastRxcui < MIN_LAST_RXCUI) {
    throw new Error(
      `The input ends at RXCUI ${lastRxcui}, below ${MIN_LAST_RXCUI}, so it is truncated or older than October 2026.`,
    );
  }
  const previousCount = await readCommonCount(outputPath);
  if (commonCount < previousCount * MIN_RETAINED_SHARE) {
    throw new Error(
      `The input has ${commonCount} common names and ${outputPath} has ${previousCount}, so the input looks ` +
        'truncated. If it is complete, delete that file and build again.',
    );
  }
}
