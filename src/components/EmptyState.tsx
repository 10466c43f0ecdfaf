import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/layout';
import { useTheme } from '../theme/theme';
import { Button } from './Button';
import { Illustration, type IllustrationName } from './Illustration';
import { Text } from './Text';

interface EmptyStateAction {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
}

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  text?: string;
  action?: EmptyStateAction;
  secondaryAction?: EmptyStateAction;
  isCompact?: boolean;
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  text,
  action,
  secondaryAction,
  isCompact = false,
  children,
}: EmptyStateProps): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <View style={[styles.container, !isLargeText && styles.inset]}>
      <Illustration name={illustration} height={isCompact || isLargeText ? 120 : 190} />
      <Text role="heading" variant="heading" align="center" style={styles.text}>
        {title}
      </Text>
      {text !== undefined && (
        <Text color="textSecondary" align="center" style={styles.text}>
          {text}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button {...secondaryAction} variant="quiet" />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xl,
  },
  inset: { paddingHorizontal: SPACING.xl },
  text: { alignSelf: 'stretch' },
  action: { marginTop: SPACING.md, paddingHorizontal: SPACING.xl },
});
