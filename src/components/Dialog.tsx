import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../theme/createStyles';
import { SHADOWS, SPACING } from '../theme/layout';
import { Button } from './Button';
import { ContainerContext } from './ContainerContext';
import { ModalHeading } from './ModalHeading';
import { ModalLayer } from './ModalLayer';
import { Reveal } from './Reveal';
import { Text } from './Text';

export interface DialogButton {
  label: string;
  variant: 'primary' | 'tinted' | 'secondary' | 'destructive';
  onPress: () => void;
}

export interface DialogProps {
  title: string;
  message?: string;
  buttons: readonly DialogButton[];
  onDismiss: () => void;
}

export function Dialog({ title, message, buttons, onDismiss }: DialogProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ModalLayer role="alertdialog" label={title} onDismiss={onDismiss}>
      <View style={[styles.container, { marginTop: top, marginBottom: bottom }]}>
        <Reveal distance={SPACING.md} style={styles.panel}>
          <ScrollView contentContainerStyle={styles.content}>
            <ModalHeading title={title} />
            {message !== undefined && <Text color="textSecondary">{message}</Text>}
            <View style={styles.buttons}>
              <ContainerContext value="card">
                {buttons.map((button) => (
                  <Button key={button.label} {...button} />
                ))}
              </ContainerContext>
            </View>
          </ScrollView>
        </Reveal>
      </View>
    </ModalLayer>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: isLargeText ? SPACING.md : SPACING.xl,
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 380,
    overflow: 'hidden',
    borderRadius: 28,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  content: { gap: SPACING.sm, padding: isLargeText ? SPACING.lg : SPACING.xl },
  buttons: { gap: SPACING.sm, marginTop: SPACING.md },
}));
