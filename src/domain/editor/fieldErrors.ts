import { parseQuantity } from '../medication/parseQuantity';

/** Messages by the dotted path of their field in `EditorValues`. */
export type FieldErrors = Map<string, string>;

/** Stands in for unreadable text, so that the schemas still check the other fields. */
const PLACEHOLDER_QUANTITY = 1;

/** Keeps the first message of each field. */
export function addFieldError(errors: FieldErrors, path: string, message: string): void {
  if (!errors.has(path)) errors.set(path, message);
}

export function readQuantity(text: string, path: string, errors: FieldErrors): number {
  const result = parseQuantity(text);
  if (result.isValid) return result.quantity;
  addFieldError(errors, path, text.trim() === '' ? 'Enter a quantity.' : result.message);
  return PLACEHOLDER_QUANTITY;
}

export function readOptionalQuantity(text: string, path: string, errors: FieldErrors): number | null {
  return text.trim() === '' ? null : readQuantity(text, path, errors);
}
