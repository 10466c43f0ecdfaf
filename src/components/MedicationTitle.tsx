import { memo, type ReactElement } from 'react';
import { formatStrength } from '../domain/medication/quantity';
import { preventNumberBreaks } from './preventNumberBreaks';
import { Span, Text } from './Text';

interface MedicationTitleProps {
  name: string;
  strength: string;
  /** `title` is the heading of a screen. */
  variant?: 'item' | 'title';
  align?: 'left' | 'center';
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
