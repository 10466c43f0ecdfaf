import { preventNumberBreaks } from './preventNumberBreaks';

it('joins the numbers of a combined strength and leaves a hyphenated name breakable', () => {
  expect(preventNumberBreaks('Carbidopa-levodopa 25-100 mg')).toBe('Carbidopa-levodopa 25-\u2060100 mg');
});
