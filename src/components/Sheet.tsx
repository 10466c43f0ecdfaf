import { NavigationContext } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { use, useEffect, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../theme/createStyles';
import { SCREEN_MARGIN, SPACING } from '../theme/layout';
import { FooterContext } from './FooterContext';
import { IconButton } from './IconButton';
import { ModalHeading } from './ModalHeading';
import { ModalLayer } from './ModalLayer';
import { Overlay } from './OverlayProvider';
import { Reveal } from './Reveal';
import { useToastDismissal } from './ToastProvider';
import { useScrollEdges } from './useScrollEdges';

interface SheetPanelProps {
  title: string;
  onClose: () => void;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet. Of the opening screen's contexts, its content receives only the navigation. */
export function Sheet({ isOpen = true, ...panelProps }: SheetPanelProps & { isOpen?: boolean }): ReactElement | null {
  const navigation = use(NavigationContext);
  if (!isOpen) return null;
  return (
    <Overlay>
      <NavigationContext value={navigation}>
        <SheetPanel {...panelProps} />
      </NavigationContext>
    </Overlay>
  );
}

function SheetPanel({ title, onClose, footer, children }: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  const scrollEdgeProps = useScrollEdges(Boolean(footer));
  useToastDismissal();
  useEffect(() => navigation?.addListener('blur', onClose), [navigation, onClose]);
  return (
    <ModalLayer role="dialog" label={title} onDismiss={onClose}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.container}>
        <Reveal distance={64} style={[styles.panel, { marginTop: top + SPACING.md, paddingBottom: bottom }]}>
          <View style={styles.header}>
            <ModalHeading title={title} maxScale={1.3} style={styles.title} />
            <IconButton icon={X} iconSize={20} label="Close" variant="surface" onPress={onClose} />
          </View>
          <ScrollView
            {...scrollEdgeProps}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? (
            <View style={styles.footer}>
              <FooterContext value>{footer}</FooterContext>
            </View>
          ) : null}
        </Reveal>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

const CORNER_RADIUS = 28;

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: CORNER_RADIUS,
    borderTopRightRadius: CORNER_RADIUS,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SCREEN_MARGIN,
    paddingBottom: SPACING.md,
  },
  title: { flex: 1, paddingLeft: SPACING.xs },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.lg },
  footer: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
}));
