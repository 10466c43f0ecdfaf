import { INGREDIENT_SEPARATOR } from '../../src/domain/catalog/catalogEntry';
import { listIngredients, toIngredientKey, type ResolvedProduct } from './catalogProducts';
import { createIngredientResolver } from './ingredientResolver';
import { parsePackName, parseProductName, type ParsedProduct } from './productName';
import type { Concept } from './rxnormFile';

/** A name that the user can search for, with the products sold under it. */
export interface Drug extends Concept {
  isBrand: boolean;
  /** `name` without a pack's day count ("Sprintec" for "Sprintec 28 Day") or a brand's reformulation date. */
  shortName: string;
  products: ResolvedProduct[];
}

type ProductResolver = (product: ParsedProduct) => ResolvedProduct;

const DAY_COUNT_PATTERN = / (\d+[ -]Day|21|28)( Pack)?$/i;
const REFORMULATION_PATTERN = / Reformulated \w+ \d{4}$/;

export function toNameKey(name: string): string {
  return toIngredientKey(name.split(INGREDIENT_SEPARATOR));
}

function createProductResolver(concepts: readonly Concept[]): ProductResolver {
  const ingredientNames = concepts.filter(({ termType }) => termType === 'IN').map(({ name }) => name);
  const resolveSubstance = createIngredientResolver(ingredientNames);
  return (product) => ({
    ...product,
    components: product.components.map((component) => ({ ...component, ...resolveSubstance(component.substance) })),
  });
}

function listPacks(concepts: readonly Concept[], resolveProduct: ProductResolver): Drug[] {
  return concepts.flatMap((concept) => {
    const pack = concept.termType === 'BPCK' ? parsePackName(concept.name) : null;
    if (!pack) return [];
    return {
      ...concept,
      name: pack.name,
      shortName: pack.name.replace(DAY_COUNT_PATTERN, ''),
      isBrand: true,
      products: pack.products.map(resolveProduct),
    };
  });
}

/** Returns ingredients, combinations and brands, then packs, each in the order of its RXCUI. */
export function listDrugs(unsortedConcepts: readonly Concept[]): Drug[] {
  const concepts = [...unsortedConcepts].sort((first, second) => Number(first.rxcui) - Number(second.rxcui));
  const resolveProduct = createProductResolver(concepts);
  const drugs = concepts
    .filter(({ termType }) => ['IN', 'MIN', 'BN'].includes(termType))
    .map((concept): Drug => ({
      ...concept,
      isBrand: concept.termType === 'BN',
      shortName: concept.name.replace(REFORMULATION_PATTERN, ''),
      products: [],
    }));
  const genericsByKey = new Map(drugs.filter((drug) => !drug.isBrand).map((drug) => [toNameKey(drug.name), drug]));
  const brandsByKey = new Map(drugs.filter((drug) => drug.isBrand).map((drug) => [toNameKey(drug.name), drug]));

  const products = concepts
    .filter(({ termType }) => termType === 'SCD' || termType === 'SBD')
    .flatMap(({ name }) => parseProductName(name) ?? [])
    .map(resolveProduct);
  for (const product of products) {
    genericsByKey.get(toIngredientKey(listIngredients([product])))?.products.push(product);
    if (product.brandName !== null) brandsByKey.get(toNameKey(product.brandName))?.products.push(product);
  }
  const packs = listPacks(concepts, resolveProduct).filter(({ name }) => !brandsByKey.has(toNameKey(name)));
  return [...drugs, ...packs];
}
