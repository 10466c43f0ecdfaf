import { getUserMessage } from '../../domain/errors';

export function describeSaveFailure(error: unknown): string {
  return getUserMessage(error, 'That couldn’t be saved. Nothing was changed. Please try again.');
}
