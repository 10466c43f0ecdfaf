import { formatUrlParameters, parseUrlParameters } from './urlParameters';

it('parses flags, numbers and lists', () => {
  expect(parseUrlParameters('?clock24=1&persist=0&fontScale=1.3&failure=catalog,printer')).toEqual({
    clock24: true,
    persist: false,
    fontScale: 1.3,
    failure: ['catalog', 'printer'],
  });
});

it('parses an empty failure as no failures', () => {
  expect(parseUrlParameters('?failure=')).toEqual({ failure: [] });
});

it('keeps an unescaped plus sign in the offset of now', () => {
  expect(parseUrlParameters('?now=2027-01-14T08:04:00+01:00')).toEqual({ now: '2027-01-14T08:04:00+01:00' });
});

it.each([
  ['theme', 'blue'],
  ['now', '2027-02-30T08:00'],
  ['now', '2027-01-14'],
  ['fontScale', 'large'],
  ['failure', 'catalog,disk'],
  ['region', 'Germany'],
])('names %s when its value is %s', (name, value) => {
  expect(() => parseUrlParameters(`?${name}=${value}`)).toThrow(`at ${name}`);
});

it('parses what it formats', () => {
  const parameters = { sample: 'reference', reset: true, now: '2027-01-14T08:04', failure: ['catalog', 'printer'] };

  expect(parseUrlParameters(formatUrlParameters(parameters))).toEqual(parameters);
});
