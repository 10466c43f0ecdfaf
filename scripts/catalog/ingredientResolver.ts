export interface ResolvedSubstance {
  /** The name of the RxNorm ingredient concept. */
  ingredient: string;
  /** The substance without leading qualifiers such as "Once-Daily": "diclofenac epolamine". */
  preciseName: string;
}

/** Ingredients in their own right that, inside a longer name, are only the counter-ion of a salt. */
const COUNTER_IONS = new Set(
  'aluminum ammonium calcium chromium copper iron lithium magnesium potassium silver sodium zinc'.split(' '),
);

/** RXNCONSO.RRF has no relationships, so substances that do not contain their ingredient's name are listed. */
const IRREGULAR_INGREDIENTS = new Map([
  ['azelaic acid', 'azelate'],
  ['divalproex sodium', 'valproate'],
  ['fenofibric acid', 'fenofibrate'],
  ['glycopyrrolate', 'glycopyrronium'],
  ['onabotulinumtoxina', 'botulinum toxin type a'],
  ['picosulfate sodium', 'picosulfurate'],
  ['ursodiol', 'ursodeoxycholate'],
]);

/** Words that RxNorm puts before a substance to tell two similar products apart. */
const QUALIFIERS = [
  'Abuse-Deterrent|Atrial Fibrillation|Augmented|Emollient|Microencapsulated|Micronized|Niacinamide|Once-Daily|PMDD',
  'Preservative-Free|Sensor|Soft Gelatin|Sprinkle|Sugar-Free|Twice-Daily',
];
const QUALIFIER_PATTERN = new RegExp(`^(?:(?:${QUALIFIERS.join('|')}) )+`);
const BIOSIMILAR_SUFFIX_PATTERN = /-[a-z]{4}$/;

/** Returns the leading words of `text`, longest first: "a b c", "a b", "a". */
function listLeadingPhrases(text: string): string[] {
  const words = text.split(' ');
  return words.map((_, droppedCount) =>
    words
      .slice(0, words.length - droppedCount)
      .join(' ')
      .replace(/,$/, ''),
  );
}

/** Returns a function that maps a substance to one of `ingredientNames`, or to itself when none fits. */
export function createIngredientResolver(ingredientNames: readonly string[]): (substance: string) => ResolvedSubstance {
  const namesByKey = new Map(ingredientNames.map((name) => [name.toLowerCase(), name]));

  return (substance) => {
    const preciseName = substance.replace(QUALIFIER_PATTERN, '');
    const key = preciseName.toLowerCase();
    const baseKey = key.replace(BIOSIMILAR_SUFFIX_PATTERN, '');
    const candidates = [
      key,
      IRREGULAR_INGREDIENTS.get(key) ?? key,
      key.replace(/ic acid$/, 'ate'),
      `${baseKey}, human`,
      ...listLeadingPhrases(baseKey).filter((phrase) => !COUNTER_IONS.has(phrase)),
      baseKey.replace(/^(sodium|potassium|calcium) /, ''),
    ];
    const ingredient = candidates.map((candidate) => namesByKey.get(candidate)).find(Boolean);
    return { ingredient: ingredient ?? preciseName, preciseName };
  };
}
