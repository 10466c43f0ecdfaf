import type { DirectionsUnit } from '../parsedDirections';
import type { Dose } from './phrase';

const UNIT_SPELLINGS: [DirectionsUnit, string][] = [
  ['tablet', 'tablet tablets tab tabs tb tblt caplet caplets'],
  ['capsule', 'capsule capsules cap caps softgel softgels gelcap gelcaps'],
  ['mL', 'ml mls milliliter milliliters millilitre millilitres cc ccs'],
  ['mg', 'mg mgs milligram milligrams'],
  ['mcg', 'mcg mcgs ug microgram micrograms'],
  ['g', 'g gm gms gram grams'],
  ['oz', 'oz ounce ounces'],
  ['unit', 'unit units u iu'],
  ['puff', 'puff puffs'],
  ['inhalation', 'inhalation inhalations actuation actuations'],
  ['drop', 'drop drops gtt gtts'],
  ['spray', 'spray sprays squirt squirts'],
  ['patch', 'patch patches'],
  ['suppository', 'suppository suppositories supp supps'],
  ['vial', 'vial vials ampule ampules ampoule nebule nebules respule respules'],
  ['application', 'application applications app appl applic applicator applicatorful applicatorfuls'],
  ['teaspoon', 'teaspoon teaspoons teaspoonful teaspoonfuls teaspoonsful teaspoonfull tsp tsps'],
  ['tablespoon', 'tablespoon tablespoons tablespoonful tablespoonfuls tablespoonsful tbsp'],
  ['injection', 'injection injections shot shots pen pens syringe syringes'],
  ['gummy', 'gummy gummies'],
  ['lozenge', 'lozenge lozenges troche troches'],
  ['packet', 'packet packets sachet sachets'],
  ['dose', 'dose doses'],
  ['other', 'scoop scoops capful capfuls pump pumps film films strip strips meq click clicks ring'],
];

export const UNITS_BY_WORD: ReadonlyMap<string, DirectionsUnit> = new Map(
  UNIT_SPELLINGS.flatMap(([unit, words]) => words.split(' ').map((word) => [word, unit] as const)),
);

export const MILLILITERS_PER_UNIT: Partial<Record<DirectionsUnit, number>> = { mL: 1, teaspoon: 5, tablespoon: 15 };

/** A larger count of tablets or capsules is a dispensed quantity, or a fraction that lost its slash ("12" for 1/2). */
const MAX_PILLS_PER_DOSE = 10;

export function isPillUnit(unit: DirectionsUnit | null): boolean {
  return unit === 'tablet' || unit === 'capsule';
}

export function isTooManyPills({ amount, unit }: Dose): boolean {
  return isPillUnit(unit) && amount.min > MAX_PILLS_PER_DOSE;
}

/** Returns true for a unit that measures the active ingredient, not the product. */
export function isStrengthUnit(unit: DirectionsUnit | null): boolean {
  return unit === 'mg' || unit === 'mcg' || unit === 'g' || unit === 'unit';
}
