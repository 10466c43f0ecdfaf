import type { CatalogIndex } from '../../src/domain/catalog/catalogMatch';
import { createCatalogIndex } from '../../src/domain/catalog/createCatalogIndex';
import type { MedicationCatalog } from '../../src/services/medicationCatalog';
import { FIXED_CATALOG_ASSET } from './fixedCatalogAsset';

interface FixedCatalogOptions {
  getDelayMs: () => number;
  isFailing: () => boolean;
}

/** A catalog of a few medications. Both options are read on every call. */
export function createFixedCatalog({ getDelayMs, isFailing }: FixedCatalogOptions): MedicationCatalog {
  const index = createCatalogIndex(FIXED_CATALOG_ASSET);

  async function loadIndex(): Promise<CatalogIndex> {
    const delayMs = getDelayMs();
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (isFailing()) throw new Error('Simulated catalog failure');
    return index;
  }

  return {
    loadIndex,
    search: async (term) => (await loadIndex()).search(term),
    getReleaseDate: () => loadIndex().then(() => FIXED_CATALOG_ASSET.releaseDate),
  };
}
