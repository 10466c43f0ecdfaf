import type { CatalogAsset, CatalogRecord } from '../../src/domain/catalog/catalogAsset';
import { INGREDIENT_SEPARATOR } from '../../src/domain/catalog/catalogEntry';
import { encodeProducts } from '../../src/domain/catalog/productEncoding';
import { capitalize } from '../../src/domain/text/phrases';
import { listIngredients, toCatalogProducts, toIngredientKey } from './catalogProducts';
import type { CommonName } from './commonNames';
import { listDrugs, toNameKey, type Drug } from './drugs';
import type { Concept } from './rxnormFile';

interface BuildOptions {
  commonNames: readonly CommonName[];
  isCommonOnly: boolean;
}

interface BuildResult extends Omit<CatalogAsset, 'releaseDate'> {
  /** The common names that the release does not have. */
  missingNames: string[];
}

const MAX_SHOWN_INGREDIENT_COUNT = 4;

/** Full names take precedence over the short names of packs, and earlier drugs over later ones. */
function indexDrugs(drugs: readonly Drug[]): Map<string, Drug> {
  const reversed = [...drugs].reverse();
  return new Map([
    ...reversed.map((drug) => [toNameKey(drug.shortName), drug] as const),
    ...reversed.map((drug) => [toNameKey(drug.name), drug] as const),
  ]);
}

/** Returns the drug's ingredients in label order where the common-name list gives one, else in RxNorm's order. */
function orderIngredients(drug: Drug, commonNamesByKey: ReadonlyMap<string, CommonName>): string[] {
  const ingredients = drug.isBrand ? listIngredients(drug.products) : drug.name.split(INGREDIENT_SEPARATOR);
  const labelOrder = commonNamesByKey.get(toIngredientKey(ingredients))?.name.toLowerCase().split(INGREDIENT_SEPARATOR);
  const getIndex = (name: string): number => labelOrder?.indexOf(name.toLowerCase()) ?? 0;
  return ingredients.sort((first, second) => getIndex(first) - getIndex(second));
}

function listPreciseNames(drug: Drug): string[] {
  if (drug.termType !== 'IN') return [];
  const preciseNames = drug.products.flatMap(({ components }) => components.map(({ preciseName }) => preciseName));
  return [...new Set(preciseNames)].filter((name) => name !== drug.name).sort();
}

function createRecord(drug: Drug, labelName: string, ingredients: string[], commonName?: CommonName): CatalogRecord {
  const synonyms = commonName?.synonyms ?? [];
  const displayName = capitalize(labelName);
  const aliases = [
    ...(commonName?.aliases ?? []),
    ...listPreciseNames(drug).filter((name) => !synonyms.includes(name)),
  ];
  const products = toCatalogProducts(drug.products, {
    displayName,
    ingredients,
    isSingleGeneric: drug.termType === 'IN',
  });
  // A pack of different tablets has no single strength.
  const isMixedPack = drug.termType === 'BPCK' && products.length > 1;
  const offeredProducts = isMixedPack ? products.map((product) => ({ ...product, strength: '' })) : products;
  const shownIngredients = ingredients.length > MAX_SHOWN_INGREDIENT_COUNT ? [] : ingredients;
  return {
    ui: drug.rxcui,
    name: drug.name,
    ...(labelName !== drug.name && { labelName }),
    ...(drug.isBrand && { ingredient: shownIngredients.join(INGREDIENT_SEPARATOR) }),
    ...(aliases.length > 0 && { aliases }),
    ...(synonyms.length > 0 && { synonyms }),
    ...(products.length > 0 && { products: encodeProducts(offeredProducts, displayName) }),
  };
}

/** Without usage figures, the number of products is the best sign that a name is in use. */
function compareUncommonDrugs(first: Drug, second: Drug): number {
  return second.products.length - first.products.length || first.name.length - second.name.length;
}

export function buildCatalog(concepts: readonly Concept[], { commonNames, isCommonOnly }: BuildOptions): BuildResult {
  const drugs = listDrugs(concepts);
  const drugsByKey = indexDrugs(drugs);
  const commonNamesByKey = new Map(commonNames.map((commonName) => [toNameKey(commonName.name), commonName]));
  const commonNamesByDrug = new Map<Drug, CommonName>();
  const missingNames: string[] = [];
  for (const [key, commonName] of commonNamesByKey) {
    const drug = drugsByKey.get(key);
    if (drug) commonNamesByDrug.set(drug, commonName);
    else missingNames.push(commonName.name);
  }

  const uncommonDrugs = isCommonOnly ? [] : drugs.filter((drug) => !commonNamesByDrug.has(drug));
  const records = [...commonNamesByDrug.keys(), ...uncommonDrugs.sort(compareUncommonDrugs)].map((drug) => {
    const ingredients = orderIngredients(drug, commonNamesByKey);
    const brandName = drugsByKey.get(toNameKey(drug.shortName)) === drug ? drug.shortName : drug.name;
    const labelName = drug.isBrand ? brandName : ingredients.join(INGREDIENT_SEPARATOR);
    return createRecord(drug, labelName, ingredients, commonNamesByDrug.get(drug));
  });
  return { commonCount: commonNamesByDrug.size, records, missingNames };
}
