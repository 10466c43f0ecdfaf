import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/theme';

interface IntroductionProps {
  icon: LucideIcon;
  title: string;
  text: string;
}

export function Introduction({ icon, title, text }: IntroductionProps): ReactElement {
  const { isLargeText } = useTheme();
  return (
    <View style={[styles.container, !isLargeText && styles.inset]}>
      {!isLargeText && (
        <View style={styles.tile}>
          <IconTile icon={icon} size={84} />
        </View>
      )}
      <Text role="heading" variant="title" align="center" maxScale={1.5}>
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingBottom: SPACING.md },
  inset: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.lg },
  tile: { alignSelf: 'center', marginBottom: SPACING.sm },
});
