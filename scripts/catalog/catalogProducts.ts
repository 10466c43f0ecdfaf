import { INGREDIENT_SEPARATOR } from '../../src/domain/catalog/catalogEntry';
import type { CatalogProduct } from '../../src/domain/catalog/catalogMatch';
import { MEDICATION_FORMS } from '../../src/domain/medication/forms';
import { capitalize } from '../../src/domain/text/phrases';
import { getForm, getMarker, getRoute } from './doseForm';
import type { ResolvedSubstance } from './ingredientResolver';
import { formatLabelStrength } from './labelStrength';
import type { Component, ParsedProduct } from './productName';

export interface ResolvedProduct extends ParsedProduct {
  components: (Component & ResolvedSubstance)[];
}

/** The hydrochloride, or a biosimilar's suffix, does not count as a second salt beside the plain ingredient. */
const DEFAULT_SALT_PATTERN = /( hydrochloride|-[a-z]{4})$/;
const EXTENDED_RELEASE_NAME = /\b(ER|XR|XL|SR|CR|LA|CD)\b/;

/** Returns a key that is the same for any order of the ingredients. */
export function toIngredientKey(ingredients: readonly string[]): string {
  return [...new Set(ingredients.map((name) => name.toLowerCase()))].sort().join(INGREDIENT_SEPARATOR);
}

export function listIngredients(products: readonly ResolvedProduct[]): string[] {
  return [...new Set(products.flatMap(({ components }) => components.map(({ ingredient }) => ingredient)))];
}

/** Returns '' unless the product has exactly one component for each of `ingredients`. */
function formatOrderedStrength(product: ResolvedProduct, ingredients: readonly string[]): string {
  const { components } = product;
  // Labels give the total of mixed amphetamine salts.
  if (
    components[0] &&
    components.every(({ ingredient, unit }) => ingredient.endsWith('amphetamine') && unit === 'MG')
  ) {
    const amount = components.reduce((total, component) => total + component.amount, 0);
    return formatLabelStrength({ ...product, components: [{ ...components[0], amount }] });
  }
  const ordered = ingredients.map((name) => components.find(({ ingredient }) => ingredient === name));
  if (ordered.length !== components.length || !ordered.every((component) => component !== undefined)) return '';
  return formatLabelStrength({ ...product, components: ordered });
}

function getPreciseName(product: ResolvedProduct): string {
  return product.components[0]?.preciseName ?? '';
}

function getReleaseHours({ doseForm, quantity }: ResolvedProduct): number | null {
  return getMarker(doseForm) === 'ER' && quantity?.unit === 'HR' ? quantity.amount : null;
}

/** A salt is named where it tells products of one route apart (metoprolol) or is the drug's usual name (ursodiol). */
function isSaltNamed(product: ResolvedProduct, siblings: readonly ResolvedProduct[], displayName: string): boolean {
  const preciseName = capitalize(getPreciseName(product));
  const isOwnName = !preciseName.startsWith(displayName) && !preciseName.endsWith('ic acid');
  const salts = new Set(siblings.map((sibling) => getPreciseName(sibling).replace(DEFAULT_SALT_PATTERN, '')));
  return isOwnName || salts.size > 1 || preciseName.endsWith('mononitrate');
}

function formatProductName(product: ResolvedProduct, siblings: readonly ResolvedProduct[], entry: EntryNames): string {
  const hasSalt = entry.isSingleGeneric && isSaltNamed(product, siblings, entry.displayName);
  const name = hasSalt ? capitalize(getPreciseName(product)) : entry.displayName;
  const marker = getMarker(product.doseForm);
  const isMarkerInName = marker === 'ER' ? EXTENDED_RELEASE_NAME.test(name) : name.split(' ').includes(marker);
  const hours = getReleaseHours(product);
  const hasSeveralDurations = hours !== null && siblings.some((other) => (getReleaseHours(other) ?? hours) !== hours);
  return [name, isMarkerInName ? '' : marker, hasSeveralDurations ? `(${hours} hour)` : ''].filter(Boolean).join(' ');
}

function compareProducts(first: ResolvedProduct, second: ResolvedProduct): number {
  return (
    MEDICATION_FORMS.indexOf(getForm(first.doseForm)) - MEDICATION_FORMS.indexOf(getForm(second.doseForm)) ||
    getMarker(first.doseForm).localeCompare(getMarker(second.doseForm), 'en') ||
    (first.components[0]?.amount ?? 0) - (second.components[0]?.amount ?? 0) ||
    (first.components[1]?.amount ?? 0) - (second.components[1]?.amount ?? 0)
  );
}

interface EntryNames {
  displayName: string;
  /** In the order in which the entry displays them. */
  ingredients: readonly string[];
  isSingleGeneric: boolean;
}

/** Returns the products of one entry, ordered by form, release marker and strength. */
export function toCatalogProducts(products: readonly ResolvedProduct[], entry: EntryNames): CatalogProduct[] {
  return [...products].sort(compareProducts).map((product) => {
    const route = getRoute(product.doseForm);
    const siblings = products.filter(({ doseForm }) => getRoute(doseForm) === route);
    return {
      name: formatProductName(product, siblings, entry),
      strength: formatOrderedStrength(product, entry.ingredients),
      form: getForm(product.doseForm),
      route,
    };
  });
}
