import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { TONE_COLORS, type Tone } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { SPACING } from '../theme/layout';
import { useTheme } from '../theme/theme';
import { FooterContext } from './FooterContext';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const KINDS = {
  info: { tone: 'primary', icon: Info },
  success: { tone: 'taken', icon: CircleCheck },
  warning: { tone: 'late', icon: TriangleAlert },
  error: { tone: 'missed', icon: CircleAlert },
} satisfies Record<string, { tone: Tone; icon: LucideIcon }>;

/** A banner in a footer covers the form, so its text grows less than body text. */
const MAX_FOOTER_SCALE = 1.35;

interface BannerProps {
  kind?: keyof typeof KINDS;
  icon?: LucideIcon;
  title?: string;
  /** A string, or strings and `Span`s. */
  text?: ReactNode;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

export function Banner({
  kind = 'info',
  icon = KINDS[kind].icon,
  title,
  text,
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const styles = useStyles();
  const { colors, isLargeText } = useTheme();
  const { foreground, background } = TONE_COLORS[KINDS[kind].tone];
  const isInFooter = use(FooterContext);
  const maxScale = isInFooter ? MAX_FOOTER_SCALE : undefined;
  const isStacked = isLargeText && !isInFooter;
  const isError = kind === 'error';
  useAnnouncement(isError ? [title, text].filter((part) => typeof part === 'string').join('. ') : undefined);
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      {!isStacked && <Icon icon={icon} color={foreground} />}
      <View style={styles.body}>
        <View accessible role={isError ? 'alert' : undefined} style={styles.texts}>
          {isStacked && <Icon icon={icon} color={foreground} />}
          {title !== undefined && (
            <Text variant="secondary" weight="bold" color={foreground} maxScale={maxScale}>
              {title}
            </Text>
          )}
          {text !== undefined && (
            <Text variant="secondary" color={foreground} maxScale={maxScale}>
              {text}
            </Text>
          )}
        </View>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="secondary" weight="bold" color={foreground} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton icon={X} iconSize={18} label="Dismiss" color={foreground} onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}

const PADDING = 14;

const useStyles = createStyles(({ isLargeText }) => ({
  banner: { flexDirection: 'row', gap: SPACING.md, padding: PADDING, borderRadius: 18 },
  body: { flex: 1 },
  texts: { gap: 2 },
  action: { alignSelf: 'flex-start', maxWidth: '100%', marginBottom: isLargeText ? 0 : -SPACING.md },
  actionLabel: { textDecorationLine: 'underline' },
  dismiss: isLargeText ? { position: 'absolute', top: 0, right: 0 } : { margin: -PADDING, marginLeft: -SPACING.md },
}));
