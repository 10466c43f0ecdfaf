import { roundQuantity } from './quantity';

export type QuantityResult = { isValid: true; quantity: number } | { isValid: false; message: string };

const MAX_TEXT_LENGTH = 20;
const VULGAR_FRACTION = /[¼-¾⅐-⅞]/g;
const FRACTION = /^(?:(\d+)[ -]+)?(\d+) ?[/⁄] ?(\d+)$/;
const DECIMAL = /^(?:\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_OR_DECIMAL = /^[1-9]\d{0,2}[.,]\d{3}$/;
const UNREADABLE: QuantityResult = { isValid: false, message: 'Enter a number, such as 1, 0.5 or 1/2.' };

function parseFraction(text: string, [whole = '0', numerator = '', denominator = '']: string[]): QuantityResult {
  if (Number(numerator) === 0 || Number(denominator) === 0) return UNREADABLE;
  if (Number(numerator) >= Number(denominator)) {
    // "11/2" is usually "1 1/2" with the space left out.
    return { isValid: false, message: `“${text}” is unclear. For one and a half, type 1 1/2 or 1.5.` };
  }
  return { isValid: true, quantity: roundQuantity(Number(whole) + Number(numerator) / Number(denominator)) };
}

/** Parses a non-negative quantity. A point and a comma are both decimal separators, in every locale. */
export function parseQuantity(input: string): QuantityResult {
  if (input.length > MAX_TEXT_LENGTH) return UNREADABLE;
  const text = input.replace(VULGAR_FRACTION, ' $&').normalize('NFKC').trim();

  const fraction = FRACTION.exec(text);
  if (fraction) return parseFraction(text, fraction.slice(1));
  if (!DECIMAL.test(text)) return UNREADABLE;

  const quantity = Number(text.replace(',', '.'));
  if (GROUPED_OR_DECIMAL.test(text)) {
    const groupedValue = text.replace(/[.,]/, '');
    return {
      isValid: false,
      message: `“${text}” could mean ${groupedValue} or ${quantity}. Leave out the separator, or use at most 2 decimals.`,
    };
  }
  if (quantity !== roundQuantity(quantity)) return { isValid: false, message: 'Use at most 3 decimals.' };
  return { isValid: true, quantity };
}
