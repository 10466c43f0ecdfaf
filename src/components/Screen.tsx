import { useState, type ReactElement, type ReactNode } from 'react';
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

function ScreenBody({
  isScrollable = true,
  footer,
  floatingAction,
  onOffsetChange,
  children,
}: ScreenBodyProps & { onOffsetChange?: (offset: number) => void }): ReactElement {
  const bottomInset = useBottomInset();
  const scrollEdgeProps = useScrollEdges(Boolean(footer), onOffsetChange);
  const paddingBottom = (footer ? 0 : bottomInset) + (floatingAction ? FLOATING_ACTION_CLEARANCE : SPACING.xl);
  return (
    <>
      {isScrollable ? (
        <ScrollView
          {...scrollEdgeProps}
          tabIndex={0}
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

/** The scroll offset at which a heading at the top of the content has left the view. */
const HEADING_OFFSET = 64;
/** A longer title would wrap and move the content, and names are never cut. */
const MAX_SCROLLED_TITLE_LENGTH = 20;

interface StackScreenProps extends ScreenHeaderProps, ScreenBodyProps {
  /** Repeats the content's own heading in the bar once that has scrolled away, if it fits on one line. */
  scrolledTitle?: string;
}

export function StackScreen({
  title,
  scrolledTitle,
  onBack,
  onCancel,
  action,
  ...bodyProps
}: StackScreenProps): ReactElement {
  const { isLargeText } = useTheme();
  const [isScrolled, setIsScrolled] = useState(false);
  const canRepeatHeading =
    scrolledTitle !== undefined && scrolledTitle.length <= MAX_SCROLLED_TITLE_LENGTH && !isLargeText;
  return (
    <Screen>
      <ScreenHeader
        title={isScrolled && canRepeatHeading ? scrolledTitle : title}
        onBack={onBack}
        onCancel={onCancel}
        action={action}
      />
      <ScreenBody {...bodyProps} onOffsetChange={(offset) => setIsScrolled(offset > HEADING_OFFSET)} />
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
