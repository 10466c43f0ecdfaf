import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { createStyles } from '../../theme/createStyles';
import { SPACING } from '../../theme/layout';

interface NoticeRowProps {
  icon: LucideIcon;
  title: string;
  text: string;
}

export function NoticeRow({ icon, title, text }: NoticeRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} size={44} />
      <View style={styles.texts}>
        <Text variant="item">{title}</Text>
        <Text variant="secondary">{text}</Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  row: { flexDirection: isLargeText ? 'column' : 'row', gap: isLargeText ? SPACING.sm : SPACING.md },
  texts: { flexShrink: 1, gap: 2 },
}));
