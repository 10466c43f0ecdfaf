import type { MedicationForm, MedicationRoute } from '../medication/forms';

/** One strength and form in which a medication is sold. */
export interface CatalogProduct {
  /** The name to store, with any release marker: "Metformin ER". */
  name: string;
  /** As pharmacy labels print it: "500 mg", "400 mg/5 mL". Empty when the product has none. */
  strength: string;
  form: MedicationForm;
  route: MedicationRoute;
}

export interface CatalogEntry {
  /** The RxNorm concept identifier (RXCUI). */
  catalogId: string;
  name: string;
  kind: 'generic' | 'combination' | 'brand';
  /** For a brand, the name of its ingredient or combination. For an everyday name ("Vitamin D3"), the RxNorm name. */
  ingredientName: string | null;
  products: CatalogProduct[];
}

export interface CatalogMatch extends CatalogEntry {
  /** True when the name matches only after a spelling correction, so it must be presented as a suggestion. */
  isCorrection: boolean;
  /** The other name that the search matched, which explains the result. Absent when it matched the entry's own. */
  matchedAlias?: string;
}

/** Synchronous access to the loaded catalog. */
export interface CatalogIndex {
  /** Returns matches by prefix, word, brand and misspelling, best first. */
  search: (term: string) => CatalogMatch[];
  /** Returns the entry with exactly this name, ignoring case and punctuation. */
  findByName: (name: string) => CatalogEntry | null;
}
