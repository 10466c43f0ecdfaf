import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { Reveal } from '../../components/Reveal';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../theme/createStyles';
import { MIN_TOUCH_TARGET, SPACING } from '../../theme/layout';

interface CompactHeaderProps {
  title: string;
  onScrollToTop: () => void;
  onOpenCalendar: () => void;
}

export const COMPACT_HEADER_HEIGHT = MIN_TOUCH_TARGET;

/** Says which day and person the list shows once the large header has scrolled away. */
export function CompactHeader({ title, onScrollToTop, onOpenCalendar }: CompactHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <Reveal distance={0} style={styles.bar}>
      <Touchable aria-label={`${title}, scroll to top`} onPress={onScrollToTop} style={styles.title}>
        <Text variant="item" align="center" maxScale={1.3}>
          {title}
        </Text>
      </Touchable>
      <IconButton icon={Calendar} label="Calendar" color="primary" onPress={onOpenCalendar} />
    </Reveal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: MIN_TOUCH_TARGET + SPACING.sm,
    paddingRight: SPACING.sm,
    backgroundColor: colors.background,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  title: { flex: 1 },
}));
