import { parseQuantity } from '../medication/parseQuantity';
import { formatAmount, getUnitLabel, type DoseUnit } from '../medication/quantity';

export type StepDirection = -1 | 1;

const DIVISIBLE_UNITS: ReadonlySet<DoseUnit> = new Set(['tablet', 'mL', 'teaspoon', 'tablespoon']);
const HALF_STEP_LIMIT = 2;

/** Returns text that `parseQuantity` reads back as `quantity`. */
export function toQuantityText(quantity: number, unit: DoseUnit): string {
  const text = formatAmount(quantity, unit);
  // "1.125" could be a grouped thousand, and "1.1250" cannot.
  return parseQuantity(text).isValid ? text : `${text}0`;
}

/** One tablet or puff is the usual dose, but a volume has no usual value. */
export function getDefaultQuantityText(unit: DoseUnit): string {
  return unit === 'mL' ? '' : '1';
}

/** Returns 0, which no count's schema accepts, for text that is not a whole number. */
export function parseCount(text: string): number {
  const result = parseQuantity(text);
  return result.isValid && Number.isInteger(result.quantity) ? result.quantity : 0;
}

function parseQuantityOrZero(text: string): number {
  const result = parseQuantity(text);
  return result.isValid ? result.quantity : 0;
}

export function getTypedUnitLabel(text: string, unit: DoseUnit): string {
  return getUnitLabel(unit, parseQuantityOrZero(text));
}

/** Moves to the next whole number, or to the next half for small quantities of a divisible unit. Never reaches 0. */
export function stepQuantityText(text: string, direction: StepDirection, unit: DoseUnit): string {
  const quantity = parseQuantityOrZero(text);
  const isSmall = direction === 1 ? quantity < HALF_STEP_LIMIT : quantity <= HALF_STEP_LIMIT;
  const stepSize = DIVISIBLE_UNITS.has(unit) && isSmall ? 0.5 : 1;
  const stepCount = direction === 1 ? Math.floor(quantity / stepSize) + 1 : Math.ceil(quantity / stepSize) - 1;
  return stepCount > 0 ? toQuantityText(stepCount * stepSize, unit) : text;
}

export function stepCountText(text: string, direction: StepDirection): string {
  return String(Math.max(1, parseCount(text) + direction));
}
