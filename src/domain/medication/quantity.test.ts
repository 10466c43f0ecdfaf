import { formatMedicationTitle, formatQuantity } from './quantity';

describe('formatQuantity', () => {
  it.each([
    [0.5, 'tablet', '½\u00A0tablet'],
    [1, 'tablet', '1\u00A0tablet'],
    [1.5, 'tablet', '1½\u00A0tablets'],
    [0, 'tablet', '0\u00A0tablets'],
    [0.5, 'mL', '0.5\u00A0mL'],
    [0.1 + 0.2, 'mL', '0.3\u00A0mL'],
    [2, 'patch', '2\u00A0patches'],
  ])('writes %d %s as %j', (quantity, unit, expected) => {
    expect(formatQuantity(quantity, unit)).toBe(expected);
  });
});

describe('formatMedicationTitle', () => {
  it('allows no line break between a number and its unit', () => {
    expect(formatMedicationTitle({ name: 'Amoxicillin', strength: '400 mg/5 mL' })).toBe(
      'Amoxicillin 400\u00A0mg/5\u00A0mL',
    );
  });
});
