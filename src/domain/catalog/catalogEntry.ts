import { capitalize } from '../text/phrases';
import type { CatalogRecord } from './catalogAsset';
import type { CatalogEntry } from './catalogMatch';
import { decodeProducts } from './productEncoding';

export const INGREDIENT_SEPARATOR = ' / ';

function getDisplayName(record: CatalogRecord): string {
  return capitalize(record.labelName ?? record.name);
}

function getKind(record: CatalogRecord): CatalogEntry['kind'] {
  if (record.ingredient !== undefined) return 'brand';
  return record.name.includes(INGREDIENT_SEPARATOR) ? 'combination' : 'generic';
}

/** When `matchedName` is a synonym, the entry takes that name and shows the RxNorm name as its ingredient. */
export function createCatalogEntry(record: CatalogRecord, matchedName: string): CatalogEntry {
  const isSynonym = record.synonyms?.includes(matchedName) ?? false;
  const name = isSynonym ? capitalize(matchedName) : getDisplayName(record);
  const ingredient = record.ingredient ?? (isSynonym ? getDisplayName(record) : '');
  return {
    catalogId: record.ui,
    name,
    kind: getKind(record),
    ingredientName: ingredient === '' ? null : capitalize(ingredient),
    products: record.products === undefined ? [] : decodeProducts(record.products, name),
  };
}
