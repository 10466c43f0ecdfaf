import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, SPACING } from '../theme/layout';
import { useTheme } from '../theme/theme';
import { FLOATING_ACTION_CLEARANCE } from './FloatingActionButton';
import { FooterContext } from './FooterContext';
import { LargeTitle, type LargeTitleProps } from './LargeTitle';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useBottomInset } from './useBottomInset';
import { useScrollEdges } from './useScrollEdges';

/** The background and the top and side safe areas. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const backgroundColor = useTheme().colors.background;
  return (
    <View style={[styles.fill, { backgroundColor, paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {children}
    </View>
  );
}

export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const backgroundColor = useTheme().colors.background;
  const paddingBottom = useBottomInset() + SPACING.md;
  return (
    <View style={[styles.footer, { backgroundColor, paddingBottom }]}>
      <FooterContext value>{children}</FooterContext>
    </View>
  );
}

interface ScreenBodyProps {
  /** False when `children` is a list that scrolls itself and sets its own margins. */
  isScrollable?: boolean;
  footer?: ReactNode;
  floatingAction?: ReactNode;
  children: ReactNode;
}

function ScreenBody({ isScrollable = true, footer, floatingAction, children }: ScreenBodyProps): ReactElement {
  const bottomInset = useBottomInset();
  const scrollEdgeProps = useScrollEdges(Boolean(footer));
  const paddingBottom = (footer ? 0 : bottomInset) + (floatingAction ? FLOATING_ACTION_CLEARANCE : SPACING.xl);
  return (
    <>
      {isScrollable ? (
        <ScrollView
          {...scrollEdgeProps}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[SCREEN_CONTENT_STYLE, { paddingBottom }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
      {floatingAction}
    </>
  );
}

export function TabScreen({
  title,
  eyebrow,
  trailing,
  children,
  ...bodyProps
}: LargeTitleProps & ScreenBodyProps): ReactElement {
  return (
    <Screen>
      <ScreenBody {...bodyProps}>
        <View style={bodyProps.isScrollable === false && styles.fixedTitle}>
          <LargeTitle title={title} eyebrow={eyebrow} trailing={trailing} />
        </View>
        {children}
      </ScreenBody>
    </Screen>
  );
}

export function StackScreen({
  title,
  onBack,
  onCancel,
  action,
  ...bodyProps
}: ScreenHeaderProps & ScreenBodyProps): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={title} onBack={onBack} onCancel={onCancel} action={action} />
      <ScreenBody {...bodyProps} />
    </Screen>
  );
}

export const SCREEN_CONTENT_STYLE = {
  flexGrow: 1,
  gap: SPACING.md,
  paddingTop: SPACING.xs,
  paddingHorizontal: SCREEN_MARGIN,
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { gap: SPACING.sm, paddingTop: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
  fixedTitle: { paddingTop: SPACING.xs, paddingBottom: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
});
