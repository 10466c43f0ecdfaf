import { NO_BREAK_SPACE } from '../text/phrases';

const UNIT_PLURALS = {
  tablet: 'tablets',
  capsule: 'capsules',
  mL: 'mL',
  drop: 'drops',
  puff: 'puffs',
  spray: 'sprays',
  patch: 'patches',
  injection: 'injections',
  unit: 'units',
  application: 'applications',
  teaspoon: 'teaspoons',
  tablespoon: 'tablespoons',
  mg: 'mg',
  mcg: 'mcg',
  g: 'g',
  oz: 'oz',
  gummy: 'gummies',
  lozenge: 'lozenges',
  packet: 'packets',
  suppository: 'suppositories',
  vial: 'vials',
  dose: 'doses',
};

export type DoseUnit = keyof typeof UNIT_PLURALS;
export const DOSE_UNITS = Object.keys(UNIT_PLURALS) as DoseUnit[];

export const MAX_DOSE_QUANTITY = 100;

/** Syringes and scales are marked in decimals, so these units are never written as fractions. */
const DECIMAL_UNITS: ReadonlySet<DoseUnit> = new Set(['mL', 'mg', 'mcg', 'g', 'unit']);
const FRACTION_GLYPHS: Partial<Record<number, string>> = { 0.25: '¼', 0.5: '½', 0.75: '¾' };

/** Removes the floating-point error of sums, keeping three decimals. */
export function roundQuantity(quantity: number): number {
  return Math.round(quantity * 1000) / 1000;
}

/** Returns the number alone: "½", "1½" or "0.5", never ".5" or "1.0". */
export function formatAmount(quantity: number, unit: DoseUnit): string {
  const roundedQuantity = roundQuantity(quantity);
  const glyph = DECIMAL_UNITS.has(unit) ? undefined : FRACTION_GLYPHS[roundedQuantity % 1];
  return glyph === undefined ? String(roundedQuantity) : `${Math.floor(roundedQuantity) || ''}${glyph}`;
}

export function getUnitLabel(unit: DoseUnit, quantity: number): string {
  return quantity > 0 && quantity <= 1 ? unit : UNIT_PLURALS[unit];
}

/** Returns "½ tablet" or "5 mL", joined by a no-break space. */
export function formatQuantity(quantity: number, unit: DoseUnit): string {
  return `${formatAmount(quantity, unit)}${NO_BREAK_SPACE}${getUnitLabel(unit, quantity)}`;
}

/** Joins each number in a strength to its unit with a no-break space. */
export function formatStrength(strength: string): string {
  return strength.replace(/(\d) +(?=[a-zµμ%])/gi, `$1${NO_BREAK_SPACE}`);
}

/** Returns "Warfarin 5 mg", or the name alone when there is no strength. */
export function formatMedicationTitle({ name, strength }: { name: string; strength: string }): string {
  return strength === '' ? name : `${name} ${formatStrength(strength)}`;
}
