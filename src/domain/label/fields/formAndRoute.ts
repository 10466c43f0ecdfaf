import type { CatalogProduct } from '../../catalog/catalogMatch';
import { FORM_DEFAULTS, type MedicationForm, type MedicationRoute } from '../../medication/forms';

/** The first match wins, so "inhalation solution" is an inhaler and "ophthalmic solution" is drops. */
const FORM_PATTERNS: [MedicationForm, RegExp][] = [
  ['tablet', /(?:\b|\d ?mg)(?:tab(?:lets?|s)?|tb|caplets?)\b/i],
  ['capsule', /\b(?:cap(?:sules?|s)?|softgels?)\b/i],
  ['patch', /\bpatch(?:es)?\b/i],
  ['inhaler', /\b(?:inhaler?|inhalation|hfa|puffs?|diskus)\b/i],
  ['injection', /\b(?:inj|inject(?:ion)?|[a-z]{0,6}pens?(?<!open)|syringes?)\b/i],
  ['topical', /\b(?:cream|crm|oint(?:ment)?|gel|lotion)\b/i],
  ['drops', /\b(?:drops?|oph?th(?:almic)?|otic)\b/i],
  ['other', /\b(?:sprays?|suppositor(?:y|ies))\b/i],
  ['liquid', /\b(?:syrup|sol(?:ution|n)?|susp(?:ension)?|liquid|elixir|teaspoon[a-z]*)\b|\d ?ml by mouth/i],
];

const ROUTE_PATTERNS: [MedicationRoute, RegExp][] = [
  ['nasal', /\b(?:nostrils?|nose|(?:intra)?nasal(?:ly)?)\b/i],
  ['inhaled', /\b(?:inhale|inhalation|nebuliz[a-z]+|puffs?)\b/i],
  ['injected', /\b(?:inject|subcutaneous(?:ly)?|intramuscular(?:ly)?|under the skin)\b/i],
  ['oral', /\b(?:mouth|oral(?:ly)?|po|tongue|chew|swallow)\b/i],
  ['eye', /\b(?:(?:in|into|to) (?:[a-z]+ ){0,2}eye(?:s|lids?)?|oph?th(?:almic)?)\b/i],
  ['ear', /\b(?:(?:in|into|to) (?:[a-z]+ ){0,2}ears?|otic)\b/i],
  ['other', /\b(?:rectal(?:ly)?|rectum|vaginal?(?:ly)?)\b/i],
  ['topical', /\b(?:topical(?:ly)?|skin|affected areas?)\b/i],
];

function findFirstMatch<Value>(patterns: [Value, RegExp][], text: string): Value | null {
  return patterns.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

function findSharedValue<Value>(values: Value[]): Value | null {
  return new Set(values).size === 1 ? (values[0] ?? null) : null;
}

/** Prefers what the label prints, then what all of the catalog's matching `products` share. */
export function findFormAndRoute(
  medicationText: string,
  directionsText: string,
  products: readonly CatalogProduct[],
): { form: MedicationForm | null; route: MedicationRoute | null } {
  const printedForm = findFirstMatch(FORM_PATTERNS, medicationText);
  const directedForm = findFirstMatch(FORM_PATTERNS, directionsText);
  // A solution may be drops, a spray or an injection, which only the directions tell.
  const form =
    (printedForm === 'liquid' ? (directedForm ?? printedForm) : (printedForm ?? directedForm)) ??
    findSharedValue(products.map((product) => product.form));
  const route =
    findFirstMatch(ROUTE_PATTERNS, directionsText) ??
    findFirstMatch(ROUTE_PATTERNS, medicationText) ??
    findSharedValue(products.filter((product) => product.form === form).map((product) => product.route)) ??
    // Drops are for the eye, the ear or the mouth, so their form implies no route.
    (form === null || form === 'drops' ? null : FORM_DEFAULTS[form].route);
  return { form, route };
}
