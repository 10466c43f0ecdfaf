import { UserFacingError } from '../errors';

/** A reason why a backup cannot be written or restored. `title` names the cause in a few words. */
export class BackupError extends UserFacingError {
  readonly title: string;

  constructor(message: string, title: string, userMessage: string) {
    super(message, userMessage);
    this.title = title;
  }
}

export function createForeignFileError(message: string): BackupError {
  return new BackupError(
    message,
    'This file isn’t a backup',
    'Choose a backup that this app made. Its name starts with “Medication-backup”.',
  );
}

export function createTruncatedFileError(message: string): BackupError {
  return new BackupError(
    message,
    'This backup is incomplete',
    'The download or copy may have stopped early. Get the file again.',
  );
}

/** `description` is a sentence for the user that names what is damaged. */
export function createDamagedFileError(message: string, description: string): BackupError {
  return new BackupError(message, 'This backup is damaged', `${description} Try another copy or an earlier backup.`);
}

export function createUnsafePathError(path: string): BackupError {
  return new BackupError(
    `Path ${JSON.stringify(path)} leaves its directory`,
    'This file isn’t safe to restore',
    `It points to ${quoteText(path)}, which is outside the backup’s own folders. Use a backup that this app made.`,
  );
}

const MAX_QUOTED_LENGTH = 80;

/** Quotes text from the file, which can have any length. */
export function quoteText(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}
