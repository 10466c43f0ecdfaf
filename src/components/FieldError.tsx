import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { createContext, use, useLayoutEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { SPACING } from '../theme/layout';
import { TYPE_SCALE } from '../theme/typography';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** The mounted error views of the enclosing form, which it measures to scroll to the first. */
export const ErrorViewsContext = createContext<Set<ComponentRef<typeof View>> | null>(null);

/** Renders nothing when `message` is undefined. */
export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  const styles = useStyles();
  const errorViews = use(ErrorViewsContext);
  const viewRef = useRef<ComponentRef<typeof View>>(null);
  useAnnouncement(message);
  useLayoutEffect(() => {
    const view = viewRef.current;
    if (view === null) return;
    errorViews?.add(view);
    return () => {
      errorViews?.delete(view);
    };
  }, [errorViews, message]);

  if (message === undefined) return null;
  return (
    <View ref={viewRef} collapsable={false} style={styles.row}>
      <View style={styles.icon}>
        <Icon icon={CircleAlert} color="missed" size={16} strokeWidth={2.4} />
      </View>
      <Text role="alert" variant="secondary" weight="medium" color="missed" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ fontScale }) => ({
  row: { flexDirection: 'row', gap: 6, paddingVertical: SPACING.xs },
  icon: { height: TYPE_SCALE.secondary.lineHeight * fontScale, justifyContent: 'center' },
  message: { flexShrink: 1 },
}));
