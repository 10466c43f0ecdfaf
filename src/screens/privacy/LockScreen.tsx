import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, type ReactElement } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { StackScreen } from '../../components/Screen';

const LOCKED_TEXT = 'Use your face, fingerprint or phone passcode. Reminders still arrive.';
const FAILED_TEXT = 'That didn’t unlock it. Try your phone’s passcode.';

export function LockScreen({ hasFailed, onUnlock }: { hasFailed: boolean; onUnlock: () => void }): ReactElement {
  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return;
    // Back would otherwise navigate, or answer a dialog, behind the lock.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <StackScreen footer={<Button label="Unlock" icon={LockOpen} onPress={onUnlock} />}>
      <EmptyState illustration="lock" title="The app is locked" text={hasFailed ? FAILED_TEXT : LOCKED_TEXT} />
    </StackScreen>
  );
}
