import { parseCount, stepQuantityText } from './numberText';

describe('stepQuantityText', () => {
  it.each([
    ['1', -1, 'tablet', '½'],
    ['½', -1, 'tablet', '½'],
    ['1', 1, 'tablet', '1½'],
    ['2', 1, 'tablet', '3'],
    ['2', -1, 'tablet', '1½'],
    ['2,5', -1, 'mL', '2'],
    ['1', -1, 'mL', '0.5'],
    ['1', 1, 'capsule', '2'],
    ['1', -1, 'capsule', '1'],
    ['', 1, 'puff', '1'],
  ])('steps "%s" by %i in %s to %s', (text, direction, unit, expectedText) => {
    expect(stepQuantityText(text, direction, unit)).toBe(expectedText);
  });
});

describe('parseCount', () => {
  it('ignores surrounding spaces', () => {
    expect(parseCount(' 12 ')).toBe(12);
  });

  it.each(['', '1.5', '-2', '1e2', '1,000'])('returns 0 for "%s"', (text) => {
    expect(parseCount(text)).toBe(0);
  });
});
