import { parseCatalogAsset } from '../domain/catalog/catalogAsset';
import type { CatalogIndex } from '../domain/catalog/catalogMatch';
import { createCatalogIndex } from '../domain/catalog/createCatalogIndex';
import type { MedicationCatalog } from './medicationCatalog';

/** Calls `loadAsset` on first use. A failure is not cached, so the next call loads again. */
export function createMedicationCatalog(loadAsset: () => unknown): MedicationCatalog {
  let index: CatalogIndex | undefined;

  async function loadIndex(): Promise<CatalogIndex> {
    if (index) return index;
    const asset = await loadAsset();
    index ??= createCatalogIndex(asset);
    return index;
  }

  return {
    loadIndex,
    search: async (term) => (await loadIndex()).search(term),
    getReleaseDate: async () => parseCatalogAsset(await loadAsset()).releaseDate,
  };
}
