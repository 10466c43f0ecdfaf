import fc from 'fast-check';
import { getPage, getReportFileName } from './reportFile';

describe('getReportFileName', () => {
  it.each([
    ['Mom', 'Mom-medication-report-2027-01-14.pdf'],
    ['José O’Neil', 'José-O-Neil-medication-report-2027-01-14.pdf'],
    ['माँ', 'माँ-medication-report-2027-01-14.pdf'],
    ['../Mom/Dad?', 'Mom-Dad-medication-report-2027-01-14.pdf'],
    ['❤️', 'medication-report-2027-01-14.pdf'],
  ])('names the report of %s', (name, expectedFileName) => {
    expect(getReportFileName(name, '2027-01-14', 'pdf')).toBe(expectedFileName);
  });

  it('returns one portable path segment for any name', () => {
    const property = fc.property(fc.string({ unit: 'binary', maxLength: 40 }), (name) => {
      const fileName = getReportFileName(name, '2027-01-14', 'csv');
      expect(fileName).toMatch(/^[^\p{C}\s./\\:*?"<>|%#]+\.csv$/u);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

it.each([
  ['US', 612, 792],
  ['MX', 612, 792],
  ['GB', 595, 842],
  [null, 612, 792],
])('returns the paper size of region %s', (regionCode, width, height) => {
  expect(getPage(regionCode)).toMatchObject({ width, height });
});
