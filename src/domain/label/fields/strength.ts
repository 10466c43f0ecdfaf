const NUMBER = String.raw`(?:\d{1,3},\d{3}|\d{1,6}(?:\.\d{1,4})?|\.\d{1,4})`;
const UNIT = String.raw`(?:(?:mcg|mg|meq|gm|gr|g|units?|unt|iu|u|µg)(?![a-z])|(?:mcg|mg)(?=tab|cap|[edsx][rl])|%)`;
const DENOMINATOR = String.raw`(?: ?(?:/|per) ?(?:${NUMBER} ?)?(?:ml|gm?|hr?|act|actuation|spray|dose|inh)(?![a-z]))?`;
const STRENGTH = new RegExp(`(?:${NUMBER} ?${UNIT}? ?[-/] ?){0,3}${NUMBER} ?${UNIT}${DENOMINATOR}`, 'i');
/** Some pharmacies print a combination's strength with no unit: "5-325 TAB". */
const UNITLESS_STRENGTH = /(?<=[a-z] )\d{1,3}(?:\.\d{1,2})?[-/]\d{1,3}(?:\.\d{1,2})?(?= (?:t|cap|m$)|$)/i;
/** A number whose unit is garbled or cut: "20Nc", "75 MC". */
const DAMAGED_STRENGTH = /(?<=[a-z] )(\d{1,4}(?:\.\d{1,3})?)(?: ?[mn][a-z0-9]{0,2}(?![a-z])|$)/i;

/** Grams after one of these are the size of the package. */
const PACKAGED_FORM = /\b(?:hfa|inh|cream|crm|oint|gel|powder)/i;

const UNIT_SPELLINGS: Record<string, string> = {
  ml: 'mL',
  meq: 'mEq',
  gm: 'g',
  iu: 'IU',
  u: 'units',
  unt: 'units',
  µg: 'mcg',
};
const MILLIGRAMS_PER_UNIT: Record<string, number> = { mcg: 0.001, g: 1000, gr: 60, '%': 10 };

export interface PrintedStrength {
  value: string;
  startIndex: number;
  endIndex: number;
}

/** Replaces letters that stand for digits directly before a unit, as in "5OOMG". The length is unchanged. */
function restoreDigits(text: string): string {
  return text.replace(/\b[\dIlS][\dO.]{0,5}(?= ?(?:MG|MCG|mg|mcg)\b)/g, (number) =>
    number.length === 1 ? number : number.replace(/O/g, '0').replace(/[Il]/, '1').replace('S', '5'),
  );
}

function formatPrintedStrength(text: string): string {
  return text
    .toLowerCase()
    .replace(/ ?per ?/, '/')
    .replace(/ /g, '')
    .replace(/(^|\D)\./g, '$10.')
    .replace(/[a-zµ]+/g, (unit) => UNIT_SPELLINGS[unit] ?? unit)
    .replace(/(\d)([a-z])/gi, '$1 $2');
}

function createPrintedStrength(match: RegExpExecArray, value: string): PrintedStrength {
  return { value, startIndex: match.index, endIndex: match.index + match[0].length };
}

export function findStrength(text: string): PrintedStrength | null {
  const match = STRENGTH.exec(restoreDigits(text)) ?? UNITLESS_STRENGTH.exec(text);
  if (!match) return null;
  const value = formatPrintedStrength(match[0]);
  const isPackageSize = value.endsWith(' g') && PACKAGED_FORM.test(text.slice(0, match.index));
  return isPackageSize ? null : createPrintedStrength(match, value);
}

/** Returns a number that stands where a strength would, with `value` holding the number alone. */
export function findDamagedStrength(text: string): PrintedStrength | null {
  const match = DAMAGED_STRENGTH.exec(text);
  return match && createPrintedStrength(match, match[1] ?? '');
}

/** Returns the amounts in milligrams (per mL for a concentration), in ascending order. */
function listAmounts(strength: string): number[] {
  const text = strength.toLowerCase().replace(/,/g, '');
  const volume = /\/([\d.]*) ?ml$/.exec(text);
  const parts = [...text.slice(0, volume?.index).matchAll(/([\d.]+) ?([a-z%]*)/g)];
  const lastUnit = parts.at(-1)?.[2] ?? '';
  return parts
    .map(([, amount, unit = '']) => Number(amount) * (MILLIGRAMS_PER_UNIT[unit || lastUnit] ?? 1))
    .map((milligrams) => milligrams / (Number(volume?.[1]) || 1))
    .sort((first, second) => first - second);
}

/** Compares across notations: "0.05 mg" equals "50 mcg". `listedStrength` may give two, as in "25 mcg (1000 units)". */
export function matchesListedStrength(strength: string, listedStrength: string): boolean {
  const amounts = listAmounts(strength);
  // The catalog rounds concentrations, such as 2.5 mg/3 mL to 0.83 mg/mL.
  const tolerance = /ml|%/i.test(strength) ? 0.005 : 1e-9;
  return listedStrength.split(/ \(|\)/).some((notation) => {
    const listedAmounts = listAmounts(notation);
    return (
      listedAmounts.length === amounts.length &&
      listedAmounts.every((listed, index) => Math.abs(listed - (amounts[index] ?? 0)) <= listed * tolerance)
    );
  });
}
