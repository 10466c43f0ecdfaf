import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDialog } from './DialogProvider';

/**
 * While `hasChanges`, asks before the screen is left by Cancel, a swipe or Android's back button.
 * Returns a function to call before leaving after a save.
 */
export function useDiscardConfirmation(hasChanges: boolean, onDiscard?: () => void): () => void {
  const navigation = useNavigation();
  const dialog = useDialog();
  const isLeavingAllowed = useRef(false);

  async function confirmLeaving(): Promise<boolean> {
    if (isLeavingAllowed.current) return true;
    return dialog.confirm({
      title: 'Discard your changes?',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  usePreventRemove(hasChanges, ({ data }) => {
    void confirmLeaving().then((isConfirmed) => {
      if (!isConfirmed) return;
      if (!isLeavingAllowed.current) onDiscard?.();
      navigation.dispatch(data.action);
    });
  });

  return function allowLeaving() {
    isLeavingAllowed.current = true;
  };
}
