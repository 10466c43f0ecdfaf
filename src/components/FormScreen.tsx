import { useEffect, useRef, useState, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { SPACING } from '../theme/layout';
import { ErrorViewsContext } from './FieldError';
import { Screen, SCREEN_CONTENT_STYLE, ScreenFooter } from './Screen';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useToastDismissal } from './ToastProvider';
import { useBottomInset } from './useBottomInset';
import { useScrollEdges } from './useScrollEdges';

type ViewInstance = ComponentRef<typeof View>;

interface FormScreenProps extends ScreenHeaderProps {
  /** Stays above the keyboard. */
  footer: ReactNode;
  /** Each increase scrolls to the first `FieldError`, if there is one. */
  submitCount?: number;
  children: ReactNode;
}

/** The space left above an error, in which its field shows. */
const FIELD_CLEARANCE = 140;

function measureTop(view: ViewInstance, ancestor: ViewInstance): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_left, top) => resolve(top)));
}

export function FormScreen({ footer, submitCount = 0, children, ...headerProps }: FormScreenProps): ReactElement {
  const bottomInset = useBottomInset();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<ViewInstance>(null);
  const [errorViews] = useState(() => new Set<ViewInstance>());
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollEdgeProps = useScrollEdges(true);
  useToastDismissal();

  useEffect(() => {
    const content = contentRef.current;
    if (submitCount === 0 || content === null || errorViews.size === 0) return;
    void Promise.all([...errorViews].map((view) => measureTop(view, content))).then((tops) => {
      scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - FIELD_CLEARANCE), animated: !isMotionReduced });
    });
  }, [submitCount, errorViews, isMotionReduced]);

  return (
    <Screen>
      <ScreenHeader {...headerProps} />
      <KeyboardAwareScrollView
        {...scrollEdgeProps}
        ref={scrollRef}
        bottomOffset={footerHeight - bottomInset + SPACING.xxl}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false} style={[SCREEN_CONTENT_STYLE, { paddingBottom: SPACING.xl }]}>
          <ErrorViewsContext value={errorViews}>{children}</ErrorViewsContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottomInset }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <ScreenFooter>{footer}</ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}
