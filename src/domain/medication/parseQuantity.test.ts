import fc from 'fast-check';
import { parseQuantity } from './parseQuantity';
import { formatAmount } from './quantity';

describe('parseQuantity', () => {
  it.each([
    ['0.5', 0.5],
    ['.5', 0.5],
    ['0,5', 0.5],
    ['1/2', 0.5],
    ['½', 0.5],
    ['1 1/2', 1.5],
    ['1-1/2', 1.5],
    ['1½', 1.5],
    ['1 ½', 1.5],
    ['1.5', 1.5],
    ['1,5', 1.5],
    [' 2 ', 2],
    ['2.', 2],
    ['２', 2],
    ['0.125', 0.125],
    ['1000', 1000],
  ])('reads %j as %d', (text, quantity) => {
    expect(parseQuantity(text)).toEqual({ isValid: true, quantity });
  });

  it.each(['1,000', '1.000'])('names both readings of %j', (text) => {
    expect(parseQuantity(text).message).toContain('could mean 1000 or 1');
  });

  it('refuses 11/2, which may lack a space', () => {
    expect(parseQuantity('11/2').message).toContain('1 1/2');
  });

  it.each(['', 'one', '-1', '1e3', '1/0', '1.2.3', '1 2', '1-2', '0.00001', '9'.repeat(1000)])('refuses %j', (text) => {
    expect(parseQuantity(text).isValid).toBe(false);
  });

  it('reads back every quantity with up to two decimals that the app writes', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 10_000 }), fc.constantFrom('tablet', 'mL'), (hundredths, unit) => {
        expect(parseQuantity(formatAmount(hundredths / 100, unit)).quantity).toBe(hundredths / 100);
      }),
      { seed: 1 },
    );
  });

  it('returns a finite quantity or a message for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'0123456789.,/ -½¼a') }), (text) => {
        const result = parseQuantity(text);
        expect(result.isValid ? Number.isFinite(result.quantity) : result.message !== '').toBe(true);
      }),
      { seed: 2, numRuns: 1000 },
    );
  });
});
