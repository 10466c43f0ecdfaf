import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { MIN_TOUCH_TARGET, SPACING } from '../theme/layout';
import { useTheme } from '../theme/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface HeaderAction {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  isDisabled?: boolean;
}

export interface ScreenHeaderProps {
  title?: string;
  onBack?: () => void;
  onCancel?: () => void;
  action?: HeaderAction;
}

/** The bar stays on screen while content scrolls, so its text grows less, as in the systems' own bars. */
const MAX_BAR_SCALE = 1.4;

export function ScreenHeader({ title, onBack, onCancel, action }: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  // Equal sides center the title, but an enlarged action needs its own width.
  const sideStyle = [styles.side, isLargeText && action !== undefined && styles.fittedSide];
  return (
    <View style={styles.bar}>
      <View style={sideStyle}>
        {onBack && <IconButton icon={ChevronLeft} label="Back" color="primary" iconSize={26} onPress={onBack} />}
        {onCancel && isLargeText && <IconButton icon={X} label="Cancel" color="primary" onPress={onCancel} />}
        {onCancel && !isLargeText && <HeaderButton label="Cancel" onPress={onCancel} />}
      </View>
      {title !== undefined && (
        <Text role="heading" variant="item" align="center" maxScale={MAX_BAR_SCALE} style={styles.title}>
          {title}
        </Text>
      )}
      <View style={[sideStyle, styles.trailingSide]}>{action && <HeaderButton {...action} />}</View>
    </View>
  );
}

function HeaderButton({ label, accessibilityLabel = label, ...touchableProps }: HeaderAction): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={accessibilityLabel} style={styles.button} {...touchableProps}>
      <Text color="primary" weight="semibold" maxScale={MAX_BAR_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 52, paddingHorizontal: SPACING.sm },
  side: {
    flexGrow: 1,
    flexBasis: 0,
    flexDirection: 'row',
    minWidth: isLargeText ? MIN_TOUCH_TARGET : 84,
  },
  fittedSide: { flexBasis: 'auto' },
  trailingSide: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
  button: { flexShrink: 1, paddingHorizontal: SPACING.md },
}));
