import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { deleteMedicationDraft, discardMedicationDraft, writeMedicationDraft } from '../../actions/medicationDraft';
import type { EditorContext, EditorValues } from '../../domain/editor/editorValues';
import type { CoreServices } from '../../services/services';
import { useServices } from '../../services/ServicesContext';

const AUTOSAVE_DELAY_MS = 500;

type Form = Pick<UseFormReturn<EditorValues>, 'getValues' | 'subscribe'>;

/** No method rejects: the form itself holds what was typed, and the draft only guards against a restart. */
export interface DraftAutosave {
  /** False once the form has been saved or discarded, after which nothing is written. */
  isOpen: () => boolean;
  write: () => Promise<void>;
  /** Deletes the draft, and the photos that no saved medication has. */
  close: () => Promise<void>;
}

interface AutosaveOptions {
  form: Form;
  context: EditorContext;
  hasUnsavedChanges: (values: EditorValues) => boolean;
}

function createAutosave(services: CoreServices, { form, context, hasUnsavedChanges }: AutosaveOptions): DraftAutosave {
  const { personId, medicationId, stored } = context;
  let isOpen = true;
  return {
    isOpen: () => isOpen,
    async write() {
      if (!isOpen) return;
      const values = form.getValues();
      await Promise.allSettled([
        hasUnsavedChanges(values)
          ? writeMedicationDraft(services.files, { personId, medicationId, isNew: stored === null, values })
          : deleteMedicationDraft(services.files),
      ]);
    },
    async close() {
      if (!isOpen) return;
      isOpen = false;
      await Promise.allSettled([discardMedicationDraft(services, form.getValues())]);
    },
  };
}

/** Writes the draft shortly after each change, and at once when the app leaves the foreground. */
export function useDraftAutosave(options: AutosaveOptions): DraftAutosave {
  const services = useServices();
  const [draft] = useState(() => createAutosave(services, options));
  const { subscribe } = options.form;

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function scheduleWrite(): void {
      clearTimeout(timer);
      timer = setTimeout(() => void draft.write(), AUTOSAVE_DELAY_MS);
    }
    // A scan's values are unsaved before the first change.
    scheduleWrite();
    const unsubscribeFromForm = subscribe({ formState: { values: true }, callback: scheduleWrite });
    const unsubscribeFromDevice = services.device.subscribeToForeground((isForeground) => {
      if (!isForeground) void draft.write();
    });
    return () => {
      clearTimeout(timer);
      unsubscribeFromForm();
      unsubscribeFromDevice();
    };
  }, [draft, services.device, subscribe]);

  return draft;
}
