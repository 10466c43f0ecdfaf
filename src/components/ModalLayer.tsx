import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme';
import { Reveal } from './Reveal';

interface ModalLayerProps {
  role: 'dialog' | 'alertdialog';
  label: string;
  /** Called for a tap outside, Android's back and VoiceOver's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

export function ModalLayer({ role, label, onDismiss, children }: ModalLayerProps): ReactElement {
  const backgroundColor = useTheme().colors.scrim;
  const handleBackPress = useEffectEvent(() => {
    onDismiss();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <View role={role} aria-modal aria-label={label} onAccessibilityEscape={onDismiss} style={styles.layer}>
      <Reveal aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor }]}>
        <Pressable accessible={false} tabIndex={-1} onPress={onDismiss} style={styles.layer} />
      </Reveal>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
