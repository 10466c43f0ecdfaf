export const MAX_TEXT_LENGTH = 20_000;

export interface TextTooLong {
  kind: 'tooLong';
  /** For the user. */
  message: string;
}

export const TEXT_TOO_LONG: TextTooLong = {
  kind: 'tooLong',
  message: 'This text is over 20,000 characters, which is too long to read. Use just the part about one medication.',
};
