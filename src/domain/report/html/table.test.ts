import fc from 'fast-check';
import { chunkByLineCount, estimateLineCount } from './table';

const rows = fc.array(fc.record({ lineCount: fc.integer({ min: 1, max: 20 }) }));

describe('chunkByLineCount', () => {
  it('keeps every row, in order', () => {
    fc.assert(
      fc.property(rows, (items) => void expect(chunkByLineCount(items, 16).flat()).toEqual(items)),
      { seed: 1 },
    );
  });

  it('exceeds maxLineCount only for a single row', () => {
    const property = fc.property(rows, (items) => {
      for (const chunk of chunkByLineCount(items, 16).filter(({ length }) => length > 1)) {
        expect(chunk.reduce((sum, { lineCount }) => sum + lineCount, 0)).toBeLessThanOrEqual(16);
      }
    });
    fc.assert(property, { seed: 1 });
  });
});

it('estimates typed line breaks and wrapped lines', () => {
  expect(estimateLineCount(`a\n\n${'b'.repeat(120)}`, 50)).toBe(5);
});
