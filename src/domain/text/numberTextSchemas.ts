import { z } from 'zod';
import { parseQuantity } from '../medication/parseQuantity';
import { parseWholeNumber } from './parseWholeNumber';

export type NumberTextSchema = z.ZodType<number, string>;

export function createQuantityTextSchema(quantitySchema: z.ZodNumber): NumberTextSchema {
  return z
    .string()
    .transform((text, context) => {
      const result = parseQuantity(text);
      if (!result.isValid) context.addIssue(result.message);
      return result.isValid ? result.quantity : NaN;
    })
    .pipe(quantitySchema);
}

export function createWholeNumberTextSchema(numberSchema: z.ZodNumber): NumberTextSchema {
  return z.string().transform(parseWholeNumber).pipe(numberSchema);
}
