import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../theme/createStyles';
import { RADIUS, SCREEN_MARGIN, SHADOWS, SPACING } from '../theme/layout';
import { Reveal } from './Reveal';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

export interface ToastContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

const MESSAGE_DURATION_MS = 5000;
const ACTION_DURATION_MS = 10_000;
/** Clears the tab bar and a form's footer. */
const BOTTOM_OFFSET = 80;
/** The toast covers content, so its text grows less than body text. */
const MAX_TOAST_SCALE = 1.5;

interface ToastProps extends ToastContent {
  /** Added to the distance from the bottom of the window. */
  clearance: number;
  onHide: () => void;
}

export function Toast({ message, action, clearance, onHide }: ToastProps): ReactElement {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET + clearance;
  const durationMs = action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
  useAnnouncement(message);
  useEffect(() => {
    const timeout = setTimeout(onHide, durationMs);
    return () => clearTimeout(timeout);
  }, [onHide, durationMs]);

  return (
    <View role="status" style={[styles.position, !action && styles.passThrough, { bottom }]}>
      <Reveal distance={SPACING.md} style={styles.toast}>
        <Text
          variant="secondary"
          weight="medium"
          color="onInverseSurface"
          maxScale={MAX_TOAST_SCALE}
          style={styles.message}
        >
          {message}
        </Text>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              onHide();
              action.onPress();
            }}
          >
            <Text variant="item" color="onInverseSurface" maxScale={MAX_TOAST_SCALE}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Reveal>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  position: { position: 'absolute', left: SCREEN_MARGIN, right: SCREEN_MARGIN },
  passThrough: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    borderRadius: RADIUS.button,
    backgroundColor: colors.inverseSurface,
    boxShadow: SHADOWS.floating,
  },
  message: { flex: 1, paddingVertical: SPACING.md, paddingHorizontal: SPACING.lg },
  action: { alignSelf: 'stretch', paddingLeft: SPACING.xs, paddingRight: SPACING.lg },
}));
