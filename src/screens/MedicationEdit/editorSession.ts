import { createContext, use } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import type { EditorContext, EditorValues } from '../../domain/editor/editorValues';
import type { SlotDefaults } from '../../domain/editor/slotChanges';
import type { EditorData } from '../../queries/useEditorData';

/** What the editor's sections share. It does not change while the user types. */
export interface EditorSession {
  context: EditorContext;
  data: EditorData;
  slotDefaults: SlotDefaults;
}

export const EditorSessionContext = createContext<EditorSession | null>(null);

export function useEditorSession(): EditorSession {
  const session = use(EditorSessionContext);
  if (session === null) throw new Error('useEditorSession requires an EditorSessionContext provider');
  return session;
}

/** Returns a function for changes that affect several fields, or another field's error. */
export function useChangeValues(): (change: (values: EditorValues) => Partial<EditorValues>) => void {
  const { getValues, setValue, trigger } = useFormContext<EditorValues>();
  const { isSubmitted } = useFormState<EditorValues>();
  return (change) => {
    const values = getValues();
    const changes = change(values);
    for (const name of Object.keys(changes) as (keyof EditorValues)[]) {
      const value = changes[name];
      if (value !== undefined && value !== values[name]) setValue(name, value, { shouldDirty: true });
    }
    if (isSubmitted) void trigger();
  };
}
