import { set, type FieldErrors, type ResolverResult } from 'react-hook-form';
import type { EditorContext, EditorValues } from '../../domain/editor/editorValues';
import { validateValues, type Submission } from '../../domain/editor/validateValues';

/** Adapts `validateValues` to the result of a React Hook Form resolver. */
export function resolveValues(values: EditorValues, context: EditorContext): ResolverResult<EditorValues, Submission> {
  const result = validateValues(values, context);
  if (result.isValid) return { values: result.submission, errors: {} };
  const errors: FieldErrors<EditorValues> = {};
  for (const [path, message] of result.errors) set(errors, path, { type: 'validate', message });
  return { values: {}, errors };
}
