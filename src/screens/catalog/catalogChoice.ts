import type { CatalogEntry, CatalogMatch, CatalogProduct } from '../../domain/catalog/catalogMatch';
import { FORM_LABELS, ROUTE_LABELS } from '../../domain/medication/forms';
import type { MedicationDetails } from '../../domain/medication/medication';

/** The fields that a catalog result fills. It has a strength, form and route only when a product was picked. */
export type CatalogChoice = Pick<MedicationDetails, 'name' | 'catalogId'> &
  Partial<Pick<MedicationDetails, 'strength' | 'form' | 'route'>>;

interface ProductGroup {
  title: string;
  products: CatalogProduct[];
}

export function createCatalogChoice({ name, catalogId }: CatalogEntry, product?: CatalogProduct): CatalogChoice {
  return { name, catalogId, ...product };
}

export function describeEntry({ kind, ingredientName, catalogId, matchedAlias }: CatalogMatch): string {
  const identifier = `RxNorm ${catalogId}`;
  if (matchedAlias !== undefined) return `Found as “${matchedAlias}” · ${identifier}`;
  if (ingredientName === null) return `${kind === 'combination' ? 'Combination' : 'Generic'} · ${identifier}`;
  return `${kind === 'brand' ? `Brand of ${ingredientName.toLowerCase()}` : ingredientName} · ${identifier}`;
}

/** Groups the products that differ only in strength. */
export function groupProducts(entry: CatalogEntry): ProductGroup[] {
  const productsByTitle = new Map<string, CatalogProduct[]>();
  for (const product of entry.products) {
    const { name, form, route } = product;
    const titleParts = [name !== entry.name && name, FORM_LABELS[form], route !== 'other' && ROUTE_LABELS[route]];
    const title = titleParts.filter(Boolean).join(' · ');
    productsByTitle.set(title, [...(productsByTitle.get(title) ?? []), product]);
  }
  return [...productsByTitle].map(([title, products]) => ({ title, products }));
}
