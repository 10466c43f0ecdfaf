import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/layout';
import { useTheme } from '../theme/theme';
import type { FontWeight } from '../theme/typography';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'aria-expanded' | 'accessibilityHint'> {
  title: ReactNode;
  /** A small caption above the title. */
  label?: string;
  subtitle?: ReactNode;
  /** Beside the title, or below it at large text sizes. */
  value?: ReactNode;
  leading?: ReactNode;
  /** A control's indicator, always at the end of the row. */
  trailing?: ReactNode;
  titleWeight?: FontWeight;
  titleColor?: ColorName;
  onPress?: () => void;
  hasChevron?: boolean;
  isDisabled?: boolean;
  /** Must contain all of the row's text in order, so that voice control matches it. Defaults to that text. */
  accessibilityLabel?: string;
  children?: ReactNode;
}

function renderSecondaryText(content: ReactNode): ReactNode {
  if (typeof content !== 'string') return content;
  return content === '' ? null : <Text variant="secondary">{content}</Text>;
}

export function ListRow({
  title,
  label,
  subtitle,
  value,
  leading,
  trailing,
  titleWeight,
  titleColor,
  onPress,
  hasChevron = onPress !== undefined && trailing === undefined,
  accessibilityLabel,
  children,
  ...controlProps
}: ListRowProps): ReactElement {
  const { isLargeText } = useTheme();
  const content = (
    <>
      {!isLargeText && leading}
      <View style={styles.texts}>
        {isLargeText && leading ? <View style={styles.stackedPart}>{leading}</View> : null}
        {label !== undefined && <Text variant="label">{label}</Text>}
        {typeof title === 'string' ? (
          <Text weight={titleWeight} color={titleColor}>
            {title}
          </Text>
        ) : (
          title
        )}
        {renderSecondaryText(subtitle)}
        {children}
        {isLargeText && value ? <View style={styles.stackedPart}>{renderSecondaryText(value)}</View> : null}
      </View>
      {!isLargeText && value ? <View style={styles.value}>{renderSecondaryText(value)}</View> : null}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color="textSecondary" />}
    </>
  );

  if (onPress === undefined) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.row} {...controlProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  texts: { flex: 1, gap: 1 },
  stackedPart: { alignSelf: 'flex-start', maxWidth: '100%', marginVertical: SPACING.xs },
  value: { maxWidth: '50%' },
});
