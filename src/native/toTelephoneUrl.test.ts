import fc from 'fast-check';
import { UserFacingError } from '../domain/errors';
import { toTelephoneUrl } from './toTelephoneUrl';

it.each([
  ['(212) 555-0142', 'tel:2125550142'],
  [' 212.555.0142 ', 'tel:2125550142'],
  ['+1 212 555 0142', 'tel:+12125550142'],
  ['\u202a+1\u00a0(212)\u00a0555\u20110142\u202c', 'tel:+12125550142'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['212-555-0142 ext. 31', 'tel:2125550142,31'],
  ['212-555-0142x31', 'tel:2125550142,31'],
  ['Office: 212-555-0142 (front desk)', 'tel:2125550142'],
  ['911', 'tel:911'],
])('converts %j to %s', (phoneNumber, expectedUrl) => {
  expect(toTelephoneUrl(phoneNumber)).toBe(expectedUrl);
});

it.each(['', 'ask Dana', '1-800-FLOWERS', '212-555-0142 or 212-555-0143', '2125550142 2125550143', '*#06#'])(
  'refuses %j',
  (phoneNumber) => {
    expect(() => toTelephoneUrl(phoneNumber)).toThrow(UserFacingError);
  },
);

it('never copies a label into the URL', () => {
  const labels = fc.stringMatching(/^[^\d+]*$/);

  fc.assert(
    fc.property(labels, labels, (prefix, suffix) => {
      expect(toTelephoneUrl(`${prefix} 212-555-0142 ${suffix}`)).toBe('tel:2125550142');
    }),
    { seed: 1 },
  );
});
