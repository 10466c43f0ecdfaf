import type { MedicationForm, MedicationRoute } from '../../src/domain/medication/forms';

/** In each table the first matching pattern wins. */
const ROUTE_PATTERNS: [RegExp, MedicationRoute][] = [
  [/Irrigation|Vaginal|Rectal|Urethral|Intra|Mucous|Mouthwash|Toothpaste/, 'other'],
  [/Ophthalmic/, 'eye'],
  [/Otic/, 'ear'],
  [/Nasal/, 'nasal'],
  [/Inhal/, 'inhaled'],
  [/Inject|Syringe|Cartridge/, 'injected'],
  [/Topical|Transdermal|Medicated|Powder Spray/, 'topical'],
  [/Oral|Tablet|Sublingual|Buccal|Chewing|Extended Release Suspension/, 'oral'],
];

const FORM_PATTERNS: [RegExp, MedicationForm][] = [
  [/Tablet/, 'tablet'],
  [/Capsule/, 'capsule'],
  [/Inject|Syringe|Cartridge/, 'injection'],
  [/Inhaler|Inhalation (Spray|Powder)/, 'inhaler'],
  [/Transdermal System|Patch/, 'patch'],
  [/(Ophthalmic|Otic|Nasal) (Solution|Suspension)/, 'drops'],
  [/Cream|Ointment|Lotion|(?<!Oral) Gel|^Topical|Shampoo/, 'topical'],
  [/^(Oral|Inhalation|Extended Release) (Solution|Suspension)|Mouthwash/, 'liquid'],
];

const MARKER_PATTERNS: [RegExp, string][] = [
  [/Extended Release/, 'ER'],
  [/Delayed Release/, 'DR'],
  [/Disintegrating/, 'ODT'],
  [/Chewable/, 'chewable'],
  [/Sublingual/, 'sublingual'],
  [/Suppository/, 'suppository'],
];

function findFirstMatch<Value>(patterns: readonly [RegExp, Value][], doseForm: string): Value | undefined {
  return patterns.find(([pattern]) => pattern.test(doseForm))?.[1];
}

export function getRoute(doseForm: string): MedicationRoute {
  return findFirstMatch(ROUTE_PATTERNS, doseForm) ?? 'other';
}

export function getForm(doseForm: string): MedicationForm {
  return findFirstMatch(FORM_PATTERNS, doseForm) ?? 'other';
}

/** Returns the word that labels print after the name for this dose form, or an empty string. */
export function getMarker(doseForm: string): string {
  return findFirstMatch(MARKER_PATTERNS, doseForm) ?? '';
}
