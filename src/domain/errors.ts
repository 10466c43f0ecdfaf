/** An error whose `userMessage` says, in the user's words, what happened and what to do. */
export class UserFacingError extends Error {
  readonly userMessage: string;

  constructor(message: string, userMessage: string) {
    super(message);
    this.userMessage = userMessage;
  }
}

export class NewerDatabaseError extends UserFacingError {
  constructor(storedVersion: number, supportedVersion: number) {
    super(
      `Database user_version ${storedVersion} exceeds the supported version ${supportedVersion}`,
      'Your data was saved by a newer version of this app. Update the app to open it. Nothing was changed.',
    );
  }
}

export class NotFoundError extends UserFacingError {
  constructor(entityName: 'person' | 'medication' | 'dose', id: string) {
    super(`No ${entityName} has id ${id}`, `This ${entityName} is no longer in the app.`);
  }
}

export function getUserMessage(error: unknown, fallbackMessage: string): string {
  return error instanceof UserFacingError ? error.userMessage : fallbackMessage;
}
