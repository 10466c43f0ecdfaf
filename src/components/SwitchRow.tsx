import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { RADIUS, SHADOWS } from '../theme/layout';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, which gives it one large touch target and one screen reader stop. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      accessibilityLabel={rowProps.title}
      onPress={() => onChange(!value)}
      accessibilityHint={rowProps.subtitle}
      hasChevron={false}
      value={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={[styles.thumb, value && styles.checkedThumb]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    width: 51,
    height: 31,
    justifyContent: 'center',
    alignItems: 'flex-start',
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceMuted,
  },
  checkedTrack: { alignItems: 'flex-end', borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: { width: 19, height: 19, margin: 4, borderRadius: RADIUS.round, backgroundColor: colors.borderStrong },
  checkedThumb: { width: 25, height: 25, margin: 1, backgroundColor: colors.onPrimary, boxShadow: SHADOWS.card },
}));
