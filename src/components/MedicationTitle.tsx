import { memo, type ReactElement } from 'react';
import { formatStrength } from '../domain/medication/quantity';
import { Span, Text } from './Text';

interface MedicationTitleProps {
  name: string;
  strength: string;
  /** `title` is the heading of a screen. */
  variant?: 'item' | 'title';
  align?: 'left' | 'center';
}

const WORD_JOINER = '\u2060';

/** Keeps "25-100 mg" on one line, since its second half alone would read as another strength. */
function preventNumberBreaks(strength: string): string {
  return strength.replace(/(\d[-–/])(?=\d)/g, `$1${WORD_JOINER}`);
}

export const MedicationTitle = memo(function MedicationTitle({
  name,
  strength,
  variant = 'item',
  align,
}: MedicationTitleProps): ReactElement {
  return (
    <Text role={variant === 'title' ? 'heading' : undefined} variant={variant} align={align}>
      {name}
      {strength !== '' && (
        <Span color="textSecondary" weight="medium">{` ${preventNumberBreaks(formatStrength(strength))}`}</Span>
      )}
    </Text>
  );
});
