import { UserFacingError } from '../domain/errors';

/** Contact apps wrap copied numbers in these invisible characters. */
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
/** An optional label, up to 15 digits (the E.164 limit), an optional extension and another optional label. */
const PHONE_NUMBER =
  /^[^\d+]*(\+?(?:[\s().\u2010-\u2015-]*\d){3,15})(?:[\s,]*(?:extension|ext\.?|x|#)\s*(\d+))?(?:\s\D*)?$/i;

/** Returns the `tel:` URL of `phoneNumber` as typed. Throws unless it holds exactly one number, written in digits. */
export function toTelephoneUrl(phoneNumber: string): string {
  const [, mainNumber, extension] = PHONE_NUMBER.exec(phoneNumber.replace(DIRECTION_MARKS, '').trim()) ?? [];
  if (mainNumber === undefined) {
    throw new UserFacingError(
      'phoneNumber must hold exactly one number of 3 to 15 digits',
      'This number can’t be dialed. Edit it so that it is one phone number, written in digits.',
    );
  }
  // "(0)" marks a trunk prefix, which is not dialed after a country code.
  const digits = mainNumber.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '');
  // A comma makes the dialer pause before it sends the extension.
  return extension === undefined ? `tel:${digits}` : `tel:${digits},${extension}`;
}
