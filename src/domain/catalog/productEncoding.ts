import type { MedicationForm, MedicationRoute } from '../medication/forms';
import type { CatalogProduct } from './catalogMatch';

/** Stands for the entry's name inside a product name, so that one encoding serves the name and its synonyms. */
const ENTRY_NAME = '~';

/** Returns one line per name, form and route, such as `~ ER|tablet|oral|500 mg;750 mg`. */
export function encodeProducts(products: readonly CatalogProduct[], entryName: string): string {
  const strengthsByGroup = new Map<string, Set<string>>();
  for (const { name, form, route, strength } of products) {
    const group = [name.replace(entryName, ENTRY_NAME), form, route].join('|');
    strengthsByGroup.set(group, (strengthsByGroup.get(group) ?? new Set<string>()).add(strength));
  }
  return [...strengthsByGroup].map(([group, strengths]) => `${group}|${[...strengths].join(';')}`).join('\n');
}

export function decodeProducts(encoded: string, entryName: string): CatalogProduct[] {
  return encoded.split('\n').flatMap((line) => {
    const [nameTemplate, form, route, strengths] = line.split('|') as [string, MedicationForm, MedicationRoute, string];
    const name = nameTemplate.replace(ENTRY_NAME, entryName);
    return strengths.split(';').map((strength) => ({ name, strength, form, route }));
  });
}
