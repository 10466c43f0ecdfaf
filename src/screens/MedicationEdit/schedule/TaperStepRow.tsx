import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { BareInput } from '../../../components/BareInput';
import { FieldError } from '../../../components/FieldError';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import type { PatternValues } from '../../../domain/editor/editorValues';
import { getTypedUnitLabel, parseCount } from '../../../domain/editor/numberText';
import type { DoseUnit } from '../../../domain/medication/quantity';
import { createStyles } from '../../../theme/createStyles';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '../../../theme/layout';
import { useTheme } from '../../../theme/theme';
import { FONT_FAMILIES } from '../../../theme/typography';

type StepValues = PatternValues['steps'][number];

interface TaperStepRowProps {
  step: StepValues;
  stepNumber: number;
  unit: DoseUnit;
  /** Undefined until this step and the earlier ones have a length. */
  dates: string | undefined;
  isCurrent: boolean;
  isOpenEnded: boolean;
  errors: Record<keyof StepValues, string | undefined>;
  onChange: (step: StepValues) => void;
  /** Undefined for a step that cannot be removed. */
  onRemove: (() => void) | undefined;
}

export function TaperStepRow(props: TaperStepRowProps): ReactElement {
  const { step, stepNumber, unit, dates, isCurrent, isOpenEnded, errors, onChange, onRemove } = props;
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const datesText = dates !== undefined && <Text variant="secondary">{dates}</Text>;

  function renderInput(field: keyof StepValues, label: string, unitLabel: string): ReactElement {
    return (
      <View style={styles.phrase}>
        <BareInput
          aria-label={`${label}, step ${stepNumber}`}
          accessibilityHint={errors[field] ?? unitLabel}
          keyboardType={field === 'quantity' ? 'decimal-pad' : 'number-pad'}
          selectTextOnFocus
          value={step[field]}
          onChangeText={(text) => onChange({ ...step, [field]: text })}
          style={[styles.input, errors[field] !== undefined && styles.invalidInput]}
        />
        <Text variant="secondary" color="text" style={styles.unit}>
          {unitLabel}
        </Text>
      </View>
    );
  }

  return (
    <View style={styles.step}>
      <View aria-hidden style={styles.rail}>
        <View style={[styles.dot, isCurrent && styles.currentDot]} />
        <View style={styles.line} />
      </View>
      <View style={styles.body}>
        <View style={styles.header}>
          <View style={styles.heading}>
            <Text variant="secondary" weight="bold" color="text">{`Step ${stepNumber}`}</Text>
            {!isLargeText && datesText}
            {isCurrent && <Badge label="Now" tone="primary" />}
          </View>
          {onRemove && (
            <IconButton
              icon={Trash}
              iconSize={18}
              color="textSecondary"
              label={`Remove step ${stepNumber}`}
              onPress={onRemove}
            />
          )}
        </View>
        {isLargeText && datesText}
        <View style={styles.inputs}>
          {renderInput('quantity', 'Quantity', getTypedUnitLabel(step.quantity, unit))}
          <View style={styles.phrase}>
            <Text variant="secondary" color="text" style={styles.unit}>
              {isOpenEnded ? 'from then on' : 'for'}
            </Text>
            {!isOpenEnded && renderInput('dayCount', 'Days', parseCount(step.dayCount) === 1 ? 'day' : 'days')}
          </View>
        </View>
        <FieldError message={errors.quantity} />
        <FieldError message={errors.dayCount && `Days: ${errors.dayCount}`} />
      </View>
    </View>
  );
}

const DOT_SIZE = 14;
const DOT_OFFSET = 17;

const useStyles = createStyles(({ colors, fontScale, isLargeText }) => ({
  step: { flexDirection: 'row', gap: SPACING.md },
  rail: { alignItems: 'center', paddingTop: DOT_OFFSET },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADIUS.round,
    borderWidth: 2.5,
    borderColor: colors.borderStrong,
  },
  currentDot: { borderColor: colors.primary, backgroundColor: colors.primary },
  line: { flex: 1, width: 2, marginBottom: -DOT_OFFSET, backgroundColor: colors.border },
  body: { flex: 1, paddingBottom: isLargeText ? SPACING.lg : SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'flex-start', minHeight: MIN_TOUCH_TARGET, marginRight: -SPACING.md },
  heading: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'center',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  inputs: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  phrase: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, maxWidth: '100%' },
  unit: { flexShrink: 1 },
  input: {
    width: 40 + 24 * fontScale,
    fontFamily: FONT_FAMILIES.bold,
    textAlign: 'center',
    borderRadius: RADIUS.button,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  invalidInput: { borderColor: colors.missed },
}));
