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
    'This isn’t a backup from this app',
    'Look for a zip file whose name starts with “Medication-backup”.',
  );
}

export function createTruncatedFileError(message: string): BackupError {
  return new BackupError(
    message,
    'This backup is incomplete',
    'The file was cut short, which can happen when a download or copy stops early. Copy it to this phone again.',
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
