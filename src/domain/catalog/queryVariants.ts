const ABBREVIATIONS = new Map([
  ['apap', 'acetaminophen'],
  ['asa', 'aspirin'],
  ['hctz', 'hydrochlorothiazide'],
  ['kcl', 'potassium chloride'],
  ['vit', 'vitamin'],
]);

/** Words that people copy from a package along with the name: units, forms, release markers and audiences. */
const QUALIFIERS = new Set(
  [
    'mg mcg ug g gm ml meq iu unit units hr hour day',
    'tab tabs tablet tablets cap caps capsule capsules caplet caplets pill pills softgel softgels gummies chewable',
    'liquid solution suspension syrup drops cream ointment gel patch spray inhaler hfa injection pen',
    'solostar kwikpen flexpen flextouch diskus ellipta dose pack dosepak',
    'oral topical nasal eye ear ophthalmic',
    'er xr xl sr cr la cd dr ec ir odt extended delayed release extra maximum strength',
    'baby infant infants child children childrens kids junior adult generic and with plus for',
  ]
    .join(' ')
    .split(' '),
);

/** These qualify a name that they follow ("losartan potassium"), but at the start they are the name. */
const SALTS = new Set(
  'hcl hydrochloride hbr sodium potassium calcium sulfate succinate tartrate besylate maleate bitartrate'.split(' '),
);

function isQualifier(word: string, index: number): boolean {
  return QUALIFIERS.has(word) || (index > 0 && SALTS.has(word)) || /^\d+$/.test(word);
}

/**
 * Returns the forms of a query to try in turn, most literal first. "vitamin d3 2000iu" gives itself, then the same with
 * one trailing qualifier fewer at each step, and last the words with every qualifier removed.
 */
export function listQueryVariants(typedWords: readonly string[]): string[][] {
  const words = typedWords.flatMap((word) => (ABBREVIATIONS.get(word) ?? word).match(/[a-z]+|\d+/g) ?? []);
  const variants = [[...typedWords], words];
  for (let count = words.length - 1; count > 0 && isQualifier(words[count] ?? '', count); count--) {
    variants.push(words.slice(0, count));
  }
  variants.push(words.filter((word, index) => !isQualifier(word, index)));
  const phrases = new Set(variants.map((variant) => variant.join(' ')));
  return [...phrases].filter((phrase) => phrase !== '').map((phrase) => phrase.split(' '));
}
