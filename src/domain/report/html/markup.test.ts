import fc from 'fast-check';
import { markup } from './markup';

it('leaves nested markup as it is and drops false', () => {
  expect(markup`<p>${[markup`<b>${1}</b>`, markup`<br>`]}${false}</p>`.source).toBe('<p><b>1</b><br></p>');
});

it('escapes any string reversibly', () => {
  const property = fc.property(fc.string(), (text) => {
    const { source } = markup`${text}`;
    expect(source).not.toMatch(/[<>"']|&(?!#\d+;)/);
    expect(source.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(Number(code)))).toBe(text);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
