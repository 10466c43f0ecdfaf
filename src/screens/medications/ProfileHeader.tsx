import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { SPACING } from '../../theme/layout';

/** The picture and the title lines at the top of a person's or a medication's screen. */
export function ProfileHeader({ picture, children }: { picture: ReactNode; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {picture}
      <View style={styles.texts}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  header: {
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
  texts: { flexShrink: 1, alignSelf: 'stretch', justifyContent: 'center', gap: 2 },
}));
