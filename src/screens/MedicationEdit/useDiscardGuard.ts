import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDiscardConfirmation } from '../../components/useDiscardConfirmation';
import type { DraftAutosave } from './useDraftAutosave';

/** Adds to `useDiscardConfirmation` that the draft is closed whenever the user leaves without saving. */
export function useDiscardGuard(hasUnsavedChanges: boolean, draft: DraftAutosave): () => void {
  const navigation = useNavigation();

  useEffect(() => {
    if (hasUnsavedChanges) return undefined;
    return navigation.addListener('beforeRemove', () => void draft.close());
  }, [draft, hasUnsavedChanges, navigation]);

  return useDiscardConfirmation(hasUnsavedChanges, () => void draft.close());
}
