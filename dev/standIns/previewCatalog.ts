import { createMedicationCatalog } from '../../src/services/createMedicationCatalog';
import type { MedicationCatalog } from '../../src/services/medicationCatalog';
import bundledAsset from '../../assets/catalog/rxnorm-names.json';
import type { SettingsStore } from '../settings';
import { createFixedCatalog } from './fixedCatalog';

const SLOW_CATALOG_DELAY_MS = 3000;

/** Answers from the bundled catalog, or from the small fixed one while it is selected, slow or failing. */
export function createPreviewCatalog({ getSettings, hasFailure }: SettingsStore): MedicationCatalog {
  const bundledCatalog = createMedicationCatalog(() => bundledAsset);
  const fixedCatalog = createFixedCatalog({
    getDelayMs: () => (hasFailure('slowCatalog') ? SLOW_CATALOG_DELAY_MS : 0),
    isFailing: () => hasFailure('catalog'),
  });

  function selectCatalog(): MedicationCatalog {
    const isFixed = getSettings().catalog === 'fixed' || hasFailure('catalog') || hasFailure('slowCatalog');
    return isFixed ? fixedCatalog : bundledCatalog;
  }

  return {
    search: (term) => selectCatalog().search(term),
    loadIndex: () => selectCatalog().loadIndex(),
    getReleaseDate: () => selectCatalog().getReleaseDate(),
  };
}
