import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CheckboxRow } from '../../components/CheckboxRow';
import { Icon } from '../../components/Icon';
import { preventNumberBreaks } from '../../components/preventNumberBreaks';
import { Text } from '../../components/Text';
import type { Candidate } from '../../domain/scan/candidates';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/theme';

interface CandidateRowProps {
  candidate: Candidate;
  isSelected: boolean;
  /** Disables the row, and is shown as its warning. */
  disabledReason?: string;
  onChange: (isSelected: boolean) => void;
}

export function CandidateRow({ candidate, isSelected, disabledReason, onChange }: CandidateRowProps): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const { label, text, detail } = candidate;
  const warning = disabledReason ?? candidate.warning;
  return (
    <View>
      <CheckboxRow
        label={label}
        title={preventNumberBreaks(text)}
        subtitle={detail}
        accessibilityLabel={[label, text, detail, warning].filter(Boolean).join(', ')}
        value={isSelected}
        isDisabled={disabledReason !== undefined}
        onChange={onChange}
      />
      {warning !== undefined && (
        <View aria-hidden style={styles.warning}>
          <Icon icon={TriangleAlert} color="late" size={isLargeText ? 20 : 17} />
          <Text variant="secondary" color="late" style={styles.warningText}>
            {preventNumberBreaks(warning)}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  warning: {
    flexDirection: isLargeText ? 'column' : 'row',
    gap: SPACING.sm,
    marginTop: -SPACING.xs,
    marginBottom: SPACING.md,
    marginHorizontal: isLargeText ? SPACING.sm : SPACING.lg,
    padding: 10,
    borderRadius: RADIUS.small,
    backgroundColor: colors.lateSoft,
  },
  warningText: { flexShrink: 1, marginTop: -2 },
}));
