import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDialog } from '../../components/DialogProvider';
import type { DraftAutosave } from './useDraftAutosave';

/** Asks before Cancel, a swipe back or Android's back discards unsaved changes, and closes the draft on leaving. */
export function useDiscardGuard(hasUnsavedChanges: boolean, draft: DraftAutosave): void {
  const navigation = useNavigation();
  const dialog = useDialog();

  function confirmDiscard(): Promise<boolean> {
    return dialog.confirm({
      title: 'Discard your changes?',
      message: 'What you entered here will not be saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void (draft.isOpen() ? confirmDiscard() : Promise.resolve(true)).then((shouldLeave) => {
      if (!shouldLeave) return;
      void draft.close();
      navigation.dispatch(data.action);
    });
  });

  useEffect(() => {
    if (hasUnsavedChanges) return undefined;
    return navigation.addListener('beforeRemove', () => void draft.close());
  }, [draft, hasUnsavedChanges, navigation]);
}
