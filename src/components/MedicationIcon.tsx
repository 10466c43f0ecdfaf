import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import type { MedicationAppearance } from '../domain/medication/forms';
import { MEDICATION_PALETTES } from '../theme/medicationColors';
import { useTheme } from '../theme/theme';
import { MedicationShape } from './illustrations/MedicationShape';

const CORNER_RATIO = 0.3;

export const MedicationIcon = memo(function MedicationIcon({
  shape,
  color,
  size = 48,
}: MedicationAppearance & { size?: number }): ReactElement {
  const palette = MEDICATION_PALETTES[color];
  const backgroundColor = palette.tile[useTheme().colorScheme];
  return (
    <View aria-hidden style={{ width: size, height: size, borderRadius: size * CORNER_RATIO, backgroundColor }}>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <MedicationShape shape={shape} colors={palette} />
      </Svg>
    </View>
  );
});
