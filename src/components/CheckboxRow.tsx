import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { RADIUS } from '../theme/layout';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface CheckboxRowProps {
  title: string;
  label?: string;
  subtitle?: ReactNode;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  children?: ReactNode;
}

export function CheckboxRow({ value, onChange, ...rowProps }: CheckboxRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.box, value && styles.checkedBox]}>
          {value && <Icon icon={Check} color="onPrimary" size={17} strokeWidth={3} />}
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    borderWidth: 2,
    borderColor: colors.borderStrong,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
